from datetime import datetime, timedelta

import pytest

from sahra.bookings.models import BookingStatus


@pytest.fixture
def post_arrival(client, door):
    return lambda booking, body=None: client.post(
        f"/door/bookings/{booking.id}/arrival", json=body, headers=door.headers
    )


@pytest.fixture
async def booking(door, create_booking, clock):
    return await create_booking(
        door.venue, status=BookingStatus.CONFIRMED, starts_at=clock.get_now()
    )


async def test_list_has_only_this_venues_accepted_bookings(client, door, booking, create_booking):
    await create_booking(door.venue, status=BookingStatus.REQUESTED)
    await create_booking(status=BookingStatus.CONFIRMED)

    body = (await client.get("/door/bookings", headers=door.headers)).json()

    assert body["night"] == "2027-01-15"
    assert [item["id"] for item in body["items"]] == [str(booking.id)]


async def test_list_omits_notes_and_contact_details(client, door, booking):
    [item] = (await client.get("/door/bookings", headers=door.headers)).json()["items"]

    assert set(item) == {
        *("id", "guestName", "partySize", "status"),
        *("date", "time", "startsAt", "arrivedAt"),
    }


async def test_table_at_0030_is_on_fridays_list(client, door, create_booking):
    starts_at = datetime.fromisoformat("2027-01-15T20:30Z")
    await create_booking(door.venue, status=BookingStatus.CONFIRMED, starts_at=starts_at)

    [item] = (await client.get("/door/bookings", headers=door.headers)).json()["items"]

    assert (item["date"], item["time"]) == ("2027-01-16", "00:30")


async def test_arrival_without_a_time_is_now(post_arrival, booking):
    body = (await post_arrival(booking)).json()

    assert (body["status"], body["arrivedAt"]) == ("arrived", "2027-01-15T17:00:00Z")


async def test_offline_arrival_before_the_deadline_overrides_no_show(
    post_arrival, door, create_booking, clock
):
    starts_at = clock.get_now() - timedelta(hours=4)
    booking = await create_booking(door.venue, status=BookingStatus.NO_SHOW, starts_at=starts_at)

    response = await post_arrival(booking, {"arrivedAt": starts_at.isoformat()})

    assert response.json()["status"] == "arrived"


async def test_cancelled_booking_cannot_arrive(post_arrival, door, create_booking):
    booking = await create_booking(door.venue, status=BookingStatus.CANCELLED)

    assert (await post_arrival(booking)).status_code == 409


async def test_another_venues_booking_is_not_found(post_arrival, create_booking):
    booking = await create_booking(status=BookingStatus.CONFIRMED)

    assert (await post_arrival(booking)).status_code == 404
