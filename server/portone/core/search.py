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


def split_search_words(search: str) -> list[str]:
    """Return the first `MAX_WORD_COUNT` words of `search`. Punctuation separates words."""
    return re.findall(r"(?:[^\W_]|[\u0300-\u036f])+", search)[:MAX_WORD_COUNT]


def build_search_parameters(search: str) -> dict[str, str]:
    """Build the parameters of `build_search_conditions`, one per word of `search`."""
    return {f"word_{index}": word for index, word in enumerate(split_search_words(search))}


def build_search_conditions(column: SQLColumnExpression[str], word_count: int) -> list[ColumnElement[bool]]:
    """Build the conditions under which the folded `column` contains every word."""
    words = [func.fold_text(bindparam(f"word_{index}", type_=Text)) for index in range(word_count)]
    # The subquery folds a word once instead of once per row.
    return [func.strpos(column, select(word).scalar_subquery()) != 0 for word in words]
