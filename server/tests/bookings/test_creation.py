import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sahra.bookings.models import Booking
from sahra.workflows.delete_account import delete_account


@pytest.fixture
def body(manager):
    return {
        "id": str(uuid4()),
        "venueId": str(manager.venue.id),
        "date": "2027-01-15",
        "time": "22:30",
        "partySize": 4,
    }


@pytest.fixture
def post_booking(client, guest_headers, body):
    async def post(headers=guest_headers, **changes):
        return await client.post("/bookings", json=body | changes, headers=headers)

    return post


async def count_bookings(session):
    return await session.scalar(select(func.count()).select_from(Booking))


async def test_creates_a_requested_booking(post_booking, body):
    response = await post_booking()

    expected = body | {"status": "requested", "startsAt": "2027-01-15T18:30:00Z", "note": ""}
    assert response.status_code == 201
    assert {name: response.json()[name] for name in expected} == expected


async def test_returns_the_same_booking_as_a_later_read(
    client, guest_headers, post_booking, manager, create_event
):
    event = await create_event(manager.venue)

    created = (await post_booking(eventId=str(event.id))).json()

    response = await client.get(f"/bookings/{created['id']}", headers=guest_headers)
    assert response.json() == created
    assert created["event"]["title"] == event.title


async def test_five_concurrent_submits_create_one_booking_and_one_notification(
    post_booking, session, push_sender
):
    responses = await asyncio.gather(*(post_booking() for _ in range(5)))

    assert [response.status_code for response in responses] == [201] * 5
    assert await count_bookings(session) == 1
    assert len(push_sender.pushes) == 1


async def test_retry_succeeds_after_the_booking_time(post_booking, clock):
    first_response = await post_booking()
    clock.advance(timedelta(hours=2))

    assert (await post_booking()).json() == first_response.json()


async def test_refuses_a_used_id_with_another_body(post_booking):
    await post_booking()

    response = await post_booking(partySize=5)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_refuses_a_used_id_from_another_guest_without_data(
    post_booking, create_profile, create_auth_headers
):
    await post_booking(note="Near the band")
    other_headers = await create_auth_headers(await create_profile())

    response = await post_booking(other_headers, note="Near the band")

    assert response.status_code == 409
    assert set(response.json()) == {"code", "detail", "fields"}


async def test_accepts_a_second_request_for_the_same_night(post_booking, session):
    await post_booking()
    await post_booking(id=str(uuid4()), time="23:00")

    assert await count_bookings(session) == 2


@pytest.mark.parametrize(
    "changes",
    [
        {"time": "21:01"},
        {"date": "2027-02-14", "time": "23:59"},
        {"partySize": 1},
        {"partySize": 20},
        {"note": "🎂" * 300},
        {"note": 'عيد ميلاد "Maya" <b>\'; --'},
    ],
)
async def test_stores_valid_values_unchanged(post_booking, changes):
    booking = (await post_booking(**changes)).json()

    assert {name: booking[name] for name in changes} == changes


async def test_reads_arabic_indic_digits_in_the_time(post_booking):
    assert (await post_booking(time="٢٢:٣٠")).json()["time"] == "22:30"


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"time": "21:00"}, "time"),
        ({"time": "24:00"}, "time"),
        ({"time": "22:30:15"}, "time"),
        ({"time": "22:30\n"}, "time"),
        ({"date": "2027-01-14"}, "date"),
        ({"date": "2027-02-15", "time": "00:00"}, "date"),
        ({"partySize": 0}, "partySize"),
        ({"partySize": 21}, "partySize"),
        ({"partySize": True}, "partySize"),
        ({"note": "🎂" * 301}, "note"),
        ({"note": "a\x00b"}, "note"),
    ],
)
async def test_refuses_an_invalid_value_and_stores_nothing(post_booking, session, changes, field):
    response = await post_booking(**changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
    assert await count_bookings(session) == 0


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_refuses_an_inactive_venue(post_booking, create_venue, status):
    venue = await create_venue(status=status)

    response = await post_booking(venueId=str(venue.id))

    assert (response.status_code, response.json()["code"]) == (404, "venue_not_found")


@pytest.mark.parametrize(
    ("status", "expected_code"), [("draft", "event_not_found"), ("cancelled", "event_cancelled")]
)
async def test_refuses_an_unpublished_event(
    post_booking, manager, create_event, status, expected_code
):
    event = await create_event(manager.venue, status=status)

    assert (await post_booking(eventId=str(event.id))).json()["code"] == expected_code


async def test_refuses_the_event_of_another_venue(post_booking, create_event):
    event = await create_event()

    assert (await post_booking(eventId=str(event.id))).json()["code"] == "event_not_found"


async def test_accepts_a_time_outside_the_event_hours(post_booking, manager, create_event):
    event = await create_event(manager.venue)

    assert (await post_booking(eventId=str(event.id), time="21:15")).status_code == 201


async def test_query_count_does_not_grow_with_the_managers(
    post_booking, manager, create_manager, count_queries
):
    with count_queries() as one_manager_statements:
        await post_booking()
    for _ in range(3):
        await create_manager(manager.venue)

    with count_queries() as four_manager_statements:
        await post_booking(id=str(uuid4()))

    assert len(four_manager_statements) == len(one_manager_statements)


async def test_refuses_a_request_sent_while_the_account_is_being_deleted(
    post_booking, guest, session, settings, clock, commit_during
):
    await delete_account(
        session, settings, profile_id=guest.id, email=guest.email, now=clock.get_now()
    )

    response = await commit_during(post_booking())

    assert response.status_code == 401
    assert await count_bookings(session) == 0
