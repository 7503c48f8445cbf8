"""Create bookings, their chat messages and chat reports."""

import sqlalchemy as sa
from alembic import op

revision = "0008_bookings"
down_revision = "0007_redemptions"


def upgrade() -> None:
    create_bookings()
    create_messages()
    create_chat_reports()


def downgrade() -> None:
    op.drop_table("chat_reports")
    op.drop_table("messages")
    op.drop_table("bookings")


def create_bookings() -> None:
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("venue_id", sa.Uuid(), sa.ForeignKey("venues.id"), nullable=False),
        sa.Column("event_id", sa.Uuid()),
        sa.Column("profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column(
            "starts_at",
            sa.DateTime(timezone=True),
            sa.Computed("""("date" + "time") AT TIME ZONE 'Asia/Dubai'""", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "night",
            sa.Date(),
            sa.Computed("""("date" + "time" - interval '6 hours')::date""", persisted=True),
            nullable=False,
        ),
        sa.Column("party_size", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False, server_default=""),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("decline_reason", sa.Text()),
        sa.Column("event_starts_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("arrived_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(["event_id", "venue_id"], ["events.id", "events.venue_id"]),
        sa.CheckConstraint(
            "status IN ('requested', 'confirmed', 'declined', 'cancelled', 'arrived', 'no_show')",
            name="status",
        ),
        sa.CheckConstraint("party_size BETWEEN 1 AND 20", name="party_size"),
        sa.CheckConstraint("char_length(note) <= 300", name="note"),
        sa.CheckConstraint(
            "decline_reason IS NULL OR "
            "(status = 'declined' AND char_length(decline_reason) <= 300)",
            name="decline_reason",
        ),
        sa.CheckConstraint("(status = 'arrived') = (arrived_at IS NOT NULL)", name="arrived_at"),
    )
    op.create_index(None, "bookings", ["profile_id", "starts_at", "id"])
    op.create_index(None, "bookings", ["venue_id", "starts_at", "id"])
    op.create_index(
        None,
        "bookings",
        ["venue_id", "night"],
        postgresql_include=["status", "party_size", "event_id"],
    )
    op.create_index(None, "bookings", ["event_id"])
    op.create_index(
        "ix_bookings_requested",
        "bookings",
        ["venue_id", "starts_at", "id"],
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(
        "ix_bookings_confirmed",
        "bookings",
        ["starts_at"],
        postgresql_where=sa.text("status = 'confirmed'"),
    )


def create_messages() -> None:
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column(
            "booking_id",
            sa.Uuid(),
            sa.ForeignKey("bookings.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("sender_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("side", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("side IN ('guest', 'venue')", name="side"),
        sa.CheckConstraint("char_length(body) BETWEEN 1 AND 1000", name="body"),
    )
    op.create_index(None, "messages", ["booking_id", "sequence"])
    op.create_index(None, "messages", ["sender_id"])
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["booking_id", "side"],
        postgresql_where=sa.text("read_at IS NULL"),
    )


def create_chat_reports() -> None:
    op.create_table(
        "chat_reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "booking_id",
            sa.Uuid(),
            sa.ForeignKey("bookings.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("reporter_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("booking_id", "reporter_id"),
        sa.CheckConstraint("char_length(reason) <= 300", name="reason"),
    )
    op.create_index(None, "chat_reports", ["reporter_id"])
