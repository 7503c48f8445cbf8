import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from sahra.bookings.models import BookingStatus, ChatReport


@pytest.fixture
def post_message(client, guest_headers):
    async def post(booking, headers=guest_headers, **changes):
        body = {"id": str(uuid4()), "body": "See you at 22:30."} | changes
        return await client.post(f"/bookings/{booking.id}/messages", json=body, headers=headers)

    return post


@pytest.fixture
def list_messages(client, guest_headers):
    async def fetch(booking, **params):
        path = f"/bookings/{booking.id}/messages"
        return (await client.get(path, params=params, headers=guest_headers)).json()

    return fetch


@pytest.fixture
def mark_read(client, guest_headers):
    async def mark(message):
        path = f"/bookings/{message.booking_id}/messages/read"
        await client.post(path, json={"sequence": message.sequence}, headers=guest_headers)

    return mark


async def test_lists_both_sides_newest_first(post_message, list_messages, booking, manager):
    await post_message(booking, body="Near the band?")
    await post_message(booking, manager.headers, body="Of course.")

    items = (await list_messages(booking))["items"]

    assert [(item["side"], item["body"]) for item in items] == [
        ("venue", "Of course."),
        ("guest", "Near the band?"),
    ]


async def test_pages_to_older_messages(list_messages, booking, create_message):
    for index in range(3):
        await create_message(booking, body=str(index))

    first_page = await list_messages(booking, limit=2)
    last_page = await list_messages(booking, limit=2, cursor=first_page["nextCursor"])

    assert [item["body"] for item in first_page["items"] + last_page["items"]] == ["2", "1", "0"]


async def test_concurrent_retries_store_one_message_and_notify_once(
    post_message, list_messages, booking, push_sender
):
    message_id = str(uuid4())

    responses = await asyncio.gather(*(post_message(booking, id=message_id) for _ in range(4)))

    assert {response.status_code for response in responses} == {201}
    assert len((await list_messages(booking))["items"]) == 1
    assert len(push_sender.pushes) == 1


async def test_retry_returns_the_stored_message_after_the_chat_closed(
    post_message, booking, session
):
    message = (await post_message(booking)).json()
    booking.status = BookingStatus.DECLINED
    await session.commit()

    assert (await post_message(booking, id=message["id"])).json() == message


async def test_refuses_the_id_of_a_message_in_another_chat(
    post_message, booking, create_booking, create_message
):
    other_message = await create_message(await create_booking())

    response = await post_message(booking, id=str(other_message.id), body=other_message.body)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


@pytest.mark.parametrize("status", ["declined", "cancelled", "arrived", "no_show"])
async def test_closed_chat_is_read_only(
    post_message, list_messages, create_booking, create_message, guest, status
):
    booking = await create_booking(profile=guest, status=status)
    await create_message(booking)

    response = await post_message(booking)

    assert (response.status_code, response.json()["code"]) == (409, "chat_closed")
    assert len((await list_messages(booking))["items"]) == 1


async def test_accepts_1000_code_points(post_message, booking):
    assert (await post_message(booking, body="🎂" * 1000)).json()["body"] == "🎂" * 1000


@pytest.mark.parametrize("text", ["", " \n ", "🎂" * 1001], ids=["empty", "blank", "too_long"])
async def test_refuses_an_invalid_body(post_message, booking, text):
    response = await post_message(booking, body=text)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_manager_chooses_the_side_on_their_own_booking(post_message, create_booking, manager):
    booking = await create_booking(manager.venue, manager.profile)

    default_response = await post_message(booking, manager.headers)
    venue_response = await post_message(booking, manager.headers, side="venue")

    assert (default_response.json()["side"], venue_response.json()["side"]) == ("guest", "venue")


async def test_read_mark_covers_the_other_side_up_to_its_sequence(
    mark_read, list_messages, booking, create_message
):
    await create_message(booking, side="guest", body="own")
    shown_message = await create_message(booking, side="venue", body="shown")
    await create_message(booking, side="venue", body="newer")

    await mark_read(shown_message)

    items = (await list_messages(booking))["items"]
    assert [item["body"] for item in items if item["readAt"]] == ["shown"]


async def test_read_mark_is_published_once(mark_read, booking, create_message, publications):
    message = await create_message(booking, side="venue")

    await mark_read(message)
    await mark_read(message)

    [publication] = await publications.collect()
    assert publication.frame["type"] == "message.read"
    assert publication.frame["sequence"] == message.sequence


async def test_message_is_not_published_to_the_door(post_message, booking, publications):
    await post_message(booking)

    [publication] = [
        item for item in await publications.collect() if item.frame["type"] == "message"
    ]
    assert {room.split(":")[0] for room in publication.rooms} == {"booking", "profile", "venue"}


async def test_repeated_report_keeps_one_row_and_its_reason(
    client, booking, guest, guest_headers, session
):
    path = f"/bookings/{booking.id}/reports"

    await client.post(path, json={"reason": "Spam"}, headers=guest_headers)
    await client.post(path, json={}, headers=guest_headers)

    report = (await session.scalars(select(ChatReport))).one()
    assert (report.booking_id, report.reporter_id, report.reason) == (booking.id, guest.id, "Spam")
