from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sahra.core.schemas import ApiModel, Text
from sahra.venues.models import (
    MAX_LAT,
    MAX_LNG,
    MAX_PHOTO_COUNT,
    MIN_LAT,
    MIN_LNG,
    VenueStatus,
    VenueType,
)


def create_coordinate_validator(minimum: float, maximum: float) -> AfterValidator:
    def validate_coordinate(degrees: float) -> float:
        if not minimum <= degrees <= maximum:
            raise ValueError("Move the pin to a spot in Dubai.")
        return degrees

    return AfterValidator(validate_coordinate)


class PhotoSize(StrEnum):
    LIST = "list"
    HERO = "hero"


class VenueUpdate(ApiModel):
    """An omitted or null field stays unchanged."""

    name: Annotated[Text, Field(min_length=1, max_length=80)] | None = None
    type: VenueType | None = None
    address: Annotated[Text, Field(min_length=1, max_length=200)] | None = None
    district: Annotated[Text, Field(max_length=60)] | None = None
    lat: Annotated[float, create_coordinate_validator(MIN_LAT, MAX_LAT)] | None = None
    lng: Annotated[float, create_coordinate_validator(MIN_LNG, MAX_LNG)] | None = None


class PhotoOrder(ApiModel):
    photos: Annotated[list[Text], Field(max_length=MAX_PHOTO_COUNT)]


class PhotoResponse(ApiModel):
    url: str


class PublicVenue(ApiModel):
    id: UUID
    name: str
    type: VenueType
    address: str
    district: str
    lat: float
    lng: float
    photos: list[str]


class ManagedVenueResponse(PublicVenue):
    status: VenueStatus
    pin_updated_at: datetime | None
