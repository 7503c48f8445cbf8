from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base
from sahra.notifications.schemas import NotificationChannel, NotificationKind


class Device(Base):
    """An installation of the app. Signing out deletes its session, and with it this row."""

    __tablename__ = "devices"

    push_token: Mapped[str] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str]


class Notification(Base):
    """An outbox row. A trigger publishes each insert to the profile's sockets."""

    __tablename__ = "notifications"
    __table_args__ = (CheckConstraint("channel IN ('booking', 'default')", name="channel"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    actor_id: Mapped[UUID | None] = mapped_column(index=True)
    booking_id: Mapped[UUID | None] = mapped_column(index=True)
    kind: Mapped[NotificationKind]
    channel: Mapped[NotificationChannel]
    title: Mapped[str]
    body: Mapped[str]
    url: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
    # When a phone showed it.
    acknowledged_at: Mapped[datetime | None]
    # When it became obsolete: the request was answered, or the message was read.
    resolved_at: Mapped[datetime | None]
    # When the digest job emailed it, or found that it must not be emailed.
    digested_at: Mapped[datetime | None]


IS_PENDING = and_(Notification.acknowledged_at.is_(None), Notification.resolved_at.is_(None))
IS_AWAITING_DIGEST = and_(IS_PENDING, Notification.digested_at.is_(None))

Index(
    "ix_notifications_pending",
    Notification.profile_id,
    Notification.sequence,
    postgresql_where=IS_PENDING,
)
Index(
    "ix_notifications_awaiting_digest", Notification.created_at, postgresql_where=IS_AWAITING_DIGEST
)


class DigestSchedule(Base):
    """The earliest time of a profile's next digest. Advancing it claims that digest."""

    __tablename__ = "digest_schedules"

    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
    next_digest_at: Mapped[datetime]
