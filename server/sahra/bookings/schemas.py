import datetime as dt
import re
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema

from sahra.bookings.models import (
    MAX_MESSAGE_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PARTY_SIZE,
    MAX_REASON_LENGTH,
    BookingSide,
    BookingStatus,
)
from sahra.core.schemas import ApiModel, CalendarDate, Money, Text, normalize_digits
from sahra.events.models import EventKind

TIME_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"
MAX_BIGINT = 2**63 - 1


def parse_clock_time(value: object) -> dt.time:
    if isinstance(value, dt.time):
        return value
    if isinstance(value, str) and re.fullmatch(TIME_PATTERN, text := normalize_digits(value)):
        return dt.time.fromisoformat(text)
    raise ValueError("Enter a 24-hour time, like 22:30.")


ClockTime = Annotated[
    dt.time,
    BeforeValidator(parse_clock_time),
    PlainSerializer(lambda time: time.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_PATTERN}),
]
Reason = Annotated[Text, Field(max_length=MAX_REASON_LENGTH)]


class BookingPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class VenueBookingView(StrEnum):
    REQUESTS = "requests"
    CONFIRMED = "confirmed"
    PAST = "past"


class BookingNotice(StrEnum):
    VENUE_SUSPENDED = "venue_suspended"
    EVENT_CANCELLED = "event_cancelled"
    EVENT_MOVED = "event_moved"


class BookingCreate(ApiModel):
    id: UUID
    venue_id: UUID
    event_id: UUID | None = None
    date: CalendarDate
    time: ClockTime
    party_size: Annotated[int, Field(ge=1, le=MAX_PARTY_SIZE, strict=True)]
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] | None = None


class BookingUpdate(ApiModel):
    status: BookingStatus
    decline_reason: Reason | None = None


class BookedVenue(ApiModel):
    id: UUID
    name: str
    address: str
    district: str
    photo_url: str | None


class BookedEvent(ApiModel):
    id: UUID
    title: str
    kind: EventKind
    starts_at: dt.datetime
    ends_at: dt.datetime


class BookingResponse(ApiModel):
    id: UUID
    venue_id: UUID
    event_id: UUID | None
    date: dt.date
    time: ClockTime
    starts_at: dt.datetime
    night: dt.date
    party_size: int
    note: str
    status: BookingStatus
    decline_reason: str | None
    created_at: dt.datetime
    updated_at: dt.datetime
    confirmed_at: dt.datetime | None
    arrived_at: dt.datetime | None
    guest_name: str
    venue: BookedVenue
    event: BookedEvent | None
    notice: BookingNotice | None
    unread_count: int = 0
    saved_amount: Money | None = Field(
        None, description="Guest side: the total saved at this venue on this night."
    )
    nearby_guest_count: int | None = Field(
        None, description="Venue side, for a request: guests confirmed within an hour of its time."
    )


class DoorBooking(ApiModel):
    id: UUID
    guest_name: str
    date: dt.date
    time: ClockTime
    starts_at: dt.datetime
    party_size: int
    status: BookingStatus
    arrived_at: dt.datetime | None


class RequestCount(ApiModel):
    venue_id: UUID
    request_count: int


class MessageCreate(ApiModel):
    id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    side: BookingSide | None = None


class MessageResponse(ApiModel):
    id: UUID
    booking_id: UUID
    sequence: int
    side: BookingSide
    body: str
    sent_at: dt.datetime
    read_at: dt.datetime | None


class ReadMark(ApiModel):
    sequence: Annotated[int, Field(ge=1, le=MAX_BIGINT, description="The newest message shown.")]
    side: BookingSide | None = None


class ChatReportCreate(ApiModel):
    reason: Reason = ""
