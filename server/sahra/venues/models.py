from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base

MAX_PHOTO_COUNT = 8
# Bounding box of the emirate of Dubai, including Hatta.
MIN_LAT, MAX_LAT = 24.6, 25.4
MIN_LNG, MAX_LNG = 54.85, 56.25


class VenueType(StrEnum):
    RESTAURANT = "restaurant"
    BAR = "bar"
    LOUNGE = "lounge"


class VenueStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Venue(Base):
    __tablename__ = "venues"
    __table_args__ = (
        CheckConstraint("btrim(name) <> '' AND char_length(name) <= 80", name="name_length"),
        CheckConstraint("type IN ('restaurant', 'bar', 'lounge')", name="type"),
        CheckConstraint(
            "btrim(address) <> '' AND char_length(address) <= 200", name="address_length"
        ),
        CheckConstraint("char_length(district) <= 60", name="district_length"),
        CheckConstraint(
            f"lat BETWEEN {MIN_LAT} AND {MAX_LAT} AND lng BETWEEN {MIN_LNG} AND {MAX_LNG}",
            name="coordinates_in_dubai",
        ),
        CheckConstraint(f"cardinality(photos) <= {MAX_PHOTO_COUNT}", name="photo_count"),
        CheckConstraint("status IN ('pending', 'active', 'suspended')", name="status"),
    )

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    name: Mapped[str]
    type: Mapped[VenueType]
    address: Mapped[str]
    district: Mapped[str] = mapped_column(default="", server_default="")
    lat: Mapped[float]
    lng: Mapped[float]
    # URL paths in display order; the first is the cover.
    photos: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    osm_id: Mapped[str | None]
    status: Mapped[VenueStatus] = mapped_column(
        default=VenueStatus.PENDING, server_default="pending"
    )
    door_pin_hash: Mapped[str | None]
    pin_updated_at: Mapped[datetime | None]


class VenueMember(Base):
    """A manager of a venue. A trigger on this table maintains profiles.role."""

    __tablename__ = "venue_members"
    __table_args__ = (CheckConstraint("role = 'manager'", name="role"),)

    venue_id: Mapped[UUID] = mapped_column(
        ForeignKey("venues.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id"), primary_key=True, index=True
    )
    role: Mapped[str] = mapped_column(default="manager", server_default="manager")


class VenuePhoto(Base):
    """The two WebP renditions of one photo. Rows are never updated, so URLs are immutable."""

    __tablename__ = "venue_photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id", ondelete="CASCADE"), index=True)
    list_image: Mapped[bytes]
    hero_image: Mapped[bytes]
