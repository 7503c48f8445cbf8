"""Who a socket belongs to, and which rooms it may be in. Both are read from the database."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.errors import MfaRequiredError, NotSignedInError
from sahra.accounts.sessions import authenticate_token
from sahra.bookings.access import can_access_booking
from sahra.core.context import AppContext
from sahra.core.errors import ForbiddenError
from sahra.door.authentication import authenticate_door_token, is_door_token
from sahra.door.errors import DoorSessionEndedError
from sahra.plans.access import is_plan_member
from sahra.realtime.errors import TokenRefusedError
from sahra.realtime.frames import RoomKind
from sahra.venues.access import get_managed_venue
from sahra.venues.errors import NotVenueManagerError, VenueNotActiveError


class Room(NamedTuple):
    kind: RoomKind
    id: UUID

    @property
    def name(self) -> str:
        """The room as a Publication names it."""
        return f"{self.kind}:{self.id}"


@dataclass(frozen=True)
class Identity:
    """Exactly one of the two ids is set: an account token's, or a door token's."""

    profile_id: UUID | None = None
    door_venue_id: UUID | None = None

    def require_profile_id(self) -> UUID:
        if self.profile_id is None:
            raise ForbiddenError("a door token cannot act as a profile")
        return self.profile_id


async def load_identity(session: AsyncSession, context: AppContext, token: str) -> Identity:
    now = context.clock.get_now()
    try:
        if is_door_token(token):
            door = await authenticate_door_token(session, token, now)
            return Identity(door_venue_id=door.venue_id)
        account = await authenticate_token(
            session, token=token, secret_key=context.settings.secret_key, now=now
        )
    except (DoorSessionEndedError, MfaRequiredError, NotSignedInError) as error:
        raise TokenRefusedError(error) from error
    return Identity(profile_id=account.profile.id)


async def can_access_room(session: AsyncSession, identity: Identity, room: Room) -> bool:
    profile_id = identity.profile_id
    if profile_id is None:
        return room.kind == RoomKind.DOOR and room.id == identity.door_venue_id
    match room.kind:
        case RoomKind.PROFILE:
            return room.id == profile_id
        case RoomKind.BOOKING:
            return await can_access_booking(session, booking_id=room.id, profile_id=profile_id)
        case RoomKind.PLAN:
            return await is_plan_member(session, plan_id=room.id, profile_id=profile_id)
        case RoomKind.VENUE:
            try:
                await get_managed_venue(session, venue_id=room.id, profile_id=profile_id)
            except (NotVenueManagerError, VenueNotActiveError):
                return False
            return True
        case RoomKind.DOOR:
            return False
