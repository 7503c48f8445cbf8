"""Devices, the notification outbox and the email digest schedule."""

import sqlalchemy as sa
from alembic import op

revision = "0003_notifications"
down_revision = "0002_accounts"

PENDING = "acknowledged_at IS NULL AND resolved_at IS NULL"

# The payload is a sahra.core.pubsub.Publication.
CREATE_PUBLISH_FUNCTION = """
CREATE FUNCTION publish_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('sahra_realtime', json_build_object(
        'rooms', json_build_array('profile:' || NEW.profile_id),
        'frame', json_build_object('type', 'notification', 'notificationId', NEW.id)
    )::text);
    RETURN NULL;
END
$$
"""


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("push_token", sa.Text(), primary_key=True),
        sa.Column(
            "profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False, index=True
        ),
        sa.Column(
            "session_id",
            sa.Uuid(),
            sa.ForeignKey("sessions.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("platform", sa.Text(), nullable=False),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column(
            "profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False, index=True
        ),
        sa.Column("actor_id", sa.Uuid(), index=True),
        sa.Column("booking_id", sa.Uuid(), index=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True)),
        sa.Column("resolved_at", sa.DateTime(timezone=True)),
        sa.Column("digested_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("channel IN ('booking', 'default')", name="channel"),
    )
    op.create_index(
        "ix_notifications_pending",
        "notifications",
        ["profile_id", "sequence"],
        postgresql_where=sa.text(PENDING),
    )
    op.create_index(
        "ix_notifications_awaiting_digest",
        "notifications",
        ["created_at"],
        postgresql_where=sa.text(f"{PENDING} AND digested_at IS NULL"),
    )
    op.execute(CREATE_PUBLISH_FUNCTION)
    op.execute(
        "CREATE TRIGGER publish_notification AFTER INSERT ON notifications "
        "FOR EACH ROW EXECUTE FUNCTION publish_notification()"
    )
    op.create_table(
        "digest_schedules",
        sa.Column("profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), primary_key=True),
        sa.Column("next_digest_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("digest_schedules")
    op.drop_table("notifications")
    op.execute("DROP FUNCTION publish_notification")
    op.drop_table("devices")
