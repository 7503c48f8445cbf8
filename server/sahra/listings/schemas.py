from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sahra.core.schemas import ApiModel
from sahra.events.models import EventKind
from sahra.events.schemas import EventResponse
from sahra.offers.schemas import PublicOffer
from sahra.venues.schemas import PublicVenue


class EventSlot(StrEnum):
    TONIGHT = "tonight"
    WEEKEND = "weekend"
    LIVE = "live"


class Listing(ApiModel):
    """An event with all that a card or a map pin shows."""

    id: UUID
    title: str
    kind: EventKind
    performer: str | None
    starts_at: datetime
    ends_at: datetime
    venue_id: UUID
    venue_name: str
    district: str
    lat: float
    lng: float
    photo_url: str | None
    offer_title: str | None
    offer_valid_to: datetime | None


class EventDetail(EventResponse):
    venue: PublicVenue
    offers: list[PublicOffer]


class VenueDetail(PublicVenue):
    events: list[Listing]
    offers: list[PublicOffer]


class OfferDetail(PublicOffer):
    venue: PublicVenue
