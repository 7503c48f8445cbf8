"""Executes a client's frame, through the same services as HTTP."""

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.chat import send_message
from sahra.core.context import AppContext
from sahra.core.errors import ForbiddenError
from sahra.plans.voting import cast_vote
from sahra.realtime.access import Identity, Room, can_access_room, load_identity
from sahra.realtime.connection import Connection
from sahra.realtime.delivery import Frame
from sahra.realtime.errors import AlreadyAuthenticatedError, AuthRequiredError, TooManyRoomsError
from sahra.realtime.frames import (
    AuthFrame,
    ClientFrame,
    MessageFrame,
    PingFrame,
    RoomFrame,
    RoomKind,
    VoteFrame,
    get_frame_reference,
)
from sahra.realtime.hub import Hub

MAX_ROOM_COUNT = 100


async def authenticate_connection(
    context: AppContext, hub: Hub, connection: Connection, frame: ClientFrame
) -> Frame:
    if not isinstance(frame, AuthFrame):
        raise AuthRequiredError(f"frame of type={frame.type} precedes the auth frame")
    async with context.session_factory() as session:
        identity = await load_identity(session, context, frame.token)
    connection.token = frame.token
    if identity.profile_id:
        hub.join_room(connection, Room(RoomKind.PROFILE, identity.profile_id))
    return {"type": "ready"}


async def change_room(
    session: AsyncSession, hub: Hub, connection: Connection, identity: Identity, frame: RoomFrame
) -> Frame:
    room = Room(frame.room, frame.id)
    if frame.type == "leave":
        hub.leave_room(connection, room)
        return {"type": "left", "room": room.kind, "id": room.id}
    if len(connection.rooms) >= MAX_ROOM_COUNT:
        raise TooManyRoomsError(f"connection is in {MAX_ROOM_COUNT} rooms")
    if not await can_access_room(session, identity, room):
        raise ForbiddenError(f"{identity} may not join room={room.name}")
    hub.join_room(connection, room)
    return {"type": "joined", "room": room.kind, "id": room.id}


async def execute_frame(
    context: AppContext, hub: Hub, connection: Connection, frame: ClientFrame
) -> Frame:
    """Run `frame` in a transaction of its own, and return the answer after the commit."""
    if connection.token is None:
        return await authenticate_connection(context, hub, connection, frame)

    async with context.session_factory.begin() as session:
        identity = await load_identity(session, context, connection.token)
        match frame:
            case AuthFrame():
                raise AlreadyAuthenticatedError("connection sent a second auth frame")
            case PingFrame():
                return {"type": "pong"}
            case RoomFrame():
                return await change_room(session, hub, connection, identity, frame)
            case MessageFrame():
                await send_message(
                    session,
                    booking_id=frame.booking_id,
                    profile_id=identity.require_profile_id(),
                    message=frame,
                    now=context.clock.get_now(),
                )
            case VoteFrame():
                await cast_vote(
                    session,
                    token=frame.token,
                    profile_id=identity.require_profile_id(),
                    option_id=frame.option_id,
                    now=context.clock.get_now(),
                )
    return {"type": "ack", **get_frame_reference(frame)}
