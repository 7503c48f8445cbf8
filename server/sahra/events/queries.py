from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.pagination import PageRequest, fetch_page
from sahra.events.errors import EventNotFoundError
from sahra.events.models import MAX_EVENT_DURATION, Event, EventStatus
from sahra.events.schemas import EventView, SeriesScope
from sahra.venues.models import Venue, VenueStatus

# For a statement that joins an event to its venue.
IS_EVENT_LISTED = and_(Event.status == EventStatus.PUBLISHED, Venue.status == VenueStatus.ACTIVE)


async def get_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await session.get(Event, event_id)
    if event is None:
        raise EventNotFoundError(f"event_id={event_id} does not exist")
    return event


async def get_venue_event(session: AsyncSession, *, venue_id: UUID, event_id: UUID) -> Event:
    event = await get_event(session, event_id)
    if event.venue_id != venue_id:
        raise EventNotFoundError(f"event_id={event_id} does not belong to venue_id={venue_id}")
    return event


async def lock_events(session: AsyncSession, event: Event, scope: SeriesScope) -> list[Event]:
    """Lock and reload event and, for scope=following, the later events of its series.

    The result starts with event. The lock also blocks new bookings and plan options for them.
    """
    condition = Event.id == event.id
    if scope == SeriesScope.FOLLOWING and event.series_id is not None:
        condition = (Event.series_id == event.series_id) & (
            Event.series_index >= event.series_index
        )
    statement = (
        select(Event)
        .where(condition)
        .order_by(Event.series_index)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    events = list(await session.scalars(statement))
    if event not in events:
        raise EventNotFoundError(f"event_id={event.id} was deleted concurrently")
    return events


async def fetch_event_page(
    session: AsyncSession, *, venue_id: UUID, view: EventView, page: PageRequest, now: datetime
) -> tuple[list[Event], str | None]:
    is_draft = Event.status == EventStatus.DRAFT
    # The bounds on starts_at follow from those on ends_at, and limit the index scan.
    conditions = {
        EventView.DRAFTS: is_draft,
        EventView.UPCOMING: ~is_draft
        & (Event.ends_at > now)
        & (Event.starts_at > now - MAX_EVENT_DURATION),
        EventView.PAST: ~is_draft & (Event.ends_at <= now) & (Event.starts_at < now),
    }
    rows, next_cursor = await fetch_page(
        session,
        select(Event).where(Event.venue_id == venue_id, conditions[view]),
        page,
        order_by=(Event.starts_at, Event.id),
        descending=view == EventView.PAST,
    )
    return [row[0] for row in rows], next_cursor
