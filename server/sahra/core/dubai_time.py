"""Conversions between UTC instants and Asia/Dubai dates and nights.

A night runs from 06:00 to 06:00 and is identified by the date on which it starts.
"""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

DUBAI_ZONE = ZoneInfo("Asia/Dubai")
NIGHT_START_HOUR = 6


def to_dubai(instant: datetime) -> datetime:
    return instant.astimezone(DUBAI_ZONE)


def get_dubai_date(instant: datetime) -> date:
    return to_dubai(instant).date()


def combine_dubai(dubai_date: date, dubai_time: time) -> datetime:
    """Return the UTC instant of a wall-clock date and time in Dubai."""
    return datetime.combine(dubai_date, dubai_time, DUBAI_ZONE).astimezone(UTC)


def get_night(instant: datetime) -> date:
    return get_dubai_date(instant - timedelta(hours=NIGHT_START_HOUR))


def get_night_start(night: date) -> datetime:
    return combine_dubai(night, time(NIGHT_START_HOUR))


def get_night_end(night: date) -> datetime:
    """Return the exclusive end of `night`."""
    return get_night_start(night + timedelta(days=1))


def get_month_start(instant: datetime) -> datetime:
    return combine_dubai(get_dubai_date(instant).replace(day=1), time.min)


def format_day_and_time(instant: datetime) -> str:
    """Format `instant` as "Sat 16 Jan, 21:00"."""
    local = to_dubai(instant)
    return f"{local:%a} {local.day} {local:%b, %H:%M}"
