from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base
from sahra.offers.models import OfferKind

# A literal, so that prepared statements can use the partial indexes too.
IS_CONFIRMED = text("redemptions.status = 'confirmed'")


class RedemptionStatus(StrEnum):
    PENDING_SYNC = "pending_sync"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"


class RejectionReason(StrEnum):
    """Why a code was refused, in order of precedence."""

    ALREADY_USED = "already_used"
    AMBIGUOUS_CODE = "ambiguous_code"
    EXPIRED = "expired"
    WRONG_VENUE = "wrong_venue"
    OFFER_NOT_VALID = "offer_not_valid"
    LIMIT_REACHED = "limit_reached"
    NOT_RECOGNIZED = "not_recognized"


class OfferSecret(Base):
    __tablename__ = "offer_secrets"
    __table_args__ = (
        CheckConstraint("octet_length(secret) = 32", name="secret_length"),
        UniqueConstraint("offer_id", "profile_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"))
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    secret: Mapped[bytes]


class Redemption(Base):
    """One attempt to redeem a code. Rejections are stored too, so a retry gets the same result."""

    __tablename__ = "redemptions"
    __table_args__ = (
        CheckConstraint("status IN ('pending_sync', 'confirmed', 'rejected')", name="status"),
        CheckConstraint("(reason IS NOT NULL) = (status = 'rejected')", name="reason"),
        CheckConstraint(
            "saved_amount >= 0 AND (status = 'confirmed' OR saved_amount = 0)", name="saved_amount"
        ),
        CheckConstraint(
            "status <> 'confirmed' OR num_nulls(code_window, offer_title, offer_kind) = 0",
            name="confirmed_is_complete",
        ),
        Index(
            "uq_redemptions_offer_id_profile_id_code_window",
            "offer_id",
            "profile_id",
            "code_window",
            unique=True,
            postgresql_where=IS_CONFIRMED,
        ),
        Index("ix_redemptions_venue_id_code", "venue_id", "code", postgresql_where=IS_CONFIRMED),
        Index(
            "ix_redemptions_venue_id_night",
            "venue_id",
            "night",
            postgresql_include=["offer_id", "saved_amount"],
            postgresql_where=IS_CONFIRMED,
        ),
        Index("ix_redemptions_profile_id_redeemed_at", "profile_id", "redeemed_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    offer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("offers.id", ondelete="SET NULL"), index=True
    )
    profile_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    # As submitted from a QR, so it need not name an existing secret. NULL for a typed code.
    secret_id: Mapped[UUID | None]
    code: Mapped[str]
    code_window: Mapped[int | None] = mapped_column(BigInteger)
    status: Mapped[RedemptionStatus]
    reason: Mapped[RejectionReason | None]
    saved_amount: Mapped[Decimal] = mapped_column(default=Decimal(0), server_default="0")
    # The time of the scan, which precedes the insert for an offline scan.
    redeemed_at: Mapped[datetime]
    night: Mapped[date]
    # For already_used and limit_reached: the time of the redemption that caused the rejection.
    previously_redeemed_at: Mapped[datetime | None]
    # Copied from the offer, so that editing it changes no history.
    offer_title: Mapped[str | None]
    offer_kind: Mapped[OfferKind | None]
    offer_terms: Mapped[str | None]
