from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import URL, Executable, NullPool, Row, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine

from portone.core.clock import Clock
from portone.settings import Settings

Record = Row[*tuple[Any, ...]]
Parameters = Mapping[str, Any]

# JIT compilation costs more than any of these statements takes to run.
CONNECT_ARGUMENTS = {"timeout": 10, "server_settings": {"timezone": "UTC", "jit": "off"}}


def build_database_url(database_url: str, driver_name: str) -> URL:
    return make_url(database_url).set(drivername=f"postgresql+{driver_name}")


def create_pooled_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_database_url(settings.database_url, "asyncpg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_pool_timeout_seconds,
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
    )


def create_unpooled_engine(database_url: str) -> AsyncEngine:
    """Create an engine that any event loop can use, since it keeps no connection open."""
    return create_async_engine(
        build_database_url(database_url, "asyncpg"),
        poolclass=NullPool,
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
    )


@dataclass(frozen=True, slots=True)
class Transaction:
    """One unit of work. Every timestamp that it writes is `now`."""

    connection: AsyncConnection
    now: datetime

    async def execute(self, statement: Executable, parameters: Parameters | Sequence[Parameters] | None = None) -> None:
        await self.connection.execute(statement, parameters)

    async def fetch_all(self, statement: Executable, parameters: Parameters | None = None) -> Sequence[Record]:
        return (await self.connection.execute(statement, parameters)).all()

    async def fetch_one(self, statement: Executable, parameters: Parameters | None = None) -> Record:
        return (await self.connection.execute(statement, parameters)).one()

    async def fetch_optional(self, statement: Executable, parameters: Parameters | None = None) -> Record | None:
        return (await self.connection.execute(statement, parameters)).first()

    async def has_rows(self, statement: Executable, parameters: Parameters | None = None) -> bool:
        return await self.fetch_optional(statement, parameters) is not None


@asynccontextmanager
async def begin_transaction(engine: AsyncEngine, clock: Clock) -> AsyncIterator[Transaction]:
    async with engine.begin() as connection:
        yield Transaction(connection, clock.get_time())
