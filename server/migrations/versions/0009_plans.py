"""Create plans with their options, members and votes."""

import sqlalchemy as sa
from alembic import op

revision = "0009_plans"
down_revision = "0008_bookings"


def upgrade() -> None:
    create_plans()
    create_plan_options()
    create_plan_members()
    create_plan_votes()


def downgrade() -> None:
    op.drop_table("plan_votes")
    op.drop_table("plan_members")
    op.drop_table("plan_options")
    op.drop_table("plans")


def create_plans() -> None:
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("creator_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("share_token", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("winner_event_id", sa.Uuid(), sa.ForeignKey("events.id")),
        sa.Column("booking_id", sa.Uuid(), sa.ForeignKey("bookings.id", ondelete="SET NULL")),
        sa.Column("revision", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("share_token"),
        sa.CheckConstraint("char_length(title) BETWEEN 1 AND 60", name="title"),
        sa.CheckConstraint("char_length(share_token) = 22", name="share_token"),
        sa.CheckConstraint("status IN ('open', 'closed')", name="status"),
        sa.CheckConstraint("(status = 'closed') = (closed_at IS NOT NULL)", name="closed_at"),
        sa.CheckConstraint("winner_event_id IS NULL OR status = 'closed'", name="winner"),
        sa.CheckConstraint("booking_id IS NULL OR winner_event_id IS NOT NULL", name="booking"),
    )
    op.create_index(None, "plans", ["creator_id"])
    op.create_index(None, "plans", ["winner_event_id"])
    op.create_index(None, "plans", ["booking_id"])


def create_plan_options() -> None:
    op.create_table(
        "plan_options",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "plan_id",
            sa.Uuid(),
            sa.ForeignKey("plans.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("event_id", sa.Uuid(), sa.ForeignKey("events.id"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.UniqueConstraint("plan_id", "event_id"),
        sa.UniqueConstraint("id", "plan_id"),
    )
    op.create_index(None, "plan_options", ["event_id"])


def create_plan_members() -> None:
    op.create_table(
        "plan_members",
        sa.Column(
            "plan_id",
            sa.Uuid(),
            sa.ForeignKey("plans.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), primary_key=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "plan_members", ["profile_id", "joined_at", "plan_id"])


def create_plan_votes() -> None:
    op.create_table(
        "plan_votes",
        sa.Column("plan_id", sa.Uuid(), primary_key=True),
        sa.Column("profile_id", sa.Uuid(), primary_key=True),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["option_id", "plan_id"],
            ["plan_options.id", "plan_options.plan_id"],
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["plan_id", "profile_id"],
            ["plan_members.plan_id", "plan_members.profile_id"],
            ondelete="CASCADE",
        ),
    )
    op.create_index(None, "plan_votes", ["option_id"])
