from uuid import uuid4

import pytest
from sqlalchemy import delete

from sahra.realtime import commands
from sahra.venues.models import VenueMember, VenueStatus


@pytest.fixture
async def door_socket(open_socket, create_door, manager):
    return await open_socket((await create_door(venue=manager.venue)).token)


async def test_guest_and_manager_join_their_booking(guest_socket, manager_socket, booking):
    for socket in (guest_socket, manager_socket):
        answer = await socket.join_room("booking", booking.id)

        assert answer == {"type": "joined", "room": "booking", "id": str(booking.id)}


@pytest.mark.parametrize("room", ["booking", "venue", "door"])
async def test_another_guest_cannot_join(open_socket, create_profile, create_token, booking, room):
    socket = await open_socket(await create_token(await create_profile()))

    answer = await socket.join_room(room, booking.id if room == "booking" else booking.venue_id)

    assert (answer["code"], answer["room"]) == ("forbidden", room)


@pytest.mark.parametrize("room", ["booking", "venue", "door"])
async def test_manager_of_another_venue_cannot_join(open_socket, create_manager, booking, room):
    socket = await open_socket((await create_manager()).headers["Authorization"])

    answer = await socket.join_room(room, booking.id if room == "booking" else booking.venue_id)

    assert answer["code"] == "forbidden"


async def test_unknown_booking_is_refused_like_a_foreign_one(guest_socket):
    assert (await guest_socket.join_room("booking", uuid4()))["code"] == "forbidden"


async def test_profile_room_cannot_be_joined_by_a_frame(guest_socket, manager):
    assert (await guest_socket.join_room("profile", manager.profile.id))["code"] == "invalid_input"


async def test_non_member_cannot_join_a_plan(guest_socket, create_plan):
    plan = await create_plan()

    assert (await guest_socket.join_room("plan", plan.id))["code"] == "forbidden"


async def test_door_token_joins_only_its_own_door_room(door_socket, booking, create_venue):
    rooms = [
        ("door", booking.venue_id),
        ("door", (await create_venue()).id),
        ("venue", booking.venue_id),
        ("booking", booking.id),
    ]

    answers = [await door_socket.join_room(*room) for room in rooms]

    assert [answer["type"] for answer in answers] == ["joined", "error", "error", "error"]


async def test_door_token_cannot_send_a_message(door_socket, booking):
    await door_socket.send_frame(type="message", bookingId=booking.id, id=uuid4(), body="Hello")

    assert (await door_socket.receive_frame())["code"] == "forbidden"


async def test_door_receives_status_changes_but_no_messages(client, door_socket, booking, manager):
    await door_socket.join_room("door", booking.venue_id)
    path, headers = f"/bookings/{booking.id}", manager.headers

    await client.post(f"{path}/messages", json={"id": str(uuid4()), "body": "Hi"}, headers=headers)
    await client.patch(path, json={"status": "confirmed"}, headers=headers)

    assert (await door_socket.receive_frame())["type"] == "booking.status"


async def test_refused_join_receives_nothing_from_the_room(
    guest, guest_socket, manager, publish_frame
):
    await guest_socket.join_room("venue", manager.venue.id)

    await publish_frame(f"venue:{manager.venue.id}", type="foreign")
    await publish_frame(f"profile:{guest.id}", type="own")

    assert await guest_socket.receive_frame() == {"type": "own"}


async def test_left_room_receives_nothing(manager, manager_socket, publish_frame):
    await manager_socket.join_room("venue", manager.venue.id)
    await manager_socket.send_frame(type="leave", room="venue", id=manager.venue.id)
    await manager_socket.receive_frame("left")

    await publish_frame(f"venue:{manager.venue.id}", type="left_behind")
    await publish_frame(f"profile:{manager.profile.id}", type="own")

    assert await manager_socket.receive_frame() == {"type": "own"}


@pytest.mark.parametrize("room", ["booking", "venue"])
async def test_manager_removed_in_the_console_loses_the_room(
    session, manager, manager_socket, booking, publish_frame, room
):
    room_id = booking.id if room == "booking" else booking.venue_id
    await manager_socket.join_room(room, room_id)
    await session.execute(delete(VenueMember))

    await publish_frame(f"{room}:{room_id}", type="private")
    await publish_frame(f"profile:{manager.profile.id}", type="own")

    error, next_frame = [await manager_socket.receive_frame() for _ in range(2)]
    assert (error["code"], error["room"], error["id"]) == ("forbidden", room, str(room_id))
    assert next_frame == {"type": "own"}


async def test_suspended_venue_loses_its_room(session, manager, manager_socket, publish_frame):
    await manager_socket.join_room("venue", manager.venue.id)
    manager.venue.status = VenueStatus.SUSPENDED
    await session.commit()

    await publish_frame(f"venue:{manager.venue.id}", type="private")

    assert (await manager_socket.receive_frame())["code"] == "forbidden"


async def test_room_count_is_limited(manager_socket, booking, monkeypatch):
    monkeypatch.setattr(commands, "MAX_ROOM_COUNT", 2)
    await manager_socket.join_room("venue", booking.venue_id)

    assert (await manager_socket.join_room("booking", booking.id))["code"] == "too_many_rooms"
