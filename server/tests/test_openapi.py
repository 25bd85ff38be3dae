from portone.openapi import OPENAPI_PATH, build_openapi_document


def test_openapi_file_matches_the_routes():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == build_openapi_document()

    assert is_current, "openapi.json is outdated: run `python -m portone.openapi`, then `npm run generate:api`"
