"""SQL conditions that select the events of a slot or a night."""

from calendar import FRIDAY
from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, and_

from sahra.core.dubai_time import (
    combine_dubai,
    get_dubai_date,
    get_night,
    get_night_end,
    get_night_start,
)
from sahra.events.models import MAX_EVENT_DURATION, Event
from sahra.listings.schemas import EventSlot

WEEKEND_DURATION = timedelta(days=3)


def get_weekend_start(now: datetime) -> datetime:
    """Return Friday 00:00 of the current weekend or, from Monday, of the coming one."""
    today = get_dubai_date(now)
    return combine_dubai(today + timedelta(days=FRIDAY - today.weekday()), time.min)


def has_not_ended(now: datetime) -> ColumnElement[bool]:
    # The bound on starts_at is implied by the first term; it limits the index scan.
    return and_(Event.ends_at > now, Event.starts_at > now - MAX_EVENT_DURATION)


def starts_between(start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(Event.starts_at >= start, Event.starts_at < end)


def is_in_night(night: date) -> ColumnElement[bool]:
    return starts_between(get_night_start(night), get_night_end(night))


def is_in_slot(slot: EventSlot, now: datetime) -> ColumnElement[bool]:
    match slot:
        case EventSlot.TONIGHT:
            return starts_between(now, get_night_end(get_night(now)))
        case EventSlot.WEEKEND:
            start = get_weekend_start(now)
            return and_(starts_between(start, start + WEEKEND_DURATION), has_not_ended(now))
        case EventSlot.LIVE:
            return and_(Event.starts_at <= now, has_not_ended(now))
