from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.event_changes import notify_event_guests
from sahra.events.models import Event, EventStatus
from sahra.events.queries import lock_events
from sahra.events.schemas import SeriesScope
from sahra.events.service import apply_event_changes, get_event_times
from sahra.offers.event_offers import lock_event_offers, move_offer, replace_event_offers
from sahra.plans.events import publish_event_change
from sahra.workflows.event_schemas import EventUpdate


async def update_event(
    session: AsyncSession, event: Event, *, changes: EventUpdate, scope: SeriesScope, now: datetime
) -> None:
    """Edit event and, for scope=following, the later events that are not cancelled."""
    _, *later_events = await lock_events(session, event, scope)
    events = [event, *(later for later in later_events if later.status != EventStatus.CANCELLED)]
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
        await notify_event_guests(session, event_ids=moved_event_ids, change="moved", now=now)
        await publish_event_change(session, event_ids=moved_event_ids)
