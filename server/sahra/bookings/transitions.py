"""The booking state machine: which status may follow which, and who may set it."""

from datetime import timedelta
from enum import StrEnum

from sahra.bookings.errors import BookingStatusConflictError
from sahra.bookings.models import Booking, BookingStatus

NO_SHOW_DELAY = timedelta(hours=3)
OPEN_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)


class Actor(StrEnum):
    GUEST = "guest"
    VENUE = "venue"
    DOOR = "door"
    JOB = "job"


BOOKING_TRANSITIONS: dict[tuple[BookingStatus, BookingStatus], Actor] = {
    (BookingStatus.REQUESTED, BookingStatus.CONFIRMED): Actor.VENUE,
    (BookingStatus.REQUESTED, BookingStatus.DECLINED): Actor.VENUE,
    (BookingStatus.REQUESTED, BookingStatus.CANCELLED): Actor.GUEST,
    (BookingStatus.CONFIRMED, BookingStatus.CANCELLED): Actor.GUEST,
    (BookingStatus.CONFIRMED, BookingStatus.ARRIVED): Actor.DOOR,
    (BookingStatus.CONFIRMED, BookingStatus.NO_SHOW): Actor.JOB,
    # An arrival that was recorded offline before the deadline and synchronized after it.
    (BookingStatus.NO_SHOW, BookingStatus.ARRIVED): Actor.DOOR,
}

CONFLICT_MESSAGES = {
    BookingStatus.REQUESTED: "This booking hasn’t been confirmed yet.",
    BookingStatus.CONFIRMED: "This booking has already been confirmed.",
    BookingStatus.DECLINED: "This booking has been declined.",
    BookingStatus.CANCELLED: "This booking has been cancelled.",
    BookingStatus.ARRIVED: "This booking has been marked as arrived.",
    BookingStatus.NO_SHOW: "This booking has been marked as a no-show.",
}


def can_set_status(actor: Actor, status: BookingStatus) -> bool:
    """Return whether actor may make any transition that leads to status."""
    return any(
        target == status and permitted_actor == actor
        for (_, target), permitted_actor in BOOKING_TRANSITIONS.items()
    )


def is_repeated_transition(booking: Booking, status: BookingStatus, actor: Actor) -> bool:
    return booking.status == status and can_set_status(actor, status)


def check_transition(booking: Booking, status: BookingStatus, actor: Actor) -> None:
    """Raise BookingStatusConflictError, with the current status, unless the table permits it."""
    if BOOKING_TRANSITIONS.get((booking.status, status)) != actor:
        raise BookingStatusConflictError(
            f"actor={actor} cannot change booking_id={booking.id} "
            f"from status={booking.status} to status={status}",
            user_message=CONFLICT_MESSAGES[booking.status],
            extra={"status": booking.status},
        )
