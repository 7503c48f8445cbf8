"""A guest and a manager on different production processes."""

from uuid import uuid4

import httpx2
import pytest

pytestmark = pytest.mark.usefixtures("server_processes")


@pytest.fixture
async def http_client():
    async with httpx2.AsyncClient(trust_env=False, timeout=30) as client:
        yield client


async def test_chat_and_status_cross_between_processes(
    server_processes, connect_socket, http_client, guest_headers, manager, booking
):
    guest_process, manager_process = server_processes
    guest_socket = await connect_socket(guest_process.url, guest_headers["Authorization"])
    manager_socket = await connect_socket(manager_process.url, manager.headers["Authorization"])
    await manager_socket.join_room("venue", booking.venue_id)

    await guest_socket.send_frame(type="message", bookingId=booking.id, id=uuid4(), body="Terrace?")
    message_frame = await manager_socket.receive_frame("message")
    await http_client.patch(
        f"{manager_process.url}/bookings/{booking.id}",
        json={"status": "confirmed"},
        headers=manager.headers,
    )

    assert message_frame["message"]["body"] == "Terrace?"
    assert (await guest_socket.receive_frame("booking.status"))["status"] == "confirmed"


async def test_notification_survives_a_process_killed_right_after_the_commit(
    server_processes, http_client, guest_headers, manager, booking
):
    killed_process, surviving_process = server_processes
    await http_client.patch(
        f"{killed_process.url}/bookings/{booking.id}",
        json={"status": "confirmed"},
        headers=manager.headers,
    )

    await killed_process.kill()

    response = await http_client.get(
        f"{surviving_process.url}/notifications", headers=guest_headers
    )
    notifications = [(item["bookingId"], item["channel"]) for item in response.json()["items"]]
    assert notifications == [(str(booking.id), "booking")]
