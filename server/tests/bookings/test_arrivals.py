from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from sahra.bookings import jobs
from sahra.bookings.arrivals import list_door_bookings, mark_booking_arrived
from sahra.bookings.errors import (
    ArrivalTooEarlyError,
    ArrivalTooLateError,
    BookingNotFoundError,
    BookingStatusConflictError,
)
from sahra.bookings.jobs import mark_no_shows
from sahra.bookings.models import Booking

HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)
SATURDAY_03_30 = datetime(2027, 1, 15, 23, 30, tzinfo=UTC)


@pytest.fixture
def mark_arrived(context, clock):
    async def mark(booking, arrived_at=None, venue_id=None):
        async with context.session_factory.begin() as session:
            return await mark_booking_arrived(
                session,
                booking_id=booking.id,
                venue_id=venue_id or booking.venue_id,
                arrived_at=arrived_at,
                now=clock.get_now(),
            )

    return mark


@pytest.fixture
def run_job_and_get_status(context, session):
    async def run(booking):
        await mark_no_shows(context)
        await session.refresh(booking)
        return booking.status

    return run


async def test_table_after_midnight_belongs_to_the_previous_night(
    client, guest_headers, manager, create_event, session, clock, run_job_and_get_status
):
    event = await create_event(manager.venue)
    booking_id = uuid4()
    body = {"id": str(booking_id), "venueId": str(event.venue_id), "eventId": str(event.id)}
    body |= {"date": "2027-01-16", "time": "00:30", "partySize": 2}
    await client.post("/bookings", json=body, headers=guest_headers)
    await client.patch(
        f"/bookings/{booking_id}", json={"status": "confirmed"}, headers=manager.headers
    )

    booking = await session.get(Booking, booking_id)
    friday_list = await list_door_bookings(session, venue_id=event.venue_id, now=clock.get_now())
    assert booking.date == date(2027, 1, 16)
    assert [item.id for item in friday_list] == [booking_id]

    clock.set_now(SATURDAY_03_30 - SECOND)
    assert await run_job_and_get_status(booking) == "confirmed"
    clock.set_now(SATURDAY_03_30)
    assert await run_job_and_get_status(booking) == "no_show"


async def test_door_list_has_only_the_accepted_bookings_of_tonight(
    session, create_booking, manager, clock
):
    now = clock.get_now()
    for status in ("requested", "confirmed", "declined", "cancelled", "arrived", "no_show"):
        await create_booking(manager.venue, status=status)
    await create_booking(manager.venue, status="confirmed", starts_at=now + 9 * HOUR)
    await create_booking(status="confirmed")

    items = await list_door_bookings(session, venue_id=manager.venue.id, now=now)

    assert sorted(item.status for item in items) == ["arrived", "confirmed", "no_show"]


async def test_arrival_time_is_never_in_the_future(mark_arrived, create_booking, clock):
    booking = await create_booking(status="confirmed")

    result = await mark_arrived(booking, arrived_at=clock.get_now() + HOUR)

    assert (result.status, result.arrived_at) == ("arrived", clock.get_now())


async def test_repeated_arrival_keeps_the_first_time(mark_arrived, create_booking, clock):
    booking = await create_booking(status="confirmed")
    first_result = await mark_arrived(booking)
    clock.advance(HOUR)

    assert await mark_arrived(booking) == first_result


async def test_arrival_before_the_deadline_replaces_a_no_show(mark_arrived, create_booking, clock):
    booking = await create_booking(status="no_show", starts_at=clock.get_now() - 4 * HOUR)

    result = await mark_arrived(booking, arrived_at=booking.starts_at + 3 * HOUR - SECOND)

    assert result.status == "arrived"


@pytest.mark.parametrize("status", ["confirmed", "no_show"])
async def test_refuses_an_arrival_at_the_deadline(mark_arrived, create_booking, clock, status):
    booking = await create_booking(status=status, starts_at=clock.get_now() - 3 * HOUR)

    with pytest.raises(ArrivalTooLateError):
        await mark_arrived(booking)


async def test_refuses_an_arrival_for_a_later_night(mark_arrived, create_booking, clock):
    booking = await create_booking(status="confirmed", starts_at=clock.get_now() + 24 * HOUR)

    with pytest.raises(ArrivalTooEarlyError):
        await mark_arrived(booking)


@pytest.mark.parametrize("status", ["requested", "declined", "cancelled"])
async def test_refuses_an_arrival_that_was_not_confirmed(mark_arrived, create_booking, status):
    with pytest.raises(BookingStatusConflictError):
        await mark_arrived(await create_booking(status=status))


async def test_refuses_an_arrival_at_another_venue(mark_arrived, create_booking, manager):
    with pytest.raises(BookingNotFoundError):
        await mark_arrived(await create_booking(status="confirmed"), venue_id=manager.venue.id)


@pytest.mark.parametrize("status", ["requested", "arrived", "cancelled"])
async def test_job_changes_only_confirmed_bookings(
    run_job_and_get_status, create_booking, clock, status
):
    booking = await create_booking(status=status, starts_at=clock.get_now() - 4 * HOUR)

    assert await run_job_and_get_status(booking) == status


async def test_job_processes_every_batch(context, create_booking, clock, push_sender, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    for _ in range(5):
        await create_booking(status="confirmed", starts_at=clock.get_now() - 4 * HOUR)

    await mark_no_shows(context)

    assert len(push_sender.pushes) == 5
