"""The base model and the field types that requests and responses share."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel
from sqlalchemy import Row

MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 1000
MAX_DESCRIPTION_LENGTH = 2000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )

    @model_validator(mode="before")
    @classmethod
    def convert_row_to_dict(cls, value: object) -> object:
        """`from_attributes` is ten times slower on a `Row`, which raises an exception for each camelCase alias."""
        return value._asdict() if isinstance(value, Row) else value


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("This contains a character that cannot be saved.")
    return text


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def normalize_phone_number(text: str) -> str:
    # A number copied from a contact card carries invisible direction marks and typographic hyphens.
    text = re.sub(r"[\u2010-\u2015]", "-", re.sub(r"[\u200e\u200f\u202a-\u202e\u2066-\u2069]", "", text)).strip()
    if not re.fullmatch(r"\+?[0-9]{5,15}", re.sub(r"[\s()./-]", "", text)):
        raise ValueError("Enter a phone number, such as +39 333 123 4567.")
    return text


def limit_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


Name = Annotated[str, limit_text(MAX_NAME_LENGTH), AfterValidator(reject_nul)]
Note = Annotated[str, limit_text(MAX_NOTE_LENGTH), AfterValidator(reject_nul)]
Description = Annotated[str, limit_text(MAX_DESCRIPTION_LENGTH), AfterValidator(reject_nul)]
Phone = Annotated[str, limit_text(30), AfterValidator(normalize_phone_number)]

OptionalName = Annotated[Name | None, BeforeValidator(convert_blank_to_none)]
OptionalNote = Annotated[Note | None, BeforeValidator(convert_blank_to_none)]
OptionalPhone = Annotated[Phone | None, BeforeValidator(convert_blank_to_none)]

Timestamp = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))]

# Hours and quantities have at most 10 significant digits, which a JSON number carries exactly.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})]
