from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.bookings.access import lock_booking_record
from sahra.bookings.errors import ArrivalTooEarlyError, ArrivalTooLateError
from sahra.bookings.models import Booking, BookingStatus
from sahra.bookings.schemas import DoorBooking
from sahra.bookings.status_changes import apply_transition
from sahra.bookings.transitions import (
    NO_SHOW_DELAY,
    Actor,
    check_transition,
    is_repeated_transition,
)
from sahra.core.dubai_time import get_night

DOOR_STATUSES = (BookingStatus.CONFIRMED, BookingStatus.ARRIVED, BookingStatus.NO_SHOW)

SELECT_DOOR_BOOKINGS = select(
    Booking.id,
    Profile.display_name.label("guest_name"),
    Booking.date,
    Booking.time,
    Booking.starts_at,
    Booking.party_size,
    Booking.status,
    Booking.arrived_at,
).join(Profile, Profile.id == Booking.profile_id)


async def list_door_bookings(
    session: AsyncSession, *, venue_id: UUID, now: datetime
) -> list[DoorBooking]:
    rows = await session.execute(
        SELECT_DOOR_BOOKINGS.where(
            Booking.venue_id == venue_id,
            Booking.night == get_night(now),
            Booking.status.in_(DOOR_STATUSES),
        ).order_by(Booking.starts_at, Booking.id)
    )
    return [DoorBooking.model_validate(row) for row in rows]


def check_arrival_time(booking: Booking, arrived_at: datetime) -> None:
    log_message = (
        f"booking_id={booking.id} has starts_at={booking.starts_at}; arrived_at={arrived_at}"
    )
    if get_night(arrived_at) < booking.night:
        raise ArrivalTooEarlyError(log_message, extra={"status": booking.status})
    if arrived_at >= booking.starts_at + NO_SHOW_DELAY:
        raise ArrivalTooLateError(log_message, extra={"status": booking.status})


async def mark_booking_arrived(
    session: AsyncSession,
    *,
    booking_id: UUID,
    venue_id: UUID,
    arrived_at: datetime | None,
    now: datetime,
) -> DoorBooking:
    """Judge the arrival at arrived_at, which defaults to now and is never later than now."""
    record = await lock_booking_record(session, booking_id, Booking.venue_id == venue_id)
    if not is_repeated_transition(record.booking, BookingStatus.ARRIVED, Actor.DOOR):
        arrived_at = min(arrived_at or now, now)
        check_transition(record.booking, BookingStatus.ARRIVED, Actor.DOOR)
        check_arrival_time(record.booking, arrived_at)
        await apply_transition(
            session,
            [record],
            status=BookingStatus.ARRIVED,
            actor=Actor.DOOR,
            arrived_at=arrived_at,
            now=now,
        )
    rows = await session.execute(SELECT_DOOR_BOOKINGS.where(Booking.id == booking_id))
    return DoorBooking.model_validate(rows.one())
