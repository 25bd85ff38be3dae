"""Maps every failure to a status code and an `ErrorBody`."""

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from portone.core.errors import DomainError
from portone.core.schemas import ErrorBody
from portone.core.validation_messages import build_validation_error_body

logger = structlog.get_logger()

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

NOT_FOUND = ErrorBody(code="not_found", message="This page is not available.")
BAD_REQUEST = ErrorBody(code="bad_request", message="The request could not be read.")
UNAVAILABLE = ErrorBody(code="unavailable", message="Portone is busy. Try again in a moment.")
INTERNAL_ERROR = ErrorBody(code="internal_error", message="Something went wrong on our side. Try again.")


def build_error_response(status_code: int, body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def build_too_large_response(message: str) -> JSONResponse:
    return build_error_response(413, ErrorBody(code="too_large", message=message))


def is_transient(error: Exception) -> bool:
    """Return whether `error` is an overload or a lost database connection, which a retry can overcome."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    if isinstance(error, asyncpg.PostgresError):
        return error.sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    if isinstance(error, OSError):
        # An error that names a file comes from the storage, not from a socket.
        return error.filename is None
    return isinstance(error, PoolTimeoutError | asyncpg.InterfaceError | asyncpg.InternalClientError)


def log_failure(event: str, error: Exception) -> None:
    if is_transient(error):
        logger.warning(event, error_type=type(error).__name__)
    else:
        logger.error(event, exc_info=error)


def handle_unexpected_error(error: Exception) -> JSONResponse:
    log_failure("request_failed", error)
    return build_error_response(503, UNAVAILABLE) if is_transient(error) else build_error_response(500, INTERNAL_ERROR)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        fields = {error.field: error.message} if error.field else None
        return build_error_response(error.status_code, ErrorBody(code=error.code, message=error.message, fields=fields))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(422, build_validation_error_body(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return build_too_large_response(request.state.body_limit_message)
        response = build_error_response(error.status_code, NOT_FOUND if error.status_code == 404 else BAD_REQUEST)
        response.headers.update(error.headers or {})
        return response
