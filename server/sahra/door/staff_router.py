"""Every route that a door token opens."""

from uuid import UUID

from fastapi import APIRouter

from sahra.bookings.arrivals import list_door_bookings, mark_booking_arrived
from sahra.bookings.schemas import DoorBooking
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.dubai_time import get_night
from sahra.door.authentication import CurrentDoor
from sahra.door.schemas import ArrivalRequest, DoorBookingsResponse
from sahra.redemptions.schemas import (
    RedemptionAttempt,
    RedemptionResult,
    RedemptionSyncRequest,
    RedemptionSyncResponse,
)
from sahra.redemptions.service import redeem_code, sync_redemptions

router = APIRouter()


@router.get("/door/bookings")
async def read_door_bookings(
    door: CurrentDoor, session: DatabaseSession, now: Now
) -> DoorBookingsResponse:
    items = await list_door_bookings(session, venue_id=door.venue_id, now=now)
    return DoorBookingsResponse(night=get_night(now), items=items, next_cursor=None)


@router.post("/door/bookings/{booking_id}/arrival")
async def create_arrival(
    booking_id: UUID,
    door: CurrentDoor,
    session: DatabaseSession,
    now: Now,
    body: ArrivalRequest | None = None,
) -> DoorBooking:
    return await mark_booking_arrived(
        session,
        booking_id=booking_id,
        venue_id=door.venue_id,
        arrived_at=body.arrived_at if body else None,
        now=now,
    )


@router.post("/redemptions")
async def create_redemption(
    attempt: RedemptionAttempt, door: CurrentDoor, session: DatabaseSession, now: Now
) -> RedemptionResult:
    return await redeem_code(
        session, attempt, venue_id=door.venue_id, device_id=door.device_id, scanned_at=now, now=now
    )


@router.post("/redemptions/sync")
async def create_queued_redemptions(
    body: RedemptionSyncRequest, door: CurrentDoor, session: DatabaseSession, now: Now
) -> RedemptionSyncResponse:
    results = await sync_redemptions(
        session, body.items, venue_id=door.venue_id, device_id=door.device_id, now=now
    )
    return RedemptionSyncResponse(items=results)
