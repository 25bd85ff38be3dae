"""Search that ignores case and accents. `fold_text` is a SQL function that the first migration creates."""

import re
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, Text, bindparam, func

MAX_WORD_COUNT = 8

SearchQuery = Annotated[str, Query(max_length=120, pattern=r"^[^\x00]*$")]


def build_folded_column(*column_expressions: str) -> Computed:
    """Build a generated column that holds the folded concatenation of `column_expressions`."""
    concatenation = " || ' ' || ".join(f"coalesce({expression}, '')" for expression in column_expressions)
    return Computed(f"fold_text({concatenation})", persisted=True)


def build_search_parameters(search: str) -> dict[str, str]:
    """Build one LIKE pattern per word of `search`. Punctuation separates words, so it cannot act as a wildcard."""
    words = re.findall(r"(?:[^\W_]|[\u0300-\u036f])+", search)[:MAX_WORD_COUNT]
    return {f"word_{index}": f"%{word}%" for index, word in enumerate(words)}


def build_search_conditions(column: SQLColumnExpression[str], word_count: int) -> list[ColumnElement[bool]]:
    """Build the conditions that take the result of `build_search_parameters`: `column` contains every word."""
    return [column.like(func.fold_text(bindparam(f"word_{index}", type_=Text))) for index in range(word_count)]
