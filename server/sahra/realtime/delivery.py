"""Turns a connection's pending publications into the frames that it may receive."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.chat import find_message
from sahra.core.pubsub import Publication
from sahra.notifications.service import find_pending_notification
from sahra.plans.queries import get_plan_counts
from sahra.realtime.access import Identity, Room, can_access_room

Frame = Mapping[str, Any]


@dataclass
class Delivery:
    frames: list[Frame] = field(default_factory=list)
    revoked_rooms: list[Room] = field(default_factory=list)


async def expand_frame(session: AsyncSession, frame: Frame) -> Frame | None:
    """Replace a published id with its content. Return None if the content no longer exists."""
    match frame["type"]:
        case "message":
            message = await find_message(session, UUID(frame["messageId"]))
            if message is None:
                return None
            return {"type": "message", "bookingId": message.booking_id, "message": message}
        case "notification":
            notification = await find_pending_notification(session, UUID(frame["notificationId"]))
            if notification is None:
                return None
            return {"type": "notification", "notification": notification}
        case "plan.counts":
            counts = await get_plan_counts(session, plan_id=UUID(frame["planId"]))
            return {"type": "plan.counts", **counts.model_dump()}
        case _:
            return frame


async def prepare_delivery(
    session: AsyncSession,
    identity: Identity,
    joined_rooms: Mapping[str, Room],
    publications: Sequence[Publication],
) -> Delivery:
    delivery = Delivery()
    addressed_names = {name for item in publications for name in item.rooms} & joined_rooms.keys()
    permitted_names = set()
    for name in addressed_names:
        if await can_access_room(session, identity, joined_rooms[name]):
            permitted_names.add(name)
        else:
            delivery.revoked_rooms.append(joined_rooms[name])

    previous_frame = None
    for publication in publications:
        # A burst of votes publishes the same frame many times; one reading of the counts is enough.
        if permitted_names.isdisjoint(publication.rooms) or publication.frame == previous_frame:
            continue
        previous_frame = publication.frame
        if frame := await expand_frame(session, publication.frame):
            delivery.frames.append(frame)
    return delivery
