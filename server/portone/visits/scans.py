"""Turns a scanned code into a check-in or a check-out."""

import re
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert, select, update

from portone.accounts.locks import lock_user
from portone.accounts.sessions import Context
from portone.buildings.models import BuildingModel
from portone.core.database import Record
from portone.core.errors import ConflictError, InvalidInputError
from portone.core.formats import format_duration, format_time
from portone.duvri.service import get_current_version, has_acknowledged
from portone.jobs.access import get_job_row, lock_job
from portone.jobs.events import record_job_event
from portone.jobs.messages import build_push, format_job_label, get_supplier_label
from portone.jobs.models import JobEventKind
from portone.jobs.transitions import JobAction, check_transition
from portone.visits.closing import close_overdue_visits
from portone.visits.models import ScanModel, ScanOutcome, VisitModel
from portone.visits.queries import get_open_visit, get_visit
from portone.visits.schemas import ScanAction, ScanInput, ScanResult, Visit

CODE_PATTERN = re.compile(r"b1:([A-Za-z0-9_-]{22})")
REPEAT_WINDOW = timedelta(seconds=60)


async def record_scan(context: Context, job_id: UUID, scan_input: ScanInput) -> ScanResult:
    await lock_user(context, context.caller.id)
    job = await lock_job(context, job_id)
    scan = await context.fetch_optional(
        select(ScanModel).where(ScanModel.supplier_id == context.caller.id, ScanModel.id == scan_input.id)
    )
    if scan is not None:
        return ScanResult(outcome=scan.outcome, visit=await get_visit(context, scan.visit_id))

    check_transition(job, JobAction.SCAN)
    await check_code(context, job, scan_input.scan)
    outcome, visit_id = await apply_scan(context, job, scan_input.expected_action)
    await context.execute(
        insert(ScanModel).values(
            supplier_id=context.caller.id, id=scan_input.id, visit_id=visit_id, outcome=outcome, scanned_at=context.now
        )
    )
    return ScanResult(outcome=outcome, visit=await get_visit(context, visit_id))


async def check_code(context: Context, job: Record, code: str) -> None:
    match = CODE_PATTERN.fullmatch(code)
    if match is None:
        raise InvalidInputError("unknown_code", "This is not a Portone code")
    is_jobs_building = await context.has_rows(
        select(BuildingModel.id).where(BuildingModel.id == job.building_id, BuildingModel.qr_token == match[1])
    )
    if not is_jobs_building:
        raise InvalidInputError("wrong_building", "This code belongs to another building")


async def apply_scan(context: Context, job: Record, expected_action: ScanAction | None) -> tuple[ScanOutcome, UUID]:
    await close_overdue_visits(context, VisitModel.supplier_id == context.caller.id)
    open_visit = await get_open_visit(context)
    if open_visit and open_visit.building_id != job.building_id:
        raise ConflictError("checked_in_elsewhere", f"Check out of {open_visit.building_name} first")
    if recent_scan := await find_recent_scan(context, job.building_id):
        return ScanOutcome.IGNORED, recent_scan.visit_id

    if open_visit:
        if expected_action == ScanAction.CHECK_IN:
            raise ConflictError("already_checked_in", "You are already checked in here.")
        await check_out(context, open_visit)
        return ScanOutcome.CHECKED_OUT, open_visit.id
    if expected_action == ScanAction.CHECK_OUT:
        raise ConflictError("not_checked_in", "Your visit here has already ended.")
    return ScanOutcome.CHECKED_IN, await check_in(context, job)


async def find_recent_scan(context: Context, building_id: UUID) -> Record | None:
    return await context.fetch_optional(
        select(ScanModel.visit_id)
        .join(VisitModel)
        .where(
            ScanModel.supplier_id == context.caller.id,
            ScanModel.scanned_at >= context.now - REPEAT_WINDOW,
            ScanModel.outcome != ScanOutcome.IGNORED,
            VisitModel.building_id == building_id,
        )
    )


async def check_in(context: Context, job: Record) -> UUID:
    duvri_version = await get_current_version(context, job.building_id)
    if duvri_version and not await has_acknowledged(context, job.id, duvri_version.id):
        raise ConflictError("duvri_not_acknowledged", "Read the DUVRI first")
    visit_id = uuid4()
    await context.execute(
        insert(VisitModel).values(
            id=visit_id,
            job_id=job.id,
            supplier_id=job.supplier_id,
            building_id=job.building_id,
            check_in_at=context.now,
            duvri_on_file=duvri_version is not None,
        )
    )
    body = f"{format_job_label(job)}, at {format_time(context.now)}."
    push = build_push(job.admin_id, job, f"{get_supplier_label(job)} checked in", body)
    await record_job_event(context, job, JobEventKind.CHECKED_IN, [push])
    return visit_id


async def check_out(context: Context, visit: Visit) -> None:
    # The visit may belong to another job, and locking a second job could deadlock. The visit's row lock is enough.
    job = await get_job_row(context, visit.job_id)
    was_open = await context.has_rows(
        update(VisitModel)
        .where(VisitModel.id == visit.id, VisitModel.check_out_at.is_(None))
        .values(check_out_at=context.now)
        .returning(VisitModel.id)
    )
    if was_open:
        duration = format_duration(context.now - visit.check_in_at)
        body = f"{format_job_label(job)}, at {format_time(context.now)}, after {duration}."
        push = build_push(job.admin_id, job, f"{get_supplier_label(job)} checked out", body)
        await record_job_event(context, job, JobEventKind.CHECKED_OUT, [push])
