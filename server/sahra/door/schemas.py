from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sahra.bookings.schemas import DoorBooking
from sahra.core.schemas import ApiModel, Instant, Page, Text
from sahra.core.typed_codes import normalize_typed_code

Pin = Annotated[Text, Field(min_length=1, max_length=32), AfterValidator(normalize_typed_code)]


class DoorPinUpdate(ApiModel):
    pin: Pin
    current_pin: Pin | None = None


class DoorPinResponse(ApiModel):
    pin_updated_at: datetime


class PairingRequest(ApiModel):
    name: Annotated[Text, Field(min_length=1, max_length=60)]


class PairingResponse(ApiModel):
    id: UUID
    device_token: str


class DoorDeviceResponse(ApiModel):
    id: UUID
    name: str
    paired_by: str
    paired_at: datetime
    last_opened_at: datetime | None


class DoorCredentials(ApiModel):
    device_token: Annotated[Text, Field(max_length=100)]
    pin: Pin


class DoorSessionResponse(ApiModel):
    token: str


class DoorBookingsResponse(Page[DoorBooking]):
    night: date


class ArrivalRequest(ApiModel):
    arrived_at: Instant | None = None
