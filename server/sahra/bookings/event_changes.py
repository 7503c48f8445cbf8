from collections.abc import Collection
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.access import lock_booking_records
from sahra.bookings.frames import build_status_publication
from sahra.bookings.models import Booking
from sahra.bookings.notification_drafts import build_event_change_drafts
from sahra.bookings.queries import is_upcoming
from sahra.core.pubsub import publish
from sahra.events.models import Event
from sahra.notifications.service import send_notifications


async def notify_event_guests(
    session: AsyncSession,
    *,
    event_ids: Collection[UUID],
    change: Literal["cancelled", "moved"],
    actor_id: UUID,
    now: datetime,
) -> None:
    """Notify the guests with upcoming bookings for event_ids. The bookings keep their status."""
    records = await lock_booking_records(session, Booking.event_id.in_(event_ids), is_upcoming(now))
    if not records:
        return
    events = await session.scalars(select(Event).where(Event.id.in_(event_ids)))
    events_by_id: dict[UUID | None, Event] = {event.id: event for event in events}
    drafts = [
        draft
        for record in records
        for draft in build_event_change_drafts(
            record,
            events_by_id[record.booking.event_id],
            is_cancelled=change == "cancelled",
            actor_id=actor_id,
        )
    ]
    await send_notifications(session, drafts, now=now)
    await publish(session, *(build_status_publication(record.booking) for record in records))
