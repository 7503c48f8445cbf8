"""Entering and leaving door mode on a paired device."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.second_factor import clear_mfa_mark, clear_mfa_mark_by_token
from sahra.core.pubsub import Publication, publish
from sahra.core.settings import Settings
from sahra.door.errors import DeviceNotPairedError
from sahra.door.models import DoorDevice, DoorSession
from sahra.door.pin_attempts import verify_pin
from sahra.door.tokens import DOOR_TOKEN_PREFIX, generate_token, hash_token
from sahra.venues.errors import VenueNotActiveError
from sahra.venues.models import Venue, VenueStatus

DOOR_SESSION_LIFETIME = timedelta(days=30)


async def open_door_session(
    session: AsyncSession,
    settings: Settings,
    *,
    device_token: str,
    pin: str,
    account_token: str,
    now: datetime,
) -> str:
    """Return a new door token, which replaces the device's previous one.

    account_token names the session that is signed in on the device now; it may be empty.
    """
    device, venue = await lock_device(session, device_token)
    if venue.status != VenueStatus.ACTIVE:
        raise VenueNotActiveError(f"venue_id={venue.id} has status={venue.status}")
    await verify_pin(
        session, settings, counter=device, pin=pin, pin_hash=venue.door_pin_hash, now=now
    )

    # Staff know the PIN, so leaving door mode must not hand them the manager's access.
    await clear_mfa_mark_by_token(session, token=account_token, secret_key=settings.secret_key)
    if device.account_session_id is not None:
        await clear_mfa_mark(session, session_id=device.account_session_id)

    await session.execute(delete(DoorSession).filter_by(device_id=device.id))
    token = generate_token(DOOR_TOKEN_PREFIX)
    session.add(
        DoorSession(
            device_id=device.id,
            token_hash=hash_token(token),
            expires_at=now + DOOR_SESSION_LIFETIME,
        )
    )
    device.last_opened_at = now
    return token


async def close_door_session(
    session: AsyncSession, settings: Settings, *, device_token: str, pin: str, now: datetime
) -> None:
    """Check the PIN and end the device's session, if it still has one."""
    device, venue = await lock_device(session, device_token)
    await verify_pin(
        session, settings, counter=device, pin=pin, pin_hash=venue.door_pin_hash, now=now
    )
    await session.execute(delete(DoorSession).filter_by(device_id=device.id))


async def lock_device(session: AsyncSession, device_token: str) -> tuple[DoorDevice, Venue]:
    """Lock the venue (shared), then the device: the order in which a PIN change locks them."""
    is_device = DoorDevice.token_hash == hash_token(device_token)
    venue = await session.scalar(
        select(Venue)
        .join(DoorDevice, DoorDevice.venue_id == Venue.id)
        .where(is_device)
        .with_for_update(read=True, of=Venue)
    )
    device = await session.scalar(select(DoorDevice).where(is_device).with_for_update())
    if venue is None or device is None:
        raise DeviceNotPairedError("device_token names no paired device")
    return device, venue


async def publish_door_refetch(session: AsyncSession, venue_id: UUID) -> None:
    """Make open door sockets revalidate their tokens, so that an ended session locks at once."""
    await publish(session, Publication(rooms=[f"door:{venue_id}"], frame={"type": "refetch"}))
