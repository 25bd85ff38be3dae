"""Writes openapi.json, from which the app's API client is generated. Run with `python -m portone.openapi`."""

import json
from pathlib import Path

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from portone.api import add_routes
from portone.events.schemas import LiveEvent
from portone.files.schemas import UploadForm

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def build_openapi_document() -> str:
    app = FastAPI(title="Portone", version="1.0.0")
    add_routes(app)
    document = app.openapi()
    # FastAPI sees neither the WebSocket's messages nor the form that the upload route parses itself.
    _, extra_schemas = models_json_schema(
        [(LiveEvent, "serialization"), (UploadForm, "validation")], ref_template="#/components/schemas/{model}"
    )
    document["components"]["schemas"] = extra_schemas["$defs"] | document["components"]["schemas"]
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(build_openapi_document(), encoding="utf-8")
