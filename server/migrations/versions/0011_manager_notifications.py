"""Removing a manager deletes their notifications about the venue's guests."""

from alembic import op

revision = "0011_manager_notifications"
down_revision = "0010_door"

# A trigger, because the admin removes managers in the SQL console.
CREATE_FUNCTION = """
CREATE FUNCTION delete_manager_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM notifications USING bookings
    WHERE notifications.profile_id = OLD.profile_id
        AND bookings.id = notifications.booking_id
        AND bookings.venue_id = OLD.venue_id
        AND bookings.profile_id <> OLD.profile_id;
    RETURN NULL;
END
$$
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    op.execute(
        "CREATE TRIGGER delete_manager_notifications AFTER DELETE ON venue_members "
        "FOR EACH ROW EXECUTE FUNCTION delete_manager_notifications()"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION delete_manager_notifications CASCADE")
