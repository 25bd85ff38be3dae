"""Writes attendance as Italian Excel reads it: UTF-8 with a byte order mark, semicolons and decimal commas."""

import csv
from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from io import StringIO
from zoneinfo import ZoneInfo

from portone.visits.schemas import Attendance, Visit

HEADER = ("Building", "Job", "Type of work", "Check-in", "Check-out", "Hours", "Note")
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def build_attendance_csv(attendance: Attendance, time_zone: ZoneInfo) -> bytes:
    output = StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(HEADER)
    for visit in reversed(attendance.items):
        writer.writerow(
            (
                escape_formula(visit.building_name),
                visit.job_number,
                escape_formula(visit.work_type),
                format_date_time(visit.check_in_at, time_zone),
                format_date_time(visit.check_out_at, time_zone),
                format_hours(visit.duration_seconds),
                format_note(visit),
            )
        )
    return output.getvalue().encode("utf-8-sig")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def format_date_time(time: datetime | None, time_zone: ZoneInfo) -> str:
    return f"{time.astimezone(time_zone):%d/%m/%Y %H:%M}" if time else ""


def format_hours(seconds: int | None) -> str:
    if seconds is None:
        return ""
    return str((Decimal(seconds) / 3600).quantize(Decimal("0.01"), ROUND_HALF_UP)).replace(".", ",")


def format_note(visit: Visit) -> str:
    flags = {
        "On site": visit.check_out_at is None,
        "Auto-closed": visit.auto_closed,
        "Job cancelled": visit.closed_by_cancellation,
        "No DUVRI on file": not visit.duvri_on_file,
    }
    return ", ".join(label for label, is_set in flags.items() if is_set)
