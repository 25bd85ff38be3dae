from uuid import UUID

from sqlalchemy import delete, or_, select, update

from portone.accounts.locks import lock_user
from portone.accounts.sessions import Context
from portone.core.errors import ConflictError, NotFoundError
from portone.core.sql import build_in_condition
from portone.events.publisher import publish_change
from portone.jobs.models import OPEN_STATUSES, JobModel
from portone.suppliers.events import CONTACT_TOPICS, publish_link_change
from portone.suppliers.models import LinkModel
from portone.suppliers.queries import IS_JOB_OF_LINK
from portone.suppliers.schemas import SupplierLinkChanges


async def update_link(context: Context, link_id: UUID, changes: SupplierLinkChanges) -> None:
    await context.execute(
        update(LinkModel)
        .where(LinkModel.id == link_id, LinkModel.admin_id == context.caller.id)
        .values(changes.model_dump())
    )
    await publish_change(context, [context.caller.id], CONTACT_TOPICS)


async def remove_link(context: Context, link_id: UUID) -> None:
    """Remove a link from either side. Its past jobs stay readable."""
    is_own_link = or_(LinkModel.admin_id == context.caller.id, LinkModel.supplier_id == context.caller.id)
    link = await context.fetch_optional(select(LinkModel).where(LinkModel.id == link_id, is_own_link))
    if link is None:
        raise NotFoundError("contact")
    await lock_user(context, link.admin_id)
    open_jobs = select(JobModel.id).where(
        LinkModel.id == link_id, *IS_JOB_OF_LINK, build_in_condition(JobModel.status, *OPEN_STATUSES)
    )
    if await context.has_rows(open_jobs.limit(1)):
        raise ConflictError("link_has_open_jobs", "You still have an open job together. It has to end first.")
    await context.execute(delete(LinkModel).where(LinkModel.id == link_id))
    await publish_link_change(context, link.admin_id, link.supplier_id)
