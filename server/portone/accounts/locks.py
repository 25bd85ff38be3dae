from uuid import UUID

from sqlalchemy import bindparam, select

from portone.accounts.models import UserModel
from portone.core.database import Record, Transaction

LOCK_USER = (
    select(UserModel.display_name, UserModel.company)
    .where(UserModel.id == bindparam("user_id"))
    .with_for_update(key_share=True)
)


async def lock_user(transaction: Transaction, user_id: UUID) -> Record:
    """Lock the user's row and return its `display_name` and `company`.

    An administrator's lock serializes new offers and changes to buildings and links; a supplier's serializes scans.
    To prevent deadlocks, a transaction locks an administrator first, then suppliers, then jobs in ID order.
    """
    return await transaction.fetch_one(LOCK_USER, {"user_id": user_id})
