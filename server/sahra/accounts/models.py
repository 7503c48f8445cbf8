from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, func, text, true
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base

MAX_DISPLAY_NAME_LENGTH = 60
PURGED_DISPLAY_NAME = "Deleted guest"


class ProfileRole(StrEnum):
    GUEST = "guest"
    MANAGER = "manager"


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    MFA_SIGN_IN = "mfa_sign_in"
    MFA_PIN_RESET = "mfa_pin_reset"


class Profile(Base):
    """An account. The row outlives deletion, anonymised, so that venue counts do not change."""

    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("role IN ('guest', 'manager')", name="role"),
        CheckConstraint("email = lower(btrim(email))", name="email_normalized"),
        CheckConstraint(
            "(email IS NULL) = (deleted_requested_at IS NOT NULL)", name="email_until_deletion"
        ),
        CheckConstraint(
            "(birth_date IS NULL) = (purged_at IS NOT NULL)", name="birth_date_until_purge"
        ),
        CheckConstraint("char_length(display_name) BETWEEN 1 AND 60", name="display_name_length"),
        CheckConstraint(
            "birth_date <= (created_at AT TIME ZONE 'Asia/Dubai')::date - interval '21 years'",
            name="minimum_age",
        ),
        Index(
            "ix_profiles_pending_purge",
            "deleted_requested_at",
            postgresql_where=text("deleted_requested_at IS NOT NULL AND purged_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    # The sign-in identity. Deletion sets it to NULL, which releases the address.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    birth_date: Mapped[date | None]
    # A trigger on venue_members maintains role and clears mfa_email with the last membership.
    role: Mapped[ProfileRole] = mapped_column(default=ProfileRole.GUEST, server_default="guest")
    mfa_email: Mapped[str | None]
    notify_booking_updates: Mapped[bool] = mapped_column(default=True, server_default=true())
    notify_messages: Mapped[bool] = mapped_column(default=True, server_default=true())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deleted_requested_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]


class AccountSession(Base):
    """A sign-in on one device. A token is valid only while the row that it names exists."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    mfa_verified_at: Mapped[datetime | None]
    pin_reset_verified_at: Mapped[datetime | None]


class EmailCode(Base):
    """The most recent one-time code for a sign-in address and purpose."""

    __tablename__ = "email_codes"
    __table_args__ = (
        CheckConstraint("purpose IN ('sign_in', 'mfa_sign_in', 'mfa_pin_reset')", name="purpose"),
    )

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # The session that requested a second factor; NULL for purpose sign_in.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]
