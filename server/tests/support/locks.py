"""Forces an interleaving: a test holds a row lock and starts the requests that must queue behind it."""

import asyncio

from sqlalchemy import select, text

from tests.support.sockets import TIMEOUT_SECONDS

SELECT_LOCK_WAITERS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def lock_row(transaction, model, resource):
    await transaction.execute(select(model.id).where(model.id == resource["id"]).with_for_update(key_share=True))


async def count_lock_waiters(runtime):
    async with runtime.begin_transaction() as transaction:
        return len(await transaction.fetch_all(SELECT_LOCK_WAITERS))


async def run_until_blocked(runtime, coroutine):
    """Start `coroutine`, and return its task once it waits for a lock or has finished."""
    waiter_count = await count_lock_waiters(runtime)
    task = asyncio.create_task(coroutine)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not task.done() and await count_lock_waiters(runtime) == waiter_count:
            pass
    return task
