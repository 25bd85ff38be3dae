"""Maps every failure to a status code and an `ErrorBody`."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from portone.core.errors import DomainError
from portone.core.failures import is_transient, log_failure
from portone.core.schemas import ErrorBody
from portone.core.validation_messages import build_validation_error_body

NOT_FOUND = ErrorBody(code="not_found", message="This page is not available.")
BAD_REQUEST = ErrorBody(code="bad_request", message="The request could not be read.")
UNAVAILABLE = ErrorBody(code="unavailable", message="Portone is busy. Try again in a moment.")
INTERNAL_ERROR = ErrorBody(code="internal_error", message="Something went wrong on our side. Try again.")


def build_error_response(status_code: int, body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code)


def build_too_large_response(message: str) -> JSONResponse:
    return build_error_response(413, ErrorBody(code="too_large", message=message))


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
