"""Venues, their managers and photos, and the admin's SQL functions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004_venues"
down_revision = "0003_notifications"

SYNCHRONIZE_PROFILE_ROLE = """
CREATE FUNCTION synchronize_profile_role() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    profile_ids uuid[] := ARRAY[OLD.profile_id, NEW.profile_id];
BEGIN
    -- The lock serializes concurrent membership changes of one profile.
    PERFORM FROM profiles WHERE id = ANY (profile_ids) FOR NO KEY UPDATE;

    UPDATE profiles SET role = 'manager'
    WHERE id = NEW.profile_id AND role <> 'manager';

    UPDATE profiles SET role = 'guest', mfa_email = NULL
    WHERE id = OLD.profile_id
        AND NOT EXISTS (SELECT FROM venue_members WHERE profile_id = OLD.profile_id);
    IF FOUND THEN
        -- A later link must not inherit a second factor that was passed before this removal.
        UPDATE sessions SET mfa_verified_at = NULL, pin_reset_verified_at = NULL
        WHERE profile_id = OLD.profile_id;
    END IF;
    RETURN NULL;
END $$
"""

CREATE_VENUE = """
CREATE FUNCTION create_venue(
    name text, type text, address text, lat double precision, lng double precision,
    district text DEFAULT ''
) RETURNS uuid LANGUAGE plpgsql AS $$
DECLARE
    venue_id uuid;
BEGIN
    IF type IS NULL OR type NOT IN ('restaurant', 'bar', 'lounge') THEN
        RAISE EXCEPTION 'type=% is not restaurant, bar or lounge', type;
    END IF;
    IF (lat BETWEEN 24.6 AND 25.4 AND lng BETWEEN 54.85 AND 56.25) IS NOT TRUE THEN
        RAISE EXCEPTION 'coordinates lat=%, lng=% are outside Dubai', lat, lng
            USING HINT = 'lat is near 25.2 and comes first; lng is near 55.3.';
    END IF;
    INSERT INTO venues (name, type, address, district, lat, lng)
    VALUES (btrim(name), type, btrim(address), btrim(district), lat, lng)
    RETURNING id INTO venue_id;
    RETURN venue_id;
END $$
"""

SET_VENUE_STATUS = """
CREATE FUNCTION {function_name}(venue_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    UPDATE venues SET status = '{status}' WHERE id = venue_id;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'no venue has id=%', venue_id;
    END IF;
END $$
"""

LINK_MANAGER = """
CREATE FUNCTION link_manager(venue_id uuid, email text, mfa_email text DEFAULT NULL)
RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    manager_id uuid;
    second_address text := lower(btrim(mfa_email));
BEGIN
    IF NOT EXISTS (SELECT FROM venues WHERE id = venue_id) THEN
        RAISE EXCEPTION 'no venue has id=%', venue_id;
    END IF;
    IF second_address !~ '^[^@\\s]+@[^@\\s]+\\.[^@\\s]+$' THEN
        RAISE EXCEPTION 'mfa_email=% is not an email address', mfa_email;
    END IF;
    SELECT id INTO manager_id FROM profiles WHERE profiles.email = lower(btrim(link_manager.email));
    IF NOT FOUND THEN
        RAISE EXCEPTION 'the manager with email=% has not signed up yet', email
            USING HINT = 'Ask the manager to sign in to the app once, then repeat this statement.';
    END IF;
    INSERT INTO venue_members (venue_id, profile_id) VALUES (venue_id, manager_id)
    ON CONFLICT DO NOTHING;
    UPDATE profiles SET mfa_email = second_address
    WHERE id = manager_id AND second_address IS NOT NULL;
END $$
"""

UNLINK_MANAGER = """
CREATE FUNCTION unlink_manager(venue_id uuid, email text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM venue_members USING profiles
    WHERE venue_members.venue_id = unlink_manager.venue_id
        AND venue_members.profile_id = profiles.id
        AND profiles.email = lower(btrim(unlink_manager.email));
    IF NOT FOUND THEN
        RAISE EXCEPTION 'email=% is not a manager of venue_id=%', email, venue_id;
    END IF;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False, server_default=""),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("photos", ARRAY(sa.Text()), nullable=False, server_default="{}"),
        sa.Column("osm_id", sa.Text()),
        sa.Column("status", sa.Text(), nullable=False, server_default="pending"),
        sa.Column("door_pin_hash", sa.Text()),
        sa.Column("pin_updated_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("btrim(name) <> '' AND char_length(name) <= 80", name="name_length"),
        sa.CheckConstraint("type IN ('restaurant', 'bar', 'lounge')", name="type"),
        sa.CheckConstraint(
            "btrim(address) <> '' AND char_length(address) <= 200", name="address_length"
        ),
        sa.CheckConstraint("char_length(district) <= 60", name="district_length"),
        sa.CheckConstraint(
            "lat BETWEEN 24.6 AND 25.4 AND lng BETWEEN 54.85 AND 56.25",
            name="coordinates_in_dubai",
        ),
        sa.CheckConstraint("cardinality(photos) <= 8", name="photo_count"),
        sa.CheckConstraint("status IN ('pending', 'active', 'suspended')", name="status"),
    )
    op.create_table(
        "venue_members",
        sa.Column(
            "venue_id", sa.Uuid(), sa.ForeignKey("venues.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "profile_id", sa.Uuid(), sa.ForeignKey("profiles.id"), primary_key=True, index=True
        ),
        sa.Column("role", sa.Text(), nullable=False, server_default="manager"),
        sa.CheckConstraint("role = 'manager'", name="role"),
    )
    op.create_table(
        "venue_photos",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "venue_id",
            sa.Uuid(),
            sa.ForeignKey("venues.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("list_image", sa.LargeBinary(), nullable=False),
        sa.Column("hero_image", sa.LargeBinary(), nullable=False),
    )
    op.execute(SYNCHRONIZE_PROFILE_ROLE)
    op.execute(
        "CREATE TRIGGER synchronize_profile_role AFTER INSERT OR UPDATE OR DELETE"
        " ON venue_members FOR EACH ROW EXECUTE FUNCTION synchronize_profile_role()"
    )
    op.execute(CREATE_VENUE)
    op.execute(SET_VENUE_STATUS.format(function_name="approve_venue", status="active"))
    op.execute(SET_VENUE_STATUS.format(function_name="suspend_venue", status="suspended"))
    op.execute(LINK_MANAGER)
    op.execute(UNLINK_MANAGER)


def downgrade() -> None:
    op.drop_table("venue_photos")
    op.drop_table("venue_members")
    op.drop_table("venues")
    op.execute(
        "DROP FUNCTION synchronize_profile_role, create_venue, approve_venue, suspend_venue,"
        " link_manager, unlink_manager"
    )
