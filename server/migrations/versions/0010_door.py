"""Paired door devices, door sessions and wrong-PIN counters."""

import sqlalchemy as sa
from alembic import op

revision = "0010_door"
down_revision = "0009_plans"


def build_membership_constraint() -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["venue_id", "profile_id"],
        ["venue_members.venue_id", "venue_members.profile_id"],
        ondelete="CASCADE",
    )


def upgrade() -> None:
    op.create_table(
        "door_devices",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column(
            "account_session_id",
            sa.Uuid(),
            sa.ForeignKey("sessions.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_opened_at", sa.DateTime(timezone=True)),
        sa.Column("failure_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("locked_until", sa.DateTime(timezone=True)),
        build_membership_constraint(),
    )
    op.create_index(
        "ix_door_devices_venue_id_profile_id", "door_devices", ["venue_id", "profile_id"]
    )
    op.create_table(
        "door_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "device_id",
            sa.Uuid(),
            sa.ForeignKey("door_devices.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False, unique=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "pin_change_counters",
        sa.Column("venue_id", sa.Uuid(), primary_key=True),
        sa.Column("profile_id", sa.Uuid(), primary_key=True),
        sa.Column("failure_count", sa.Integer(), nullable=False, server_default="0"),
        sa.Column("locked_until", sa.DateTime(timezone=True)),
        build_membership_constraint(),
    )


def downgrade() -> None:
    op.drop_table("pin_change_counters")
    op.drop_table("door_sessions")
    op.drop_table("door_devices")
