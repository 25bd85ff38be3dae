from collections import Counter
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam

from portone.accounts.sessions import Context
from portone.visits.models import VisitModel
from portone.visits.queries import SELECT_VISITS
from portone.visits.schemas import Attendance, AttendanceDay, Visit

SELECT_MONTH_VISITS = SELECT_VISITS.where(
    VisitModel.supplier_id == bindparam("user_id"),
    VisitModel.check_in_at >= bindparam("month_start"),
    VisitModel.check_in_at < bindparam("month_end"),
).order_by(VisitModel.check_in_at.desc())


async def get_attendance(context: Context, month: str, time_zone: ZoneInfo) -> Attendance:
    """Return the visits that began in `month` (YYYY-MM) in `time_zone`. Each counts wholly on its check-in day."""
    month_start = datetime.strptime(month, "%Y-%m").replace(tzinfo=time_zone)
    month_end = (month_start + timedelta(days=31)).replace(day=1)
    rows = await context.fetch_all(
        SELECT_MONTH_VISITS,
        {"user_id": context.caller.id, "now": context.now, "month_start": month_start, "month_end": month_end},
    )
    visits = [Visit.model_validate(row) for row in rows]
    seconds_by_date: Counter[date] = Counter()
    for visit in visits:
        seconds_by_date[visit.check_in_at.astimezone(time_zone).date()] += visit.duration_seconds or 0
    return Attendance(
        month=month,
        items=visits,
        days=[AttendanceDay(date=day, total_seconds=seconds) for day, seconds in sorted(seconds_by_date.items())],
        total_seconds=seconds_by_date.total(),
        auto_closed_seconds=sum(visit.duration_seconds or 0 for visit in visits if visit.auto_closed),
    )
