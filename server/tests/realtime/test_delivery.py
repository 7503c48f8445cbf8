from uuid import uuid4

from sqlalchemy import func, select, text

from sahra.bookings.models import BookingStatus, Message
from sahra.core.pubsub import Publication, publish
from sahra.realtime import hub


async def test_message_frame_reaches_the_other_side_as_http_returns_it(
    client, guest_socket, manager_socket, manager, booking
):
    await manager_socket.join_room("booking", booking.id)

    await guest_socket.send_frame(type="message", bookingId=booking.id, id=uuid4(), body="مرحبا 🌙")

    frame = await manager_socket.receive_frame("message")
    response = await client.get(f"/bookings/{booking.id}/messages", headers=manager.headers)
    assert frame["message"]["body"] == "مرحبا 🌙"
    assert [frame["message"]] == response.json()["items"]


async def test_repeated_message_frame_is_acknowledged_and_stored_once(
    session, guest_socket, booking
):
    message_id = str(uuid4())

    for _ in range(2):
        await guest_socket.send_frame(
            type="message", bookingId=booking.id, id=message_id, body="Hi"
        )
        assert (await guest_socket.receive_frame("ack"))["id"] == message_id

    assert await session.scalar(select(func.count(Message.id))) == 1


async def test_message_frame_to_a_closed_chat_is_refused(guest, guest_socket, create_booking):
    booking = await create_booking(profile=guest, status=BookingStatus.DECLINED)
    message_id = str(uuid4())

    await guest_socket.send_frame(type="message", bookingId=booking.id, id=message_id, body="Hi")

    error = await guest_socket.receive_frame()
    assert (error["code"], error["id"]) == ("chat_closed", message_id)


async def test_message_frame_to_a_foreign_booking_is_refused(guest_socket, create_booking):
    booking = await create_booking()

    await guest_socket.send_frame(type="message", bookingId=booking.id, id=uuid4(), body="Hi")

    assert (await guest_socket.receive_frame())["code"] == "booking_not_found"


async def test_vote_frame_updates_the_counts_of_another_member(
    guest_socket, manager, manager_socket, create_plan, list_plan_options
):
    plan = await create_plan(manager.profile)
    option, _ = await list_plan_options(plan)
    await manager_socket.join_room("plan", plan.id)

    await guest_socket.send_frame(type="vote", token=plan.share_token, optionId=option.id)

    frame = await manager_socket.receive_frame("plan.counts")
    assert {"optionId": str(option.id), "voteCount": 1} in frame["counts"]


async def test_confirmation_reaches_the_guest_on_the_booking_channel(
    client, guest_socket, manager, booking
):
    await client.patch(
        f"/bookings/{booking.id}", json={"status": "confirmed"}, headers=manager.headers
    )

    frames = [await guest_socket.receive_frame() for _ in range(2)]

    frames_by_type = {frame["type"]: frame for frame in frames}
    assert frames_by_type["booking.status"]["status"] == "confirmed"
    assert frames_by_type["notification"]["notification"]["channel"] == "booking"


async def test_notification_frame_equals_the_pending_item(
    guest, guest_headers, guest_socket, send_notification, fetch_notifications
):
    await send_notification(guest)

    frame = await guest_socket.receive_frame()

    assert [frame["notification"]] == await fetch_notifications(guest_headers)


async def test_socket_in_two_addressed_rooms_receives_the_frame_once(
    guest, guest_socket, booking, publish_frame
):
    await guest_socket.join_room("booking", booking.id)

    await publish_frame(f"booking:{booking.id}", f"profile:{guest.id}", type="first")
    await publish_frame(f"profile:{guest.id}", type="second")

    frames = [await guest_socket.receive_frame() for _ in range(2)]
    assert frames == [{"type": "first"}, {"type": "second"}]


async def test_frames_arrive_in_commit_order(guest, guest_socket, publish_frame):
    for index in range(30):
        await publish_frame(f"profile:{guest.id}", type="numbered", index=index)

    frames = [await guest_socket.receive_frame() for _ in range(30)]

    assert [frame["index"] for frame in frames] == list(range(30))


async def test_socket_that_falls_too_far_behind_is_closed(
    session, guest, guest_socket, monkeypatch
):
    monkeypatch.setattr(hub, "MAX_PENDING_PUBLICATIONS", 3)
    rooms = [f"profile:{guest.id}"]

    await publish(session, *(Publication(rooms, {"type": "x", "index": i}) for i in range(20)))
    await session.commit()

    assert await guest_socket.receive_close_code() == 1013


async def test_clients_refetch_after_the_listener_reconnects(
    session, guest, guest_socket, publish_frame
):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    assert await guest_socket.receive_frame() == {"type": "refetch"}
    await publish_frame(f"profile:{guest.id}", type="after_reconnect")
    assert await guest_socket.receive_frame() == {"type": "after_reconnect"}


async def test_idle_socket_holds_no_database_connection(context, guest_socket):
    await guest_socket.send_frame(type="ping")
    await guest_socket.receive_frame("pong")

    assert context.engine.pool.checkedout() == 0
