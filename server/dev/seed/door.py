"""Copper Heron's door PIN."""

from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.listings import COPPER_HERON_ID
from dev.settings import create_development_settings
from sahra.door.pin_hashing import hash_pin
from sahra.venues.models import Venue

DOOR_PIN = "482917"


async def seed_door(session: AsyncSession, now: datetime) -> None:
    """Set the PIN unless the venue has one."""
    # Hashing reads only the secret key, which is the same for every development database.
    settings = create_development_settings("postgresql:///unused", "http://localhost")
    await session.execute(
        update(Venue)
        .where(Venue.id == COPPER_HERON_ID, Venue.door_pin_hash.is_(None))
        .values(
            door_pin_hash=await hash_pin(settings, DOOR_PIN),
            pin_updated_at=now - timedelta(days=12),
        )
    )
