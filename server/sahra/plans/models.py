from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from sahra.core.database import Base

MAX_TITLE_LENGTH = 60
MAX_OPTION_COUNT = 10
MAX_MEMBER_COUNT = 50
SHARE_TOKEN_LENGTH = 22


class PlanStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (
        CheckConstraint(f"char_length(title) BETWEEN 1 AND {MAX_TITLE_LENGTH}", name="title"),
        CheckConstraint(f"char_length(share_token) = {SHARE_TOKEN_LENGTH}", name="share_token"),
        CheckConstraint("status IN ('open', 'closed')", name="status"),
        CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", name="closed_at"),
        CheckConstraint("winner_event_id IS NULL OR status = 'closed'", name="winner"),
        CheckConstraint("booking_id IS NULL OR winner_event_id IS NOT NULL", name="booking"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), index=True)
    title: Mapped[str]
    share_token: Mapped[str] = mapped_column(unique=True)
    status: Mapped[PlanStatus]
    winner_event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"), index=True)
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bookings.id", ondelete="SET NULL"), index=True
    )
    # Incremented under the row lock by each change of the counts; clients drop older counts.
    revision: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


class PlanOption(Base):
    __tablename__ = "plan_options"
    __table_args__ = (
        UniqueConstraint("plan_id", "event_id"),
        UniqueConstraint("id", "plan_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    # The display order within the plan. Removing an option leaves a gap.
    position: Mapped[int]


class PlanMember(Base):
    __tablename__ = "plan_members"
    __table_args__ = (Index(None, "profile_id", "joined_at", "plan_id"),)

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    profile_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id"), primary_key=True)
    joined_at: Mapped[datetime]


class PlanVote(Base):
    """A member's one vote. It is deleted with its option or with the membership."""

    __tablename__ = "plan_votes"
    __table_args__ = (
        ForeignKeyConstraint(
            ["option_id", "plan_id"],
            ["plan_options.id", "plan_options.plan_id"],
            ondelete="CASCADE",
        ),
        ForeignKeyConstraint(
            ["plan_id", "profile_id"],
            ["plan_members.plan_id", "plan_members.profile_id"],
            ondelete="CASCADE",
        ),
    )

    plan_id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[UUID] = mapped_column(primary_key=True)
    option_id: Mapped[UUID] = mapped_column(index=True)
