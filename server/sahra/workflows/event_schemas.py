from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from sahra.core.schemas import ApiModel
from sahra.events.schemas import EventChanges, EventFields, EventResponse
from sahra.offers.schemas import MAX_OFFERS_PER_EVENT, EventOfferInput, ManagedOfferResponse

MAX_WEEK_COUNT = 26

EventOfferInputs = Annotated[list[EventOfferInput], Field(max_length=MAX_OFFERS_PER_EVENT)]


class EventCreate(EventFields):
    """weekCount above 1 creates that many weekly events, each with a copy of the offers."""

    id: UUID = Field(default_factory=uuid4)
    week_count: Annotated[int, Field(ge=1, le=MAX_WEEK_COUNT)] = 1
    offers: EventOfferInputs = Field(default_factory=list)


class EventUpdate(EventChanges):
    """offers, when present, replaces the event's offers."""

    offers: EventOfferInputs | None = None


class ManagedEventResponse(EventResponse):
    series_id: UUID | None
    following_count: int = Field(description="Later events of the series that are not cancelled.")
    booking_count: int = Field(description="Bookings that are requested, confirmed or arrived.")
    is_removable: bool = Field(description="False once a booking or a plan refers to the event.")
    offers: list[ManagedOfferResponse]


class EventDeletionResponse(ApiModel):
    deleted_count: int
    cancelled_count: int
