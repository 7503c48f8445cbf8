"""Offers, for one event or for a whole venue."""

import sqlalchemy as sa
from alembic import op

revision = "0006_offers"
down_revision = "0005_events"

# round() rounds a positive numeric half up.
SAVING_AMOUNT_SQL = """
    CASE kind
        WHEN 'two_for_one' THEN reference_price
        WHEN 'set_price' THEN greatest(reference_price - set_price, 0)
        ELSE round(reference_price * percent / 100, 2)
    END
"""


def upgrade() -> None:
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("venue_id", sa.Uuid(), sa.ForeignKey("venues.id"), nullable=False),
        sa.Column("event_id", sa.Uuid(), index=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False, server_default=""),
        sa.Column("reference_price", sa.Numeric(10, 2), nullable=False),
        sa.Column("set_price", sa.Numeric(10, 2)),
        sa.Column("percent", sa.Integer()),
        sa.Column(
            "saving_amount",
            sa.Numeric(10, 2),
            sa.Computed(SAVING_AMOUNT_SQL, persisted=True),
            nullable=False,
        ),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=False),
        sa.Column("max_per_guest_per_night", sa.Integer(), nullable=False, server_default="1"),
        sa.Column("active", sa.Boolean(), nullable=False, server_default=sa.true()),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.Column("series_id", sa.Uuid()),
        sa.CheckConstraint("kind IN ('two_for_one', 'set_price', 'percent_off')", name="kind"),
        sa.CheckConstraint("btrim(title) <> '' AND char_length(title) <= 60", name="title_length"),
        sa.CheckConstraint("char_length(terms) <= 500", name="terms_length"),
        sa.CheckConstraint("reference_price > 0", name="reference_price"),
        sa.CheckConstraint(
            "(set_price IS NOT NULL) = (kind = 'set_price')"
            " AND set_price >= 0 AND set_price < reference_price",
            name="set_price",
        ),
        sa.CheckConstraint(
            "(percent IS NOT NULL) = (kind = 'percent_off') AND percent BETWEEN 1 AND 90",
            name="percent",
        ),
        sa.CheckConstraint("valid_to > valid_from", name="validity"),
        sa.CheckConstraint("max_per_guest_per_night BETWEEN 1 AND 20", name="nightly_limit"),
        sa.CheckConstraint("deleted_at IS NULL OR NOT active", name="deleted_is_inactive"),
        sa.ForeignKeyConstraint(
            ["event_id", "venue_id"], ["events.id", "events.venue_id"], ondelete="CASCADE"
        ),
        sa.UniqueConstraint("id", "venue_id", name="uq_offers_id_venue_id"),
    )
    op.create_index("ix_offers_venue_id_valid_to", "offers", ["venue_id", "valid_to"])
    op.create_index(
        "ix_offers_venue_wide",
        "offers",
        ["venue_id", "valid_to"],
        postgresql_where=sa.text("event_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("offers")
