from typing import Any

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.events.models import Event
from sahra.events.queries import IS_EVENT_LISTED
from sahra.offers.models import Offer
from sahra.venues.models import Venue

IS_OFFER_OF_EVENT = and_(
    Offer.active,
    or_(
        Offer.event_id == Event.id,
        and_(
            Offer.event_id.is_(None),
            Offer.venue_id == Event.venue_id,
            Offer.valid_to > Event.starts_at,
            Offer.valid_from < Event.ends_at,
        ),
    ),
)

# The offer that lasts longest into the event is first, so a card's badge is the last one to end.
OFFER_ORDER = (
    func.least(Offer.valid_to, Event.ends_at).desc(),
    Offer.event_id.is_(None),
    Offer.saving_amount.desc(),
    Offer.id,
)

FIRST_OFFER = (
    select(Offer.title, Offer.valid_to)
    .where(IS_OFFER_OF_EVENT)
    .order_by(*OFFER_ORDER)
    .limit(1)
    .correlate(Event)
    .lateral("first_offer")
)

# Labels are the JSON names of schemas.Listing, so rows are serialized without model instances.
SELECT_LISTINGS = (
    select(
        Event.id,
        Event.title,
        Event.kind,
        Event.performer,
        Event.starts_at.label("startsAt"),
        Event.ends_at.label("endsAt"),
        Event.venue_id.label("venueId"),
        Venue.name.label("venueName"),
        Venue.district,
        Venue.lat,
        Venue.lng,
        Venue.photos[1].label("photoUrl"),
        FIRST_OFFER.c.title.label("offerTitle"),
        FIRST_OFFER.c.valid_to.label("offerValidTo"),
    )
    .select_from(Event)
    .join(Venue)
    .outerjoin(FIRST_OFFER, true())
    .where(IS_EVENT_LISTED)
    # Adjacent rows share their venue's fields, which gzip then stores once. The app sorts by time.
    .order_by(Venue.name, Venue.id, Event.starts_at, Event.id)
)


async def list_listings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[dict[str, Any]]:
    """Return the published events of active venues that meet conditions, in one query."""
    result = await session.execute(SELECT_LISTINGS.where(*conditions))
    field_names = list(result.keys())
    return [dict(zip(field_names, row, strict=True)) for row in result]
