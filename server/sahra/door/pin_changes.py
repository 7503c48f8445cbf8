from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.second_factor import consume_pin_reset_factor
from sahra.accounts.sessions import Account
from sahra.core.settings import Settings
from sahra.door.models import DoorDevice, DoorSession, PinChangeCounter
from sahra.door.pin_attempts import verify_pin
from sahra.door.pin_hashing import hash_pin
from sahra.door.pin_strength import validate_new_pin
from sahra.door.sessions import publish_door_refetch
from sahra.venues.models import Venue


async def set_door_pin(
    session: AsyncSession,
    settings: Settings,
    *,
    venue: Venue,
    account: Account,
    pin: str,
    current_pin: str | None,
    now: datetime,
) -> None:
    """Set the first PIN, or replace it given current_pin or a fresh pin_reset second factor."""
    validate_new_pin(pin)
    # Opening a door session takes a share lock on this row, so none opens with the old PIN.
    await session.refresh(venue, with_for_update={"key_share": True})

    if venue.door_pin_hash is not None and current_pin is not None:
        counter = await lock_change_counter(session, venue.id, account.profile.id)
        await verify_pin(
            session,
            settings,
            counter=counter,
            pin=current_pin,
            pin_hash=venue.door_pin_hash,
            now=now,
        )
    elif venue.door_pin_hash is not None:
        await consume_pin_reset_factor(session, session_id=account.session_id, now=now)

    venue.door_pin_hash = await hash_pin(settings, pin)
    venue.pin_updated_at = now
    await reset_door_access(session, venue.id)


async def lock_change_counter(
    session: AsyncSession, venue_id: UUID, profile_id: UUID
) -> PinChangeCounter:
    key = {"venue_id": venue_id, "profile_id": profile_id}
    await session.execute(insert(PinChangeCounter).values(key).on_conflict_do_nothing())
    return await session.get_one(PinChangeCounter, key, with_for_update=True)


async def reset_door_access(session: AsyncSession, venue_id: UUID) -> None:
    """End the venue's door sessions and clear the failures counted against the old PIN."""
    await session.execute(
        update(DoorDevice).filter_by(venue_id=venue_id).values(failure_count=0, locked_until=None)
    )
    await session.execute(delete(PinChangeCounter).filter_by(venue_id=venue_id))
    device_ids = select(DoorDevice.id).filter_by(venue_id=venue_id)
    await session.execute(delete(DoorSession).where(DoorSession.device_id.in_(device_ids)))
    await publish_door_refetch(session, venue_id)
