"""A door token opens the four staff operations and the venue's door room, and nothing else."""

import re
from collections import defaultdict
from uuid import uuid4

import pytest

from sahra.realtime.frames import RoomKind

STAFF_OPERATIONS = {
    ("get", "/door/bookings"),
    ("post", "/door/bookings/{booking_id}/arrival"),
    ("post", "/redemptions"),
    ("post", "/redemptions/sync"),
}


@pytest.fixture
def operations(app):
    return {
        (method, path): operation
        for path, path_item in app.openapi()["paths"].items()
        for method, operation in path_item.items()
    }


@pytest.fixture
async def send_request(client, door, door_offer, create_booking, create_event):
    """Call an operation with the ids of the door's own venue, booking, event and offer."""
    ids = defaultdict(
        uuid4,
        venue_id=door.venue.id,
        offer_id=door_offer.id,
        device_id=door.device_id,
        booking_id=(await create_booking(door.venue)).id,
        event_id=(await create_event(door.venue)).id,
    )

    async def send(method, path, headers=None):
        url = re.sub(r"\{(\w+)\}", lambda match: str(ids[match[1]]), path)
        return await client.request(method, url, headers=headers)

    return send


async def test_door_token_is_refused_by_every_other_protected_operation(
    operations, send_request, door
):
    protected_operations = {key for key, operation in operations.items() if "security" in operation}

    accepting_operations = {
        key
        for key in protected_operations
        if (await send_request(*key, door.headers)).status_code != 401
    }

    assert accepting_operations == STAFF_OPERATIONS


async def test_door_token_adds_nothing_to_public_operations(operations, send_request, door):
    for key, operation in operations.items():
        if "security" not in operation:
            response = await send_request(*key, door.headers)

            assert response.content == (await send_request(*key)).content, key


@pytest.mark.parametrize(("method", "path"), sorted(STAFF_OPERATIONS))
async def test_staff_operation_refuses_other_credentials(send_request, door, method, path):
    device_headers = {"Authorization": f"Bearer {door.device_token}"}

    for headers in (None, door.manager.headers, device_headers):
        assert (await send_request(method, path, headers)).status_code == 401


async def test_door_token_joins_only_the_door_room(open_socket, door, create_booking, create_plan):
    room_ids = {
        RoomKind.DOOR: door.venue.id,
        RoomKind.VENUE: door.venue.id,
        RoomKind.PROFILE: door.manager.profile.id,
        RoomKind.BOOKING: (await create_booking(door.venue)).id,
        RoomKind.PLAN: (await create_plan(door.manager.profile)).id,
    }
    socket = await open_socket(door.token)

    joined_rooms = [
        room
        for room in RoomKind
        if (await socket.join_room(room, room_ids[room]))["type"] == "joined"
    ]

    assert joined_rooms == [RoomKind.DOOR]


async def test_pin_change_closes_the_door_socket(open_socket, client, door):
    socket = await open_socket(door.token)
    await socket.join_room("door", door.venue.id)

    await client.put(
        f"/venues/{door.venue.id}/door-pin",
        json={"pin": "730584", "currentPin": door.pin},
        headers=door.manager.headers,
    )

    assert await socket.receive_close_code() == 4401
