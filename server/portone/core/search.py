"""Search that ignores case and accents. `fold_text` is a SQL function that the first migration creates."""

import re
from typing import Annotated

from fastapi import Query
from pydantic import StringConstraints
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, bindparam, func, select

from portone.core.schemas import MAX_NAME_LENGTH

MAX_WORD_COUNT = 8

QueryText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00]*$")]
SearchQuery = Annotated[QueryText, Query()]


def build_folded_sql(*column_expressions: str) -> str:
    """Build the SQL of a generated column that holds the folded concatenation of `column_expressions`."""
    concatenation = " || ' ' || ".join(f"coalesce({expression}, '')" for expression in column_expressions)
    return f"fold_text({concatenation})"


def build_search_parameters(search: str) -> dict[str, str]:
    """Build one parameter per word of `search`. Punctuation separates words."""
    words = re.findall(r"(?:[^\W_]|[\u0300-\u036f])+", search)[:MAX_WORD_COUNT]
    return {f"word_{index}": word for index, word in enumerate(words)}


def build_folded_words(word_count: int) -> list[ColumnElement[str]]:
    """Build the expressions that take the result of `build_search_parameters`."""
    return [func.fold_text(bindparam(f"word_{index}", type_=Text)) for index in range(word_count)]


def build_search_conditions(column: SQLColumnExpression[str], word_count: int) -> list[ColumnElement[bool]]:
    """Build the conditions under which the folded `column` contains every word."""
    # The subquery folds a word once instead of once per row.
    return [func.strpos(column, select(word).scalar_subquery()) != 0 for word in build_folded_words(word_count)]
