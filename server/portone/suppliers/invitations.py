from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import exists, func, insert, or_, select, update
from sqlalchemy.orm import aliased

from portone.accounts.emails import normalize_email
from portone.accounts.locks import lock_user
from portone.accounts.models import Role, UserModel
from portone.accounts.sessions import Context
from portone.core.database import Record, Transaction, acquire_advisory_lock
from portone.core.errors import ConflictError, RateLimitError
from portone.events.publisher import publish_change
from portone.events.schemas import Topic
from portone.notifications.models import Channel
from portone.notifications.outbox import Notification, enqueue_notifications
from portone.suppliers.events import publish_link_change
from portone.suppliers.models import InvitationModel, LinkModel
from portone.suppliers.schemas import SupplierLinkInput

MAX_DAILY_INVITATION_COUNT = 200


async def invite_supplier(context: Context, link_input: SupplierLinkInput) -> UUID:
    """Link the address, at once if it belongs to a supplier, and return the link's ID."""
    admin = await lock_user(context, context.caller.id)
    normalized_email = normalize_email(link_input.email)
    await lock_email(context, normalized_email)
    supplier = await context.fetch_optional(
        select(UserModel.id)
        .where(UserModel.normalized_email == normalized_email, UserModel.role == Role.SUPPLIER)
        .order_by(UserModel.created_at.desc())
    )
    supplier_id = supplier.id if supplier else None

    existing = await context.fetch_optional(
        select(LinkModel).where(
            LinkModel.admin_id == context.caller.id,
            or_(LinkModel.normalized_email == normalized_email, LinkModel.supplier_id.in_([supplier_id])),
        )
    )
    if existing is not None:
        if (existing.trade, existing.phone) != (link_input.trade, link_input.phone):
            raise ConflictError("already_linked", "This supplier is already in your list.", field="email")
        existing_id: UUID = existing.id
        return existing_id

    await record_invitation(context)
    link_id = uuid4()
    await context.execute(
        insert(LinkModel).values(
            **link_input.model_dump(),
            id=link_id,
            admin_id=context.caller.id,
            supplier_id=supplier_id,
            normalized_email=normalized_email,
            created_at=context.now,
        )
    )
    await enqueue_notifications(context, [build_invitation_mail(admin, link_input.email, supplier_id)])
    await publish_link_change(context, context.caller.id, supplier_id)
    return link_id


async def accept_invitations(transaction: Transaction, supplier_id: UUID, email: str) -> None:
    normalized_email = normalize_email(email)
    await lock_email(transaction, normalized_email)
    other_link = aliased(LinkModel)
    links = await transaction.fetch_all(
        update(LinkModel)
        .where(LinkModel.normalized_email == normalized_email, LinkModel.supplier_id.is_(None))
        .where(~exists().where(other_link.admin_id == LinkModel.admin_id, other_link.supplier_id == supplier_id))
        .values(supplier_id=supplier_id)
        .returning(LinkModel.admin_id)
    )
    await publish_change(transaction, [link.admin_id for link in links], [Topic.SUPPLIERS])


async def lock_email(transaction: Transaction, normalized_email: str) -> None:
    """Serialize an invitation with the same address's registration; otherwise each could miss the other."""
    await acquire_advisory_lock(transaction, normalized_email)


async def record_invitation(context: Context) -> None:
    """Raise a `RateLimitError` if the caller has reached the daily limit."""
    recent = await context.fetch_one(
        select(func.count().label("invitation_count")).where(
            InvitationModel.admin_id == context.caller.id, InvitationModel.created_at > context.now - timedelta(days=1)
        )
    )
    if recent.invitation_count >= MAX_DAILY_INVITATION_COUNT:
        message = f"You can invite {MAX_DAILY_INVITATION_COUNT} suppliers a day. Try again tomorrow."
        raise RateLimitError("invitation_limit", message)
    await context.execute(insert(InvitationModel).values(admin_id=context.caller.id, created_at=context.now))


def build_invitation_mail(admin: Record, email: str, supplier_id: UUID | None) -> Notification:
    sender = admin.company or admin.display_name
    next_step = (
        "Their jobs will appear in your Jobs tab."
        if supplier_id
        else f"Install the Portone app, continue with Google as {email} and choose Supplier."
    )
    body = f"{sender} has added you as a supplier, to send you maintenance jobs.\n\n{next_step}"
    return Notification(Channel.MAIL, supplier_id, f"{sender} invited you to Portone", body, email=email)
