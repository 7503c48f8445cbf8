"""The rules of an event and of a weekly series. Offers and guests are handled by workflows."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sahra.core.errors import InvalidInputError
from sahra.events.errors import EventCancelledError, EventStatusConflictError
from sahra.events.models import MAX_EVENT_DURATION, Event, EventStatus
from sahra.events.schemas import EventChanges, EventFields

NEXT_STATUSES = {
    EventStatus.DRAFT: EventStatus.PUBLISHED,
    EventStatus.PUBLISHED: EventStatus.CANCELLED,
}


@dataclass(frozen=True)
class EventTimes:
    starts_at: datetime
    ends_at: datetime


def get_event_times(event: Event) -> EventTimes:
    return EventTimes(event.starts_at, event.ends_at)


def validate_event_times(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at <= starts_at:
        raise InvalidInputError(fields={"endsAt": "The end must be after the start."})
    if ends_at - starts_at > MAX_EVENT_DURATION:
        raise InvalidInputError(fields={"endsAt": "An event can last up to 24 hours."})


def validate_status_change(event: Event, status: EventStatus) -> None:
    if status not in (event.status, NEXT_STATUSES.get(event.status)):
        raise EventStatusConflictError(
            f"event_id={event.id} cannot change from status={event.status} to {status}",
            extra={"status": event.status},
        )


def build_events(
    fields: EventFields, *, first_event_id: UUID, venue_id: UUID, week_count: int
) -> list[Event]:
    """Return week_count events one week apart. More than one form a series."""
    validate_event_times(fields.starts_at, fields.ends_at)
    if fields.status == EventStatus.CANCELLED:
        raise InvalidInputError(fields={"status": "Save a new event as a draft or publish it."})
    series_id = uuid4() if week_count > 1 else None
    return [
        Event(
            id=first_event_id if week_index == 0 else uuid4(),
            venue_id=venue_id,
            title=fields.title,
            kind=fields.kind,
            performer=fields.performer or None,
            starts_at=fields.starts_at + timedelta(weeks=week_index),
            ends_at=fields.ends_at + timedelta(weeks=week_index),
            description=fields.description,
            status=fields.status,
            series_id=series_id,
            series_index=week_index if series_id else None,
        )
        for week_index in range(week_count)
    ]


def apply_event_changes(events: list[Event], changes: EventChanges) -> None:
    """Apply changes, whose times refer to events[0], to it and to the following events."""
    first_event = events[0]
    if first_event.status == EventStatus.CANCELLED:
        raise EventCancelledError(f"event_id={first_event.id} has status=cancelled")
    if changes.status is not None:
        validate_status_change(first_event, changes.status)
    if changes.starts_at or changes.ends_at:
        apply_time_changes(events, changes)

    values = changes.model_dump(
        include={"title", "kind", "description"}, exclude_none=True, by_alias=False
    )
    if "performer" in changes.model_fields_set:
        values["performer"] = changes.performer or None
    if changes.status == EventStatus.PUBLISHED:
        values["status"] = changes.status
    for event in events:
        for name, value in values.items():
            setattr(event, name, value)


def apply_time_changes(events: list[Event], changes: EventChanges) -> None:
    first_event = events[0]
    starts_at = changes.starts_at or first_event.starts_at
    ends_at = changes.ends_at or first_event.ends_at
    validate_event_times(starts_at, ends_at)
    for event in events:
        if changes.starts_at:
            week_offset = (event.series_index or 0) - (first_event.series_index or 0)
            event.starts_at = starts_at + timedelta(weeks=week_offset)
        event.ends_at = event.starts_at + (ends_at - starts_at)
