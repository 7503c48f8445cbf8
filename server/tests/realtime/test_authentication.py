from datetime import timedelta

from sahra.realtime import router


async def test_frame_before_auth_is_refused(open_socket, booking):
    socket = await open_socket()

    answer = await socket.join_room("booking", booking.id)

    assert (answer["type"], answer["code"]) == ("error", "auth_required")


async def test_invalid_token_closes_the_socket(open_socket):
    socket = await open_socket()

    await socket.send_frame(type="auth", token="not-a-token")

    assert (await socket.receive_frame())["code"] == "not_signed_in"
    assert await socket.receive_close_code() == 4401


async def test_manager_without_the_second_factor_is_refused(open_socket, manager, create_token):
    socket = await open_socket()

    token = await create_token(manager.profile, is_mfa_verified=False)
    await socket.send_frame(type="auth", token=token)

    assert (await socket.receive_frame())["code"] == "mfa_required"
    assert await socket.receive_close_code() == 4401


async def test_socket_without_auth_is_closed_after_the_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(router, "AUTH_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_close_code() == 1008


async def test_second_auth_frame_is_refused(guest_socket, manager, create_token):
    await guest_socket.send_frame(type="auth", token=await create_token(manager.profile))

    assert (await guest_socket.receive_frame())["code"] == "already_authenticated"


async def test_ping_is_answered_with_pong(guest_socket):
    await guest_socket.send_frame(type="ping")

    assert await guest_socket.receive_frame() == {"type": "pong"}


async def test_expired_session_closes_the_socket_at_its_next_frame(guest_socket, clock):
    clock.advance(timedelta(days=30))

    await guest_socket.send_frame(type="ping")

    assert await guest_socket.receive_close_code() == 4401


async def test_signed_out_socket_receives_no_further_delivery(
    client, guest, guest_headers, guest_socket, send_notification
):
    await client.post("/auth/sign-out", headers=guest_headers)

    await send_notification(guest)

    assert (await guest_socket.receive_frame())["code"] == "not_signed_in"
    assert await guest_socket.receive_close_code() == 4401


async def test_guest_made_a_manager_needs_the_second_factor_on_an_open_socket(
    guest, guest_socket, manager, add_manager
):
    await add_manager(manager.venue, guest)

    answer = await guest_socket.join_room("venue", manager.venue.id)

    assert answer["code"] == "mfa_required"
