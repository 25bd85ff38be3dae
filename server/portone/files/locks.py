from uuid import UUID

from portone.core.database import Transaction, acquire_advisory_lock


async def lock_file_key(transaction: Transaction, file_key: UUID) -> None:
    """Serialize the uploads of `file_key` with each other and with the deletion of its content."""
    await acquire_advisory_lock(transaction, str(file_key))
