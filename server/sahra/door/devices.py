from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.accounts.sessions import Account
from sahra.door.errors import DeviceLimitError
from sahra.door.models import DoorDevice
from sahra.door.schemas import DoorDeviceResponse, PairingResponse
from sahra.door.sessions import publish_door_refetch
from sahra.door.tokens import DEVICE_TOKEN_PREFIX, generate_token, hash_token

MAX_DEVICE_COUNT = 50


async def pair_device(
    session: AsyncSession, *, venue_id: UUID, account: Account, name: str, now: datetime
) -> PairingResponse:
    device_count = await session.scalar(select(func.count()).where(DoorDevice.venue_id == venue_id))
    if device_count is not None and device_count >= MAX_DEVICE_COUNT:
        raise DeviceLimitError(f"venue_id={venue_id} has device_count={device_count}")

    device_token = generate_token(DEVICE_TOKEN_PREFIX)
    device = DoorDevice(
        venue_id=venue_id,
        profile_id=account.profile.id,
        account_session_id=account.session_id,
        name=name,
        token_hash=hash_token(device_token),
        paired_at=now,
    )
    session.add(device)
    await session.flush()
    return PairingResponse(id=device.id, device_token=device_token)


async def list_devices(session: AsyncSession, venue_id: UUID) -> list[DoorDeviceResponse]:
    rows = await session.execute(
        select(
            DoorDevice.id,
            DoorDevice.name,
            DoorDevice.paired_at,
            DoorDevice.last_opened_at,
            Profile.display_name.label("paired_by"),
        )
        .join(Profile, Profile.id == DoorDevice.profile_id)
        .where(DoorDevice.venue_id == venue_id)
        .order_by(DoorDevice.paired_at, DoorDevice.id)
    )
    return [DoorDeviceResponse.model_validate(row) for row in rows]


async def unpair_device(session: AsyncSession, *, venue_id: UUID, device_id: UUID) -> None:
    await session.execute(delete(DoorDevice).filter_by(id=device_id, venue_id=venue_id))
    await publish_door_refetch(session, venue_id)
