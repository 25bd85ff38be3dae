"""SQL expression builders that several features share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ColumnElement, DateTime, SQLColumnExpression, Text, bindparam, func, literal_column

NOW = bindparam("now", type_=DateTime(timezone=True))


def build_in_condition(column: SQLColumnExpression[Any], *values: StrEnum) -> ColumnElement[bool]:
    """Build `column IN (values)` with inline literals, so that a prepared plan can use a partial index."""
    return column.in_([literal_column(f"'{value}'", Text) for value in values])


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    arguments = [argument for name, column in columns.items() for argument in (literal_column(f"'{name}'"), column)]
    return func.json_build_object(*arguments, type_=JSON)
