from datetime import date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.dubai_time import get_night, get_night_end
from sahra.events.errors import EventNotListedError
from sahra.events.models import MAX_ADVANCE, Event, EventKind, EventStatus
from sahra.listings.errors import (
    EventCancelledError,
    VenueNotListedError,
)
from sahra.listings.queries import IS_OFFER_OF_EVENT, OFFER_ORDER, list_listings
from sahra.listings.schemas import EventDetail, EventSlot, OfferDetail, VenueDetail
from sahra.listings.slots import has_not_ended, is_in_night, is_in_slot
from sahra.offers.errors import OfferNotListedError
from sahra.offers.models import Offer
from sahra.offers.queries import is_offer_available
from sahra.venues.models import Venue, VenueStatus


class ListingFilter(NamedTuple):
    period: EventSlot | date
    kind: EventKind | None
    include_live: bool


async def list_events(
    session: AsyncSession, listing_filter: ListingFilter, *, now: datetime
) -> list[dict[str, Any]]:
    period, kind, include_live = listing_filter
    is_in_period = is_in_night(period) if isinstance(period, date) else is_in_slot(period, now)
    conditions = [
        or_(is_in_period, is_in_slot(EventSlot.LIVE, now)) if include_live else is_in_period
    ]
    if kind:
        conditions.append(Event.kind == kind)
    return await list_listings(session, *conditions)


async def get_event_detail(session: AsyncSession, *, event_id: UUID, now: datetime) -> EventDetail:
    result = await session.execute(
        select(Event, Venue, Offer)
        .select_from(Event)
        .join(Venue)
        .outerjoin(Offer, IS_OFFER_OF_EVENT & (Offer.valid_to > now))
        .where(
            Event.id == event_id,
            Event.status != EventStatus.DRAFT,
            Venue.status == VenueStatus.ACTIVE,
        )
        .order_by(*OFFER_ORDER)
    )
    rows = result.all()
    if not rows:
        raise EventNotListedError(
            f"event_id={event_id} is unknown, a draft or of an inactive venue"
        )
    event, venue, _ = rows[0]
    if event.status == EventStatus.CANCELLED:
        raise EventCancelledError(f"event_id={event_id} has status=cancelled")

    offers = [offer for _, _, offer in rows if offer]
    return EventDetail.model_validate({**vars(event), "venue": venue, "offers": offers})


async def get_venue_detail(session: AsyncSession, *, venue_id: UUID, now: datetime) -> VenueDetail:
    """Return the venue with its events and venue-wide offers of the next MAX_ADVANCE."""
    venue = await session.get(Venue, venue_id)
    if venue is None or venue.status != VenueStatus.ACTIVE:
        raise VenueNotListedError(f"venue_id={venue_id} is unknown or not active")

    period_end = get_night_end(get_night(now) + MAX_ADVANCE)
    events = await list_listings(
        session, Event.venue_id == venue_id, has_not_ended(now), Event.starts_at < period_end
    )
    offers = await session.scalars(
        select(Offer)
        .where(
            Offer.venue_id == venue_id,
            Offer.event_id.is_(None),
            Offer.active,
            Offer.valid_to > now,
            Offer.valid_from < period_end,
        )
        .order_by(Offer.valid_from, Offer.id)
    )
    return VenueDetail.model_validate({**vars(venue), "events": events, "offers": offers.all()})


async def get_offer_detail(session: AsyncSession, *, offer_id: UUID) -> OfferDetail:
    """Return an available offer, also outside its validity, which the app explains."""
    result = await session.execute(
        select(Offer, Venue)
        .join(Venue, Venue.id == Offer.venue_id)
        .where(Offer.id == offer_id, is_offer_available(), Venue.status == VenueStatus.ACTIVE)
    )
    row = result.first()
    if row is None:
        raise OfferNotListedError(f"offer_id={offer_id} is unknown or not available")
    offer, venue = row
    return OfferDetail.model_validate({**vars(offer), "venue": venue})
