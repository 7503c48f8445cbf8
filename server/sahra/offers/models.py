from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    FetchedValue,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    func,
    text,
    true,
)
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base


class OfferKind(StrEnum):
    TWO_FOR_ONE = "two_for_one"
    SET_PRICE = "set_price"
    PERCENT_OFF = "percent_off"


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("kind IN ('two_for_one', 'set_price', 'percent_off')", name="kind"),
        CheckConstraint("btrim(title) <> '' AND char_length(title) <= 60", name="title_length"),
        CheckConstraint("char_length(terms) <= 500", name="terms_length"),
        CheckConstraint("reference_price > 0", name="reference_price"),
        CheckConstraint(
            "(set_price IS NOT NULL) = (kind = 'set_price')"
            " AND set_price >= 0 AND set_price < reference_price",
            name="set_price",
        ),
        CheckConstraint(
            "(percent IS NOT NULL) = (kind = 'percent_off') AND percent BETWEEN 1 AND 90",
            name="percent",
        ),
        CheckConstraint("valid_to > valid_from", name="validity"),
        CheckConstraint("max_per_guest_per_night BETWEEN 1 AND 20", name="nightly_limit"),
        CheckConstraint("deleted_at IS NULL OR NOT active", name="deleted_is_inactive"),
        ForeignKeyConstraint(
            ["event_id", "venue_id"], ["events.id", "events.venue_id"], ondelete="CASCADE"
        ),
        UniqueConstraint("id", "venue_id", name="uq_offers_id_venue_id"),
        Index("ix_offers_venue_id_valid_to", "venue_id", "valid_to"),
        Index(
            "ix_offers_venue_wide",
            "venue_id",
            "valid_to",
            postgresql_where=text("event_id IS NULL"),
        ),
    )
    # Reads saving_amount back with RETURNING after an INSERT or UPDATE.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    event_id: Mapped[UUID | None] = mapped_column(index=True)
    kind: Mapped[OfferKind]
    title: Mapped[str]
    terms: Mapped[str] = mapped_column(default="", server_default="")
    reference_price: Mapped[Decimal]
    set_price: Mapped[Decimal | None]
    percent: Mapped[int | None]
    # A generated column; migration 0006_offers holds the formula.
    saving_amount: Mapped[Decimal] = mapped_column(
        server_default=FetchedValue(), server_onupdate=FetchedValue()
    )
    valid_from: Mapped[datetime]
    valid_to: Mapped[datetime]
    max_per_guest_per_night: Mapped[int] = mapped_column(default=1, server_default="1")
    active: Mapped[bool] = mapped_column(default=True, server_default=true())
    # When active last became false. An offline scan from before then is still honored.
    deactivated_at: Mapped[datetime | None]
    # A deleted offer keeps its row and secrets, so the door can still name it in a refusal.
    deleted_at: Mapped[datetime | None]
    # Shared by the copies of one offer across the events of a weekly series.
    series_id: Mapped[UUID | None]

    def set_active(self, active: bool, now: datetime) -> None:
        if self.active and not active:
            self.deactivated_at = now
        self.active = active

    def mark_deleted(self, now: datetime) -> None:
        self.deleted_at = now
        self.set_active(False, now)
