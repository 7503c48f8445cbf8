"""Profiles, sessions and one-time email codes."""

import sqlalchemy as sa
from alembic import op

revision = "0002_accounts"
down_revision = "0001_core"


def upgrade() -> None:
    create_profiles()
    create_birth_date_trigger()
    create_sessions()
    create_email_codes()


def downgrade() -> None:
    op.drop_table("email_codes")
    op.drop_table("sessions")
    op.drop_table("profiles")
    op.execute("DROP FUNCTION reject_birth_date_change")


def create_profiles() -> None:
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("email", sa.Text(), unique=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date()),
        sa.Column("role", sa.Text(), nullable=False, server_default="guest"),
        sa.Column("mfa_email", sa.Text()),
        sa.Column("notify_booking_updates", sa.Boolean(), nullable=False, server_default=sa.true()),
        sa.Column("notify_messages", sa.Boolean(), nullable=False, server_default=sa.true()),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Column("deleted_requested_at", sa.DateTime(timezone=True)),
        sa.Column("purged_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("role IN ('guest', 'manager')", name="role"),
        sa.CheckConstraint("email = lower(btrim(email))", name="email_normalized"),
        sa.CheckConstraint(
            "(email IS NULL) = (deleted_requested_at IS NOT NULL)", name="email_until_deletion"
        ),
        sa.CheckConstraint(
            "(birth_date IS NULL) = (purged_at IS NOT NULL)", name="birth_date_until_purge"
        ),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 1 AND 60", name="display_name_length"
        ),
        sa.CheckConstraint(
            "birth_date <= (created_at AT TIME ZONE 'Asia/Dubai')::date - interval '21 years'",
            name="minimum_age",
        ),
    )
    op.create_index(
        "ix_profiles_pending_purge",
        "profiles",
        ["deleted_requested_at"],
        postgresql_where=sa.text("deleted_requested_at IS NOT NULL AND purged_at IS NULL"),
    )


def create_birth_date_trigger() -> None:
    op.execute("""
        CREATE FUNCTION reject_birth_date_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE check_violation
                USING MESSAGE = format('birth_date of profile %s is immutable', OLD.id);
        END $$
    """)
    # The purge sets birth_date to NULL, for which the WHEN condition is not true.
    op.execute("""
        CREATE TRIGGER profiles_birth_date_immutable BEFORE UPDATE OF birth_date ON profiles
        FOR EACH ROW WHEN (NEW.birth_date <> OLD.birth_date)
        EXECUTE FUNCTION reject_birth_date_change()
    """)


def create_sessions() -> None:
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False, index=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("mfa_verified_at", sa.DateTime(timezone=True)),
        sa.Column("pin_reset_verified_at", sa.DateTime(timezone=True)),
    )


def create_email_codes() -> None:
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), primary_key=True),
        sa.Column("purpose", sa.Text(), primary_key=True),
        sa.Column(
            "session_id", sa.Uuid(), sa.ForeignKey("sessions.id", ondelete="CASCADE"), index=True
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("used_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint(
            "purpose IN ('sign_in', 'mfa_sign_in', 'mfa_pin_reset')", name="purpose"
        ),
    )
