"""Turns Pydantic's validation errors into sentences for the user."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic.alias_generators import to_snake

from portone.core.schemas import ErrorBody

MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "string_too_short": "This is required.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Add at most {max_length:,}.",
    "less_than_equal": "Enter at most {le}.",
    "greater_than_equal": "Enter at least {ge}.",
    "literal_error": "Choose {expected}.",
    "enum": "Choose {expected}.",
    "value_error": "{error}",
    "string_unicode": "This contains a character that cannot be saved.",
}
DEFAULT_MESSAGE = "This value is not valid."


def build_validation_error_body(errors: Sequence[Mapping[str, Any]]) -> ErrorBody:
    """Build the body for `errors`, whose locations start with their source (body, query or path)."""
    field_names = [part for part in errors[0]["loc"][1:] if isinstance(part, str)]
    if not field_names:
        return ErrorBody(code="invalid_input", message="The request could not be read.")
    fields = {".".join(map(str, error["loc"][1:])): format_error(error) for error in errors}
    message = f"{format_field_label(field_names[-1])}: {format_error(errors[0])}"
    return ErrorBody(code="invalid_input", message=message, fields=fields)


def format_error(error: Mapping[str, Any]) -> str:
    return MESSAGE_TEMPLATES.get(error["type"], DEFAULT_MESSAGE).format_map(error.get("ctx", {}))


def format_field_label(field_name: str) -> str:
    return to_snake(field_name).removesuffix("_cents").removesuffix("_id").replace("_", " ").capitalize()
