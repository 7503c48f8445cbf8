"""When an offer was deactivated or an event cancelled, against which offline scans are judged."""

import sqlalchemy as sa
from alembic import op

revision = "0012_withdrawal_times"
down_revision = "0011_manager_notifications"


def upgrade() -> None:
    op.add_column("offers", sa.Column("deactivated_at", sa.DateTime(timezone=True)))
    op.add_column("events", sa.Column("cancelled_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("events", "cancelled_at")
    op.drop_column("offers", "deactivated_at")
