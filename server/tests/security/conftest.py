from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from tests.conftest import START_TIME
from tests.security.routes import ROUTES
from tests.security.scenes import Stage, create_scene


@pytest.fixture(scope="module")
async def scenes(app):
    clock = app.state.runtime.services.clock
    clock.set_time(START_TIME - timedelta(hours=1))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield {stage: await create_scene(client, clock, stage) for stage in Stage}


@pytest.fixture
def scene(scenes, runtime, operation_id):
    """The scene that the test's operation needs. Every request is rolled back, so each finds the same data."""

    def roll_back(connection):
        connection.connection.rollback()

    event.listen(runtime.engine.sync_engine, "commit", roll_back)
    yield scenes[ROUTES[operation_id].stage]
    event.remove(runtime.engine.sync_engine, "commit", roll_back)
