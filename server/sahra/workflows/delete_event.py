from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.events.errors import EventEndedError
from sahra.events.models import Event
from sahra.events.queries import lock_events
from sahra.events.schemas import SeriesScope
from sahra.workflows.cancel_event import cancel_locked_events
from sahra.workflows.event_responses import is_event_removable
from sahra.workflows.event_schemas import EventDeletionResponse


async def delete_event(
    session: AsyncSession, event: Event, *, scope: SeriesScope, actor_id: UUID, now: datetime
) -> EventDeletionResponse:
    """Delete the events in scope. One that a booking or a plan refers to is cancelled instead."""
    events = await lock_events(session, event, scope)
    statement = (
        delete(Event)
        .where(Event.id.in_([locked.id for locked in events]), is_event_removable())
        .returning(Event.id)
        .execution_options(synchronize_session=False)
    )
    deleted_ids = set(await session.scalars(statement))
    if event.id not in deleted_ids and event.ends_at <= now:
        raise EventEndedError(f"event_id={event.id} has ended and has bookings or plans")

    retained_events = [locked for locked in events if locked.id not in deleted_ids]
    cancelled_count = await cancel_locked_events(
        session, retained_events, actor_id=actor_id, now=now
    )
    return EventDeletionResponse(deleted_count=len(deleted_ids), cancelled_count=cancelled_count)
