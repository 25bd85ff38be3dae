import ast
from pathlib import Path

import pytest
from httpx import ASGITransport, AsyncClient

import portone
from portone.__main__ import create_services, load_settings, main
from portone.app import create_app

SESSION_SECRET = "0123456789abcdef" * 4


@pytest.fixture(autouse=True)
def environment(monkeypatch, database_url, tmp_path):
    variables = {
        "DATABASE_URL": database_url,
        "SESSION_SECRET": SESSION_SECRET,
        "PUBLIC_URL": "https://portone.example.com",
        "GOOGLE_CLIENT_IDS": "ios.apps.googleusercontent.com, android.apps.googleusercontent.com",
        "FILE_DIRECTORY": str(tmp_path),
        "MAIL_FROM": "portone@example.com",
        "SMTP_HOST": "localhost",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setattr("sys.argv", ["portone", "api"])


@pytest.mark.parametrize("name", ["SESSION_SECRET", "GOOGLE_CLIENT_IDS", "DATABASE_URL", "FILE_DIRECTORY", "SMTP_HOST"])
def test_refuses_to_start_without_a_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        main()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", SESSION_SECRET[:31]),
        ("SESSION_SECRET", "changeme" * 8),
        ("GOOGLE_CLIENT_IDS", " , "),
        ("DATABASE_URL", "mysql://portone:password@localhost/portone"),
        ("FILE_DIRECTORY", "/nonexistent/portone"),
    ],
)
def test_refuses_an_invalid_variable_without_printing_it(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"{name}: ") as exit_info:
        main()

    assert value not in str(exit_info.value)


def test_reads_several_client_ids():
    assert load_settings().google_client_ids == ["ios.apps.googleusercontent.com", "android.apps.googleusercontent.com"]


def test_empty_optional_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "")

    assert load_settings().smtp_username is None


def test_uses_the_real_services():
    services = create_services(load_settings())

    assert [type(service).__name__ for service in vars(services).values()] == [
        "GoogleTokenVerifier",
        "DirectoryFileStorage",
        "SmtpMailSender",
        "SocketPushSender",
        "SystemClock",
    ]


@pytest.mark.parametrize("path", ["/dev/clock", "/dev/mail", "/docs", "/openapi.json"])
async def test_has_no_development_route(path):
    settings = load_settings()
    app = create_app(settings, create_services(settings))

    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        assert (await client.get(path)).status_code == 404


def test_package_imports_no_development_code():
    imported_packages = set()
    for path in Path(portone.__file__).parent.rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
            if isinstance(node, ast.Import):
                imported_packages.update(alias.name.partition(".")[0] for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                imported_packages.add(str(node.module).partition(".")[0])

    assert "fastapi" in imported_packages
    assert imported_packages & {"dev", "tests", "benchmarks"} == set()
