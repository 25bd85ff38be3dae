"""Tells both sides of a link what to refetch."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, union

from portone.core.database import Transaction
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.suppliers.models import LinkModel

# Jobs show the phone number and the backup suppliers that they read through a link.
CONTACT_TOPICS = (Topic.SUPPLIERS, Topic.JOBS, Topic.JOB)


async def publish_link_change(transaction: Transaction, admin_id: UUID, supplier_id: UUID | None) -> None:
    """Publish that a link was added or removed."""
    if supplier_id is None:
        await publish_change(transaction, [admin_id], [Topic.SUPPLIERS])
    else:
        await publish_change(transaction, [admin_id], CONTACT_TOPICS)
        await publish_change(transaction, [supplier_id], [Topic.SUPPLIERS])


async def publish_to_linked_users(transaction: Transaction, user_id: UUID, topics: Iterable[Topic]) -> None:
    linked_users = await transaction.fetch_all(
        union(
            select(LinkModel.admin_id.label("id")).where(LinkModel.supplier_id == user_id),
            select(LinkModel.supplier_id).where(LinkModel.admin_id == user_id, LinkModel.supplier_id.is_not(None)),
        )
    )
    await publish_change(transaction, [user.id for user in linked_users], topics)
