"""Formats the values that the job report prints. Times are in Rome, where the buildings are."""

from datetime import date, datetime, timedelta
from decimal import Decimal

from portone.core.clock import ROME
from portone.core.formats import format_duration, format_time
from portone.jobs.schemas import JobParty


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_date_time(time: datetime) -> str:
    return f"{format_date(time.astimezone(ROME))}, {format_time(time)}"


def format_seconds(seconds: int) -> str:
    return format_duration(timedelta(seconds=seconds))


def format_number(value: Decimal) -> str:
    return f"{value.normalize():,f}"


def format_hours(hours: Decimal) -> str:
    return f"{format_number(hours)} h"


def get_party_name(party: JobParty) -> str:
    return party.company or party.display_name
