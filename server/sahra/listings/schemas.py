from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sahra.core.schemas import ApiModel, Money
from sahra.events.models import EventKind, EventStatus
from sahra.offers.models import OfferKind
from sahra.venues.models import VenueType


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


class PublicVenue(ApiModel):
    id: UUID
    name: str
    type: VenueType
    address: str
    district: str
    lat: float
    lng: float
    photos: list[str]


class PublicOffer(ApiModel):
    id: UUID
    venue_id: UUID
    event_id: UUID | None
    kind: OfferKind
    title: str
    terms: str
    reference_price: Money
    set_price: Money | None
    percent: int | None
    saving_amount: Money
    valid_from: datetime
    valid_to: datetime
    max_per_guest_per_night: int


class EventDetail(ApiModel):
    id: UUID
    venue_id: UUID
    title: str
    kind: EventKind
    performer: str | None
    starts_at: datetime
    ends_at: datetime
    description: str
    status: EventStatus
    venue: PublicVenue
    offers: list[PublicOffer]


class VenueDetail(PublicVenue):
    events: list[Listing]
    offers: list[PublicOffer]


class OfferDetail(PublicOffer):
    venue: PublicVenue
