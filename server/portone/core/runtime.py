from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.requests import HTTPConnection

from portone.core.database import Transaction, begin_read, begin_transaction
from portone.services import Services
from portone.settings import Settings


@dataclass(frozen=True)
class Runtime:
    """What an API or worker process holds for its lifetime."""

    settings: Settings
    services: Services
    engine: AsyncEngine

    def begin_transaction(self) -> AbstractAsyncContextManager[Transaction]:
        return begin_transaction(self.engine, self.services.clock)

    def begin_read(self) -> AbstractAsyncContextManager[Transaction]:
        return begin_read(self.engine, self.services.clock)


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
