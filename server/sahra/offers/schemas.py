from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from sahra.core.schemas import ApiModel, Instant, Money, Text
from sahra.offers.models import OfferKind

MAX_OFFERS_PER_EVENT = 10

OfferTitle = Annotated[Text, Field(min_length=1, max_length=60)]
Terms = Annotated[Text, Field(max_length=500)]
Price = Annotated[Money, Field(lt=100_000)]
Percent = Annotated[int, Field(ge=1, le=90)]
NightlyLimit = Annotated[int, Field(ge=1, le=20)]


class OfferFields(ApiModel):
    kind: OfferKind
    title: OfferTitle
    terms: Terms = ""
    reference_price: Price
    set_price: Price | None = None
    percent: Percent | None = None
    valid_from: Instant
    valid_to: Instant
    max_per_guest_per_night: NightlyLimit = 1
    active: bool = True


class OfferCreate(OfferFields):
    id: UUID = Field(default_factory=uuid4)
    event_id: UUID | None = None


class EventOfferInput(OfferFields):
    """An offer saved with its event. id names one of the event's offers; without it, it is new."""

    id: UUID | None = None


class OfferUpdate(ApiModel):
    """An omitted or null field stays unchanged."""

    kind: OfferKind | None = None
    title: OfferTitle | None = None
    terms: Terms | None = None
    reference_price: Price | None = None
    set_price: Price | None = None
    percent: Percent | None = None
    valid_from: Instant | None = None
    valid_to: Instant | None = None
    max_per_guest_per_night: NightlyLimit | None = None
    active: bool | None = None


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


class ManagedOfferResponse(PublicOffer):
    active: bool
