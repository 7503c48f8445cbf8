"""Offer secrets and redemptions."""

import sqlalchemy as sa
from alembic import op

revision = "0007_redemptions"
down_revision = "0006_offers"

IS_CONFIRMED = sa.text("status = 'confirmed'")


def upgrade() -> None:
    op.create_table(
        "offer_secrets",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "offer_id", sa.Uuid(), sa.ForeignKey("offers.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), nullable=False, index=True
        ),
        sa.Column("secret", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint("octet_length(secret) = 32", name="secret_length"),
        sa.UniqueConstraint("offer_id", "profile_id"),
    )
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("venue_id", sa.Uuid(), sa.ForeignKey("venues.id"), nullable=False),
        sa.Column(
            "offer_id", sa.Uuid(), sa.ForeignKey("offers.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("profile_id", sa.Uuid(), sa.ForeignKey("profiles.id")),
        sa.Column("secret_id", sa.Uuid()),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("code_window", sa.BigInteger()),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text()),
        sa.Column("saved_amount", sa.Numeric(10, 2), nullable=False, server_default="0"),
        sa.Column("redeemed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("night", sa.Date(), nullable=False),
        sa.Column("previously_redeemed_at", sa.DateTime(timezone=True)),
        sa.Column("offer_title", sa.Text()),
        sa.Column("offer_kind", sa.Text()),
        sa.Column("offer_terms", sa.Text()),
        sa.CheckConstraint("status IN ('pending_sync', 'confirmed', 'rejected')", name="status"),
        sa.CheckConstraint("(reason IS NOT NULL) = (status = 'rejected')", name="reason"),
        sa.CheckConstraint(
            "saved_amount >= 0 AND (status = 'confirmed' OR saved_amount = 0)", name="saved_amount"
        ),
        sa.CheckConstraint(
            "status <> 'confirmed' OR num_nulls(code_window, offer_title, offer_kind) = 0",
            name="confirmed_is_complete",
        ),
    )
    op.create_index(
        "uq_redemptions_offer_id_profile_id_code_window",
        "redemptions",
        ["offer_id", "profile_id", "code_window"],
        unique=True,
        postgresql_where=IS_CONFIRMED,
    )
    op.create_index(
        "ix_redemptions_venue_id_code",
        "redemptions",
        ["venue_id", "code"],
        postgresql_where=IS_CONFIRMED,
    )
    op.create_index(
        "ix_redemptions_venue_id_night",
        "redemptions",
        ["venue_id", "night"],
        postgresql_include=["offer_id", "saved_amount"],
        postgresql_where=IS_CONFIRMED,
    )
    op.create_index(
        "ix_redemptions_profile_id_redeemed_at", "redemptions", ["profile_id", "redeemed_at", "id"]
    )


def downgrade() -> None:
    op.drop_table("redemptions")
    op.drop_table("offer_secrets")
