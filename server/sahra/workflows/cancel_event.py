from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.event_changes import notify_event_guests
from sahra.events.errors import EventEndedError
from sahra.events.models import Event, EventStatus
from sahra.events.queries import lock_events
from sahra.events.schemas import SeriesScope
from sahra.events.service import validate_status_change
from sahra.plans.events import publish_event_change


async def cancel_event(
    session: AsyncSession, event: Event, *, scope: SeriesScope, actor_id: UUID, now: datetime
) -> None:
    events = await lock_events(session, event, scope)
    validate_status_change(event, EventStatus.CANCELLED)
    if event.status == EventStatus.PUBLISHED and event.ends_at <= now:
        raise EventEndedError(f"event_id={event.id} has ends_at={event.ends_at}")
    await cancel_locked_events(session, events, actor_id=actor_id, now=now)


async def cancel_locked_events(
    session: AsyncSession, events: list[Event], *, actor_id: UUID, now: datetime
) -> int:
    """Cancel the published events that have not ended, notify their guests, and count them."""
    cancelled_events = [
        event for event in events if event.status == EventStatus.PUBLISHED and event.ends_at > now
    ]
    for event in cancelled_events:
        event.status = EventStatus.CANCELLED
        event.cancelled_at = now
    await session.flush()

    event_ids = [event.id for event in cancelled_events]
    if event_ids:
        await notify_event_guests(
            session, event_ids=event_ids, change="cancelled", actor_id=actor_id, now=now
        )
        await publish_event_change(session, event_ids=event_ids)
    return len(event_ids)
