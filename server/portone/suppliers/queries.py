from functools import cache
from uuid import UUID

from sqlalchemy import Text, bindparam, case, func, select

from portone.accounts.models import UserModel
from portone.accounts.sessions import Context
from portone.core.errors import NotFoundError
from portone.core.paging import Page, PagedStatement, PageRequest
from portone.core.search import build_search_conditions, build_search_parameters
from portone.core.sql import NOW, build_in_condition
from portone.jobs.models import ACCEPTED_STATUSES, JobModel
from portone.suppliers.contact import VISIBLE_PHONE
from portone.suppliers.models import LinkModel
from portone.suppliers.schemas import (
    AdministratorLink,
    LinkStatus,
    SupplierCounts,
    SupplierLink,
)

LINK_STATUS = case((LinkModel.supplier_id.is_(None), LinkStatus.INVITED.value), else_=LinkStatus.ACTIVE.value)
IS_JOB_OF_LINK = (JobModel.supplier_id == LinkModel.supplier_id, JobModel.admin_id == LinkModel.admin_id)
ACTIVE_JOB_COUNT = (
    select(func.count())
    .where(*IS_JOB_OF_LINK, build_in_condition(JobModel.status, *ACCEPTED_STATUSES))
    .correlate(LinkModel)
    .scalar_subquery()
)
# Starts with the name that lists show, so it is also the alphabetical sort key.
SEARCH_TEXT = func.fold_text(
    func.concat_ws(" ", UserModel.company, UserModel.display_name, LinkModel.email, LinkModel.trade), type_=Text
)

SELECT_LINKS = (
    select(
        LinkModel.id,
        LINK_STATUS.label("status"),
        LinkModel.supplier_id,
        LinkModel.email,
        LinkModel.trade,
        LinkModel.phone,
        LinkModel.created_at,
        VISIBLE_PHONE.label("contact_phone"),
        UserModel.display_name,
        UserModel.company,
        case((UserModel.unavailable_until > NOW, UserModel.unavailable_until)).label("unavailable_until"),
        ACTIVE_JOB_COUNT.label("active_job_count"),
    )
    .outerjoin_from(LinkModel, UserModel, UserModel.id == LinkModel.supplier_id)
    .where(LinkModel.admin_id == bindparam("user_id"))
)
SELECT_LINK = SELECT_LINKS.where(LinkModel.id == bindparam("link_id"))
COUNT_LINKS = select(
    func.count(LinkModel.supplier_id).label("active"),
    func.count().filter(LinkModel.supplier_id.is_(None)).label("invited"),
).where(LinkModel.admin_id == bindparam("user_id"))
LIST_ADMINISTRATORS = PagedStatement(
    select(LinkModel.id, LinkModel.created_at, UserModel.display_name, UserModel.company, UserModel.email)
    .join(UserModel, UserModel.id == LinkModel.admin_id)
    .where(LinkModel.supplier_id == bindparam("user_id")),
    LinkModel.created_at,
    LinkModel.id,
)


@cache
def build_list_statement(status: LinkStatus | None, word_count: int) -> PagedStatement:
    statement = SELECT_LINKS.where(*build_search_conditions(SEARCH_TEXT, word_count))
    if status:
        statement = statement.where(build_in_condition(LINK_STATUS, status))
    return PagedStatement(statement, SEARCH_TEXT, LinkModel.id)


async def list_suppliers(
    context: Context, status: LinkStatus | None, search: str, page: PageRequest
) -> Page[SupplierLink]:
    words = build_search_parameters(search)
    parameters = {"user_id": context.caller.id, "now": context.now, **words}
    return await build_list_statement(status, len(words)).fetch_page(
        context, page, parameters, SupplierLink.model_validate
    )


async def count_suppliers(context: Context) -> SupplierCounts:
    return SupplierCounts.model_validate(await context.fetch_one(COUNT_LINKS, {"user_id": context.caller.id}))


async def get_supplier(context: Context, link_id: UUID) -> SupplierLink:
    parameters = {"user_id": context.caller.id, "now": context.now, "link_id": link_id}
    row = await context.fetch_optional(SELECT_LINK, parameters)
    if row is None:
        raise NotFoundError("supplier")
    return SupplierLink.model_validate(row)


async def list_administrators(context: Context, page: PageRequest) -> Page[AdministratorLink]:
    parameters = {"user_id": context.caller.id}
    return await LIST_ADMINISTRATORS.fetch_page(context, page, parameters, AdministratorLink.model_validate)
