from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.events.errors import EventIdConflictError
from sahra.events.models import Event
from sahra.events.schemas import EventFields
from sahra.events.service import build_events
from sahra.offers.event_offers import list_event_offers, replace_event_offers
from sahra.offers.values import get_offer_values, validate_offer_values
from sahra.workflows.event_schemas import EventCreate


async def create_event(
    session: AsyncSession, *, venue_id: UUID, body: EventCreate, now: datetime
) -> Event:
    """Create the event, its weekly repeats and their offers. Return the first event."""
    events = build_events(
        body, first_event_id=body.id, venue_id=venue_id, week_count=body.week_count
    )
    # Serializes concurrent requests with one id, for which no row exists to lock yet.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(body.id)))))
    if stored_event := await session.get(Event, body.id):
        if not await is_repeated_request(session, stored_event, events[0], body):
            raise EventIdConflictError(f"event_id={body.id} exists with different values")
        return stored_event

    session.add_all(events)
    await session.flush()
    replace_event_offers(session, events=events, stored_offers=[], inputs=body.offers, now=now)
    await session.flush()
    return events[0]


async def is_repeated_request(
    session: AsyncSession, stored_event: Event, new_event: Event, body: EventCreate
) -> bool:
    names = ["venue_id", *EventFields.model_fields]
    if any(getattr(stored_event, name) != getattr(new_event, name) for name in names):
        return False

    week_count = 1
    if stored_event.series_id is not None:
        statement = select(func.count()).where(Event.series_id == stored_event.series_id)
        week_count = (await session.execute(statement)).scalar_one()
    stored_offers = await list_event_offers(session, [stored_event.id])
    stored_values = [get_offer_values(offer) for offer in stored_offers]
    new_values = [validate_offer_values(get_offer_values(offer)) for offer in body.offers]
    return (
        week_count == body.week_count
        and len(new_values) == len(stored_values)
        and all(values in stored_values for values in new_values)
    )
