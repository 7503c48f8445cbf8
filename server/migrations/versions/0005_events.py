"""Events and their weekly series."""

import sqlalchemy as sa
from alembic import op

revision = "0005_events"
down_revision = "0004_venues"


def upgrade() -> None:
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("venue_id", sa.Uuid(), sa.ForeignKey("venues.id"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("performer", sa.Text()),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=False, server_default=""),
        sa.Column("status", sa.Text(), nullable=False, server_default="draft"),
        sa.Column("series_id", sa.Uuid()),
        sa.Column("series_index", sa.Integer()),
        sa.CheckConstraint("btrim(title) <> '' AND char_length(title) <= 80", name="title_length"),
        sa.CheckConstraint("kind IN ('live_music', 'dj', 'ladies_night', 'brunch')", name="kind"),
        sa.CheckConstraint("char_length(performer) <= 80", name="performer_length"),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'", name="duration"
        ),
        sa.CheckConstraint("char_length(description) <= 1000", name="description_length"),
        sa.CheckConstraint("status IN ('draft', 'published', 'cancelled')", name="status"),
        sa.CheckConstraint("(series_id IS NULL) = (series_index IS NULL)", name="series"),
        sa.UniqueConstraint("id", "venue_id", name="uq_events_id_venue_id"),
    )
    op.create_index(
        "ix_events_published_starts_at",
        "events",
        ["starts_at"],
        postgresql_where=sa.text("status = 'published'"),
    )
    op.create_index("ix_events_venue_id_starts_at", "events", ["venue_id", "starts_at", "id"])
    op.create_index(
        "ix_events_drafts",
        "events",
        ["venue_id", "starts_at", "id"],
        postgresql_where=sa.text("status = 'draft'"),
    )
    op.create_index("ix_events_series", "events", ["series_id", "series_index"], unique=True)


def downgrade() -> None:
    op.drop_table("events")
