from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base


def build_membership_constraint() -> ForeignKeyConstraint:
    """Delete the row when its manager is removed from the venue."""
    return ForeignKeyConstraint(
        ["venue_id", "profile_id"],
        ["venue_members.venue_id", "venue_members.profile_id"],
        ondelete="CASCADE",
    )


class PinFailureCounter:
    """Columns that count consecutive wrong PINs."""

    failure_count: Mapped[int] = mapped_column(default=0, server_default="0")
    locked_until: Mapped[datetime | None]


class DoorDevice(PinFailureCounter, Base):
    __tablename__ = "door_devices"
    __table_args__ = (
        build_membership_constraint(),
        Index("ix_door_devices_venue_id_profile_id", "venue_id", "profile_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    venue_id: Mapped[UUID]
    # The manager who paired the device.
    profile_id: Mapped[UUID]
    # The manager's session on this device at the time of pairing.
    account_session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    paired_at: Mapped[datetime]
    last_opened_at: Mapped[datetime | None]


class DoorSession(Base):
    __tablename__ = "door_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("door_devices.id", ondelete="CASCADE"), unique=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class PinChangeCounter(PinFailureCounter, Base):
    """One manager's wrong entries of the current PIN while changing it."""

    __tablename__ = "pin_change_counters"
    __table_args__ = (build_membership_constraint(),)

    venue_id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(primary_key=True)
