"""SQL expression builders that several features share."""

from enum import StrEnum
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, DateTime, SQLColumnExpression, Text, bindparam, cast, func, literal_column

NOW = bindparam("now", type_=DateTime(timezone=True))


def build_in_condition(column: SQLColumnExpression[Any], *values: StrEnum) -> ColumnElement[bool]:
    """Build `column IN (values)` with inline literals, so that a prepared plan can use a partial index."""
    return column.in_([literal_column(f"'{value}'", Text) for value in values])


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """Build an object in the API's format: camelCase keys, and times that end in Z."""
    arguments: list[SQLColumnExpression[Any]] = []
    for name, column in columns.items():
        is_time = isinstance(column.label(name).type, DateTime)
        arguments += [literal_column(f"'{to_camel(name)}'"), build_utc_time(column) if is_time else column]
    return func.json_build_object(*arguments, type_=JSON)


def build_utc_time(time: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return cast(func.replace(cast(func.to_json(time), Text), literal_column("'+00:00'"), literal_column("'Z'")), JSON)
