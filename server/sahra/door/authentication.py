from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.dependencies import DatabaseSession, Now
from sahra.door.errors import DoorSessionEndedError
from sahra.door.models import DoorDevice, DoorSession
from sahra.door.tokens import DOOR_TOKEN_PREFIX, hash_token
from sahra.venues.models import Venue, VenueStatus

door_bearer = HTTPBearer(scheme_name="DoorToken", auto_error=False)


@dataclass(frozen=True)
class DoorIdentity:
    session_id: UUID
    device_id: UUID
    venue_id: UUID


def is_door_token(token: str) -> bool:
    return token.startswith(DOOR_TOKEN_PREFIX)


async def authenticate_door_token(session: AsyncSession, token: str, now: datetime) -> DoorIdentity:
    result = await session.execute(
        select(DoorSession.id, DoorSession.device_id, DoorDevice.venue_id)
        .join(DoorDevice)
        .join(Venue, Venue.id == DoorDevice.venue_id)
        .where(
            DoorSession.token_hash == hash_token(token),
            DoorSession.expires_at > now,
            Venue.status == VenueStatus.ACTIVE,
        )
    )
    row = result.first()
    if row is None:
        raise DoorSessionEndedError("token names no unexpired door session of an active venue")
    return DoorIdentity(*row)


async def resolve_door(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(door_bearer)],
    session: DatabaseSession,
    now: Now,
) -> DoorIdentity:
    if credentials is None:
        raise DoorSessionEndedError("request has no bearer token")
    return await authenticate_door_token(session, credentials.credentials, now)


CurrentDoor = Annotated[DoorIdentity, Depends(resolve_door)]
