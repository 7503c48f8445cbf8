from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.event_changes import notify_event_guests
from sahra.events.errors import EventEndedError
from sahra.events.models import Event, EventStatus
from sahra.events.queries import lock_events
from sahra.events.schemas import SeriesScope
from sahra.events.service import apply_event_changes, get_event_times
from sahra.offers.event_offers import lock_event_offers, move_offer, replace_event_offers
from sahra.plans.events import publish_event_change
from sahra.workflows.event_responses import is_event_removable
from sahra.workflows.event_schemas import EventUpdate

# The columns of an event that past bookings, closed plans and results show.
HISTORY_COLUMNS = ("title", "kind", "starts_at")


async def check_history_unchanged(
    session: AsyncSession, event: Event, changes: EventUpdate, now: datetime
) -> None:
    """Refuse a change of HISTORY_COLUMNS on an ended event that a booking or a plan refers to."""
    changed_names = [
        name
        for name in HISTORY_COLUMNS
        if getattr(changes, name) not in (None, getattr(event, name))
    ]
    if event.ends_at > now or not changed_names:
        return
    if not await session.scalar(
        select(is_event_removable()).select_from(Event).where(Event.id == event.id)
    ):
        raise EventEndedError(
            f"event_id={event.id} has ended and has bookings or plans; changed={changed_names}",
            user_message=f"{EventEndedError.user_message} Duplicate it to run it again.",
        )


async def update_event(
    session: AsyncSession,
    event: Event,
    *,
    changes: EventUpdate,
    scope: SeriesScope,
    actor_id: UUID,
    now: datetime,
) -> None:
    """Edit event and, for scope=following, the later events that are still to take place."""
    _, *later_events = await lock_events(session, event, scope)
    await check_history_unchanged(session, event, changes, now)
    events = [event] + [
        later
        for later in later_events
        if later.status != EventStatus.CANCELLED
        and (later.status == EventStatus.DRAFT or later.ends_at > now)
    ]
    previous_times = {edited.id: get_event_times(edited) for edited in events}
    offers = await lock_event_offers(session, list(previous_times))

    apply_event_changes(events, changes)
    for edited in events:
        for offer in offers:
            if offer.event_id == edited.id:
                move_offer(offer, previous_times[edited.id], get_event_times(edited))
    if changes.offers is not None:
        replace_event_offers(
            session, events=events, stored_offers=offers, inputs=changes.offers, now=now
        )
    await session.flush()

    moved_event_ids = [
        edited.id for edited in events if edited.starts_at != previous_times[edited.id].starts_at
    ]
    if moved_event_ids:
        await notify_event_guests(
            session, event_ids=moved_event_ids, change="moved", actor_id=actor_id, now=now
        )
        await publish_event_change(session, event_ids=moved_event_ids)
