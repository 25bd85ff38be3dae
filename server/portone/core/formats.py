"""Formats the values that notifications and the job report print."""

from datetime import datetime, timedelta

from portone.core.clock import ROME


def format_time(time: datetime) -> str:
    """Format `time` in Rome, where the buildings are."""
    return f"{time.astimezone(ROME):%H:%M}"


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod((duration + timedelta(seconds=30)) // timedelta(minutes=1), 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"


def format_euros(cents: int) -> str:
    euros, remainder = divmod(abs(cents), 100)
    return f"{'−' if cents < 0 else ''}€{euros:,}.{remainder:02}"
