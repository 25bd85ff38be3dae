from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from fastapi import APIRouter, Depends, Query, Response

from portone.accounts.dependencies import MemberContext, SupplierContext
from portone.core.clock import ROME
from portone.core.errors import InvalidInputError
from portone.core.paging import Page, PageQuery
from portone.core.path_parameters import JobId
from portone.visits import attendance, queries, scans
from portone.visits.attendance_csv import build_attendance_csv
from portone.visits.schemas import Attendance, OpenVisit, ScanInput, ScanResult, Visit

TIME_ZONE_NAMES = available_timezones()


async def get_time_zone(name: Annotated[str, Query(alias="timeZone")] = ROME.key) -> ZoneInfo:
    if name not in TIME_ZONE_NAMES:
        raise InvalidInputError("invalid_input", "This time zone is not known.", field="timeZone")
    return ZoneInfo(name)


TimeZoneQuery = Annotated[ZoneInfo, Depends(get_time_zone)]
MonthQuery = Annotated[str, Query(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")]

router = APIRouter(tags=["visits"])


@router.get("/jobs/{jobId}/visits")
async def list_visits(context: MemberContext, job_id: JobId, page: PageQuery) -> Page[Visit]:
    return await queries.list_visits(context, job_id, page)


@router.post("/jobs/{jobId}/visits")
async def record_scan(context: SupplierContext, job_id: JobId, body: ScanInput) -> ScanResult:
    return await scans.record_scan(context, job_id, body)


@router.get("/visits/open")
async def get_open_visit(context: SupplierContext) -> OpenVisit:
    return OpenVisit(visit=await queries.get_open_visit(context))


@router.get("/attendance")
async def get_attendance(context: SupplierContext, month: MonthQuery, time_zone: TimeZoneQuery) -> Attendance:
    return await attendance.get_attendance(context, month, time_zone)


@router.get("/attendance.csv", response_class=Response, responses={200: {"content": {"text/csv": {}}}})
async def export_attendance(context: SupplierContext, month: MonthQuery, time_zone: TimeZoneQuery) -> Response:
    content = build_attendance_csv(await attendance.get_attendance(context, month, time_zone), time_zone)
    headers = {"Content-Disposition": f'attachment; filename="attendance-{month}.csv"'}
    return Response(content, media_type="text/csv", headers=headers)
