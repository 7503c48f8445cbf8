from datetime import timedelta
from uuid import uuid4

import pytest

from sahra.bookings.jobs import mark_no_shows


@pytest.fixture
async def guest(create_profile):
    return await create_profile(display_name="Nadia Halabi")


@pytest.fixture
def request_table(client, guest_headers, manager):
    async def request(headers=guest_headers, **changes):
        body = {"id": str(uuid4()), "venueId": str(manager.venue.id), "partySize": 4}
        body |= {"date": "2027-01-15", "time": "22:30"} | changes
        return (await client.post("/bookings", json=body, headers=headers)).json()

    return request


@pytest.fixture
def post_message(client, booking):
    async def post(headers, text="Is the terrace open?"):
        body = {"id": str(uuid4()), "body": text}
        path = f"/bookings/{booking.id}/messages"
        return (await client.post(path, json=body, headers=headers)).json()

    return post


@pytest.fixture
def list_pending_titles(client):
    async def list_titles(headers):
        response = await client.get("/notifications", headers=headers)
        return [item["title"] for item in response.json()["items"]]

    return list_titles


def summarize_pushes(push_sender):
    return [
        (profile_id, payload.title, payload.body, channel)
        for profile_id, payload, channel in push_sender.pushes
    ]


async def test_request_notifies_every_manager(request_table, manager, create_manager, push_sender):
    colleague = await create_manager(manager.venue)
    await create_manager()

    booking = await request_table(note="Near the\nband {0}")

    title = "Nadia Halabi asked for a table at Copper Heron"
    body = "Table for 4, Fri 15 Jan, 22:30. “Near the band {0}”"
    assert set(summarize_pushes(push_sender)) == {
        (profile.id, title, body, "booking") for profile in (manager.profile, colleague.profile)
    }
    assert push_sender.pushes[0][1].url == f"/venue/booking/{booking['id']}"


async def test_time_after_midnight_names_its_night(request_table, push_sender):
    await request_table(date="2027-01-16", time="00:30")

    assert push_sender.pushes[0][1].body == "Table for 4, Fri 15 Jan night, Sat 00:30."


async def test_manager_is_not_notified_of_their_own_request(request_table, manager, push_sender):
    await request_table(manager.headers)

    assert push_sender.pushes == []


@pytest.mark.parametrize(
    ("update", "expected_title", "expected_body"),
    [
        (
            {"status": "confirmed"},
            "Copper Heron confirmed your table",
            "Table for 4, Fri 15 Jan, 23:00.",
        ),
        (
            {"status": "declined", "declineReason": "Fully booked"},
            "Copper Heron couldn’t take your booking",
            "Table for 4, Fri 15 Jan, 23:00. “Fully booked”",
        ),
    ],
)
async def test_answer_notifies_the_guest(
    client, booking, guest, manager, push_sender, update, expected_title, expected_body
):
    await client.patch(f"/bookings/{booking.id}", json=update, headers=manager.headers)

    assert summarize_pushes(push_sender) == [(guest.id, expected_title, expected_body, "booking")]
    assert push_sender.pushes[0][1].url == f"/booking/{booking.id}"


async def test_cancellation_replaces_the_pending_request(
    client, request_table, guest_headers, manager, list_pending_titles
):
    path = f"/bookings/{(await request_table())['id']}"

    await client.patch(path, json={"status": "cancelled"}, headers=guest_headers)

    assert await list_pending_titles(manager.headers) == ["Nadia Halabi cancelled at Copper Heron"]


async def test_no_show_replaces_the_pending_confirmation(
    client, booking, guest_headers, manager, context, clock, list_pending_titles
):
    path = f"/bookings/{booking.id}"
    await client.patch(path, json={"status": "confirmed"}, headers=manager.headers)
    clock.advance(timedelta(hours=5))

    await mark_no_shows(context)

    assert await list_pending_titles(guest_headers) == ["Copper Heron missed you"]


async def test_message_notifies_only_the_other_side(
    post_message, guest, manager, create_manager, push_sender
):
    await create_manager(manager.venue)

    await post_message(manager.headers, "Shall we bring a candle?")

    assert summarize_pushes(push_sender) == [
        (guest.id, "Message from Copper Heron", "Shall we bring a candle?", "booking")
    ]


async def test_long_message_is_shortened(post_message, guest_headers, push_sender):
    await post_message(guest_headers, "a" * 1000)

    assert push_sender.pushes[0][1].body == "a" * 139 + "…"


async def test_reading_a_chat_withdraws_the_notifications_of_that_side_only(
    client, post_message, booking, guest_headers, manager, create_manager, list_pending_titles
):
    colleague = await create_manager(manager.venue)
    await post_message(manager.headers)
    message = await post_message(guest_headers)

    path = f"/bookings/{booking.id}/messages/read"
    await client.post(path, json={"sequence": message["sequence"]}, headers=manager.headers)

    assert await list_pending_titles(colleague.headers) == []
    assert await list_pending_titles(guest_headers) == ["Message from Copper Heron"]
