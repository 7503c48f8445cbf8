import asyncio
import json

from hypothesis import given, settings
from hypothesis import strategies as st

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: (
        st.lists(children, max_size=2) | st.dictionaries(st.text(), children, max_size=2)
    ),
    max_leaves=3,
)


async def test_generated_frames_never_close_the_socket(
    open_socket, guest, guest_headers, create_booking, own_plan, list_plan_options
):
    booking = await create_booking(profile=guest)
    option, _ = await list_plan_options(own_plan)
    valid_frames = [
        {"type": "auth", "token": "token"},
        {"type": "join", "room": "booking", "id": str(booking.id)},
        {"type": "leave", "room": "plan", "id": str(own_plan.id)},
        {"type": "message", "bookingId": str(booking.id), "id": str(guest.id), "body": "Hi"},
        {"type": "vote", "token": own_plan.share_token, "optionId": str(option.id)},
    ]
    socket, loop = await open_socket(guest_headers["Authorization"]), asyncio.get_running_loop()

    async def send_and_ping(frame):
        await socket.connection.send(json.dumps(frame))
        await socket.send_frame(type="ping")
        return await socket.receive_frame("pong")

    @settings(max_examples=200)
    @given(st.sampled_from(valid_frames), st.data())
    def check_frame(frame, data):
        mutation = {data.draw(st.sampled_from(sorted(frame))): data.draw(JSON_VALUES)}
        # A server fault would close the socket before the pong.
        answer = asyncio.run_coroutine_threadsafe(send_and_ping(frame | mutation), loop).result()
        assert answer == {"type": "pong"}

    await asyncio.to_thread(check_frame)
