from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base

MAX_EVENT_DURATION = timedelta(hours=24)
# How far ahead guests can browse, plan and book.
MAX_ADVANCE = timedelta(days=30)


class EventKind(StrEnum):
    LIVE_MUSIC = "live_music"
    DJ = "dj"
    LADIES_NIGHT = "ladies_night"
    BRUNCH = "brunch"


class EventStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("btrim(title) <> '' AND char_length(title) <= 80", name="title_length"),
        CheckConstraint("kind IN ('live_music', 'dj', 'ladies_night', 'brunch')", name="kind"),
        CheckConstraint("char_length(performer) <= 80", name="performer_length"),
        CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'", name="duration"
        ),
        CheckConstraint("char_length(description) <= 1000", name="description_length"),
        CheckConstraint("status IN ('draft', 'published', 'cancelled')", name="status"),
        CheckConstraint("(series_id IS NULL) = (series_index IS NULL)", name="series"),
        UniqueConstraint("id", "venue_id", name="uq_events_id_venue_id"),
        Index(
            "ix_events_published_starts_at",
            "starts_at",
            postgresql_where=text("status = 'published'"),
        ),
        Index("ix_events_venue_id_starts_at", "venue_id", "starts_at", "id"),
        Index(
            "ix_events_drafts",
            "venue_id",
            "starts_at",
            "id",
            postgresql_where=text("status = 'draft'"),
        ),
        Index("ix_events_series", "series_id", "series_index", unique=True),
    )

    id: Mapped[UUID] = mapped_column(
        primary_key=True, default=uuid4, server_default=func.gen_random_uuid()
    )
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    title: Mapped[str]
    kind: Mapped[EventKind]
    performer: Mapped[str | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    description: Mapped[str] = mapped_column(default="", server_default="")
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT, server_default="draft")
    cancelled_at: Mapped[datetime | None]
    # Events created by "Repeat weekly" share series_id; series_index counts weeks from 0.
    series_id: Mapped[UUID | None]
    series_index: Mapped[int | None]
