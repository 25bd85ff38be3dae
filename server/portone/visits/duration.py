"""The 14-hour rule as SQL expressions, so that reads obey it even while the worker is down. They take `now`."""

from sqlalchemy import Integer, Interval, and_, case, cast, func, literal_column, or_

from portone.core.sql import NOW
from portone.visits.models import VisitModel

MAX_VISIT_HOURS = 14

AUTO_CLOSE_AT = VisitModel.check_in_at + literal_column(f"interval '{MAX_VISIT_HOURS} hours'", Interval)
IS_OVERDUE = and_(VisitModel.check_out_at.is_(None), AUTO_CLOSE_AT < NOW)
IS_ON_SITE = and_(VisitModel.check_out_at.is_(None), AUTO_CLOSE_AT >= NOW)
IS_AUTO_CLOSED = or_(VisitModel.auto_closed, IS_OVERDUE)
CHECK_OUT_AT = case((IS_OVERDUE, AUTO_CLOSE_AT), else_=VisitModel.check_out_at)
DURATION_SECONDS = cast(func.extract("epoch", CHECK_OUT_AT - VisitModel.check_in_at), Integer)
