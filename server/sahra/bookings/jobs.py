from datetime import timedelta

from sahra.bookings.access import lock_booking_records
from sahra.bookings.models import Booking, BookingStatus
from sahra.bookings.queries import has_status
from sahra.bookings.status_changes import apply_transition
from sahra.bookings.transitions import NO_SHOW_DELAY, Actor
from sahra.core.context import AppContext
from sahra.core.jobs import Job

BATCH_SIZE = 200


async def mark_no_shows(context: AppContext) -> None:
    """Set no_show on each confirmed booking whose time is at least NO_SHOW_DELAY ago."""
    while True:
        now = context.clock.get_now()
        async with context.session_factory.begin() as session:
            records = await lock_booking_records(
                session,
                has_status(BookingStatus.CONFIRMED),
                Booking.starts_at <= now - NO_SHOW_DELAY,
                limit=BATCH_SIZE,
                skip_locked=True,
            )
            await apply_transition(
                session, records, status=BookingStatus.NO_SHOW, actor=Actor.JOB, now=now
            )
        if len(records) < BATCH_SIZE:
            return


JOBS = [Job(mark_no_shows, interval=timedelta(minutes=1))]
