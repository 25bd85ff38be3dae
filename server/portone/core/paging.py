"""Keyset paging. A cursor encodes the sort value and the ID of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import StringConstraints, TypeAdapter, with_config
from sqlalchemy import BindParameter, ColumnElement, Integer, Select, Uuid, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute
from typing_extensions import TypedDict

from portone.core.database import Parameters, Record, Transaction
from portone.core.errors import InvalidInputError
from portone.core.schemas import ApiModel, Timestamp

MAX_PAGE_SIZE = 100
DEFAULT_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]

TIME_CURSOR: TypeAdapter[tuple[Any, UUID]] = TypeAdapter(tuple[Timestamp, UUID])
TEXT_CURSOR: TypeAdapter[tuple[Any, UUID]] = TypeAdapter(
    tuple[Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")], UUID]
)
MAX_CURSOR_TIME = datetime(9000, 1, 1, tzinfo=UTC)


@with_config(ApiModel.model_config)
class Page(TypedDict, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True, slots=True)
class PageRequest:
    limit: int
    cursor: str | None


async def get_page_request(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE, cursor: str | None = None
) -> PageRequest:
    return PageRequest(limit, cursor)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


class PagedStatement:
    """A SELECT that is read in pages: newest first if `sort_column` is a time, otherwise in ascending order."""

    def __init__(
        self,
        statement: AnySelect,
        sort_column: InstrumentedAttribute[Any] | ColumnElement[Any],
        id_column: InstrumentedAttribute[UUID],
    ) -> None:
        row_key = tuple_(sort_column, id_column)
        cursor_key = tuple_(bindparam("cursor_value", type_=sort_column.type), bindparam("cursor_id", type_=Uuid))
        self._first_cursor_value: datetime | str
        if sort_column.type.python_type is datetime:
            statement = statement.where(row_key < cursor_key).order_by(sort_column.desc(), id_column.desc())
            self._cursor_adapter, self._first_cursor_value = TIME_CURSOR, MAX_CURSOR_TIME
        else:
            statement = statement.where(row_key > cursor_key).order_by(sort_column, id_column)
            self._cursor_adapter, self._first_cursor_value = TEXT_CURSOR, ""
        row_limit: BindParameter[int] = bindparam("row_limit", type_=Integer)
        self._statement = statement.add_columns(sort_column.label("sort_value")).limit(row_limit)

    async def fetch_page(
        self, transaction: Transaction, page: PageRequest, parameters: Parameters, build_item: Callable[[Record], ItemT]
    ) -> Page[ItemT]:
        cursor_value, cursor_id = self._decode_cursor(page.cursor)
        rows = await transaction.fetch_all(
            self._statement,
            {**parameters, "cursor_value": cursor_value, "cursor_id": cursor_id, "row_limit": page.limit + 1},
        )
        next_cursor = self._encode_cursor(rows[page.limit - 1]) if len(rows) > page.limit else None
        return Page(items=[build_item(row) for row in rows[: page.limit]], next_cursor=next_cursor)

    def _encode_cursor(self, row: Record) -> str:
        return urlsafe_b64encode(self._cursor_adapter.dump_json((row.sort_value, row.id))).decode()

    def _decode_cursor(self, cursor: str | None) -> tuple[Any, UUID]:
        if not cursor:
            return self._first_cursor_value, UUID(int=0)
        try:
            return self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidInputError("invalid_cursor", "Refresh the list and try again.", field="cursor") from error
