from portone.accounts.sessions import delete_expired_sessions
from portone.core.runtime import Runtime


async def purge_sessions(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        await delete_expired_sessions(transaction)
