from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sahra.bookings.models import Booking, BookingStatus
from sahra.events.models import Event, EventStatus
from sahra.offers.event_offers import list_event_offers
from sahra.offers.models import Offer
from sahra.plans.models import PlanOption
from sahra.workflows.event_schemas import ManagedEventResponse

COUNTED_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED, BookingStatus.ARRIVED)

LaterEvent = aliased(Event)

FOLLOWING_COUNT = (
    select(func.count())
    .where(
        LaterEvent.series_id == Event.series_id,
        LaterEvent.series_index > Event.series_index,
        LaterEvent.status != EventStatus.CANCELLED,
    )
    .scalar_subquery()
)
BOOKING_COUNT = (
    select(func.count())
    .where(Booking.event_id == Event.id, Booking.status.in_(COUNTED_STATUSES))
    .scalar_subquery()
)


def is_event_removable() -> ColumnElement[bool]:
    """Return the SQL condition for an event that no booking and no plan refers to."""
    has_bookings = exists().where(Booking.event_id == Event.id)
    has_plan_options = exists().where(PlanOption.event_id == Event.id)
    return ~has_bookings & ~has_plan_options


async def build_event_responses(
    session: AsyncSession, events: list[Event]
) -> list[ManagedEventResponse]:
    """Return the manager's view of events, in two queries for any number of them."""
    event_ids = [event.id for event in events]
    offers_by_event_id: dict[UUID | None, list[Offer]] = {event_id: [] for event_id in event_ids}
    for offer in await list_event_offers(session, event_ids):
        offers_by_event_id[offer.event_id].append(offer)

    statement = select(
        Event.__table__,
        FOLLOWING_COUNT.label("following_count"),
        BOOKING_COUNT.label("booking_count"),
        is_event_removable().label("is_removable"),
    ).where(Event.id.in_(event_ids))
    rows = {row["id"]: row for row in (await session.execute(statement)).mappings()}
    return [
        ManagedEventResponse.model_validate(
            {name: rows[event_id].get(name) for name in ManagedEventResponse.model_fields}
            | {"offers": offers_by_event_id[event_id]}
        )
        for event_id in event_ids
        if event_id in rows
    ]
