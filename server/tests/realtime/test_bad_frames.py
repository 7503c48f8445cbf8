import json
from uuid import uuid4

import pytest

from sahra.realtime.frames import MAX_FRAME_BYTES


def build_message_frame(body):
    ids = {"bookingId": str(uuid4()), "id": str(uuid4())}
    return json.dumps({"type": "message", "body": body, **ids})


BAD_FRAMES = {
    "empty": ("", "invalid_frame"),
    "binary": (b"\x00\x01", "invalid_frame"),
    "not JSON": ("{type: ping", "invalid_frame"),
    "not an object": ("[1, 2]", "invalid_frame"),
    "no type": ("{}", "invalid_frame"),
    "unknown type": ('{"type": "shutdown"}', "invalid_frame"),
    "type of another type": ('{"type": {"a": 1}}', "invalid_frame"),
    "deep nesting": ("[" * 5000, "invalid_frame"),
    "lone surrogate": (build_message_frame("\ud800"), "invalid_frame"),
    "NUL": (build_message_frame("a\x00b"), "invalid_input"),
    "malformed id": ('{"type": "join", "room": "booking", "id": "42"}', "invalid_input"),
    "too large": (build_message_frame("a" * MAX_FRAME_BYTES), "frame_too_large"),
}


@pytest.mark.parametrize(("data", "expected_code"), BAD_FRAMES.values(), ids=BAD_FRAMES)
async def test_bad_frame_gets_an_error_and_the_socket_stays_open(guest_socket, data, expected_code):
    await guest_socket.connection.send(data)
    await guest_socket.send_frame(type="ping")

    error, pong = [await guest_socket.receive_frame() for _ in range(2)]

    assert (error["type"], error["code"], pong["type"]) == ("error", expected_code, "pong")


async def test_error_names_the_field(guest_socket):
    await guest_socket.connection.send(build_message_frame("a" * 1001))

    error = await guest_socket.receive_frame()

    assert error["fields"] == {"body": "Use at most 1,000 characters."}


async def test_frame_far_past_the_limit_closes_the_socket_unread(guest_socket):
    await guest_socket.connection.send("a" * 5 * MAX_FRAME_BYTES)

    assert await guest_socket.receive_close_code() == 1009
