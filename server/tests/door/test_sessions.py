import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sahra.door.models import DoorDevice
from sahra.door.pin_attempts import LOCKOUT_DURATION
from sahra.venues.models import VenueStatus

WRONG_PIN = "905172"
CLOSE_PATH = "/door/sessions/close"


@pytest.fixture
def is_token_accepted(client):
    async def check(token):
        response = await client.get("/door/bookings", headers={"Authorization": f"Bearer {token}"})
        return response.status_code == 200

    return check


@pytest.mark.parametrize(
    "pin", ["482917", "٤٨٢٩١٧", "۴۸۲۹۱۷", "482 917", "482-917", "\u200f٤٨٢٩١٧"]
)
async def test_pin_opens_door_mode(enter_pin, is_token_accepted, pin):
    assert await is_token_accepted((await enter_pin(pin)).json()["token"])


async def test_new_session_replaces_the_previous_one(enter_pin, is_token_accepted, door):
    await enter_pin(door.pin)

    assert not await is_token_accepted(door.token)


async def test_unknown_device_is_refused(client):
    response = await client.post(
        "/door/sessions", json={"deviceToken": "device_x", "pin": "482917"}
    )

    assert response.json()["code"] == "device_not_paired"


async def test_wrong_pin_states_the_remaining_attempts(enter_pin):
    details = [(await enter_pin(WRONG_PIN)).json()["detail"] for _ in range(4)]

    assert (details[0], details[3]) == ("Wrong PIN. 4 tries left.", "Wrong PIN. 1 try left.")


async def test_5_failures_lock_out_the_correct_pin_for_5_minutes(enter_pin, door, clock):
    for _ in range(5):
        await enter_pin(WRONG_PIN)

    clock.advance(timedelta(seconds=21))
    locked_response = await enter_pin(door.pin)
    clock.advance(timedelta(seconds=279))

    assert locked_response.json()["code"] == "pin_locked"
    assert locked_response.json()["retryAfterSeconds"] == 279
    assert (await enter_pin(door.pin)).status_code == 200


async def test_entering_and_leaving_share_one_counter(enter_pin):
    for _ in range(4):
        await enter_pin(WRONG_PIN)

    assert (await enter_pin(WRONG_PIN, path=CLOSE_PATH)).json()["code"] == "pin_locked"


async def test_success_resets_the_counter(enter_pin, door):
    await enter_pin(WRONG_PIN)
    await enter_pin(door.pin)

    assert (await enter_pin(WRONG_PIN)).json()["detail"] == "Wrong PIN. 4 tries left."


async def test_lockout_is_per_device(enter_pin, door, create_door):
    for _ in range(5):
        await enter_pin(WRONG_PIN)

    assert (await enter_pin(door.pin, door=await create_door(door.venue))).status_code == 200


async def test_concurrent_requests_get_5_attempts(enter_pin, session):
    responses = await asyncio.gather(*(enter_pin(WRONG_PIN) for _ in range(12)))

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["pin_locked"] * 8 + ["wrong_pin"] * 4
    assert await session.scalar(select(DoorDevice.failure_count)) == 5


async def test_30_failures_unpair_the_device(enter_pin, is_token_accepted, door, clock):
    codes = []
    for _ in range(30):
        codes.append((await enter_pin(WRONG_PIN)).json()["code"])
        clock.advance(LOCKOUT_DURATION)

    assert codes.index("device_not_paired") == 29
    assert (await enter_pin(door.pin)).json()["code"] == "device_not_paired"
    assert not await is_token_accepted(door.token)


async def test_leaving_with_the_pin_ends_the_session(enter_pin, is_token_accepted, door):
    assert (await enter_pin(door.pin, path=CLOSE_PATH)).status_code == 204
    assert not await is_token_accepted(door.token)


async def test_leaving_with_a_wrong_pin_keeps_the_session(enter_pin, is_token_accepted, door):
    assert (await enter_pin(WRONG_PIN, path=CLOSE_PATH)).status_code == 403
    assert await is_token_accepted(door.token)


async def test_session_expires_after_30_days(is_token_accepted, door, clock):
    clock.advance(timedelta(days=30))

    assert not await is_token_accepted(door.token)


async def test_suspension_ends_and_blocks_door_mode(enter_pin, is_token_accepted, door, session):
    door.venue.status = VenueStatus.SUSPENDED
    await session.commit()

    assert not await is_token_accepted(door.token)
    assert (await enter_pin(door.pin)).json()["code"] == "venue_not_active"


async def test_entering_clears_second_factor_only_on_this_device(
    enter_pin, client, door, create_auth_headers
):
    other_device_headers = await create_auth_headers(door.manager.profile)
    path = f"/venues/{door.venue.id}/door-devices"

    await enter_pin(door.pin, headers=door.manager.headers)

    assert (await client.get(path, headers=door.manager.headers)).json()["code"] == "mfa_required"
    assert (await client.get(path, headers=other_device_headers)).status_code == 200


async def test_entering_clears_second_factor_of_the_pairing_session(client, door):
    path = f"/venues/{door.venue.id}/door-devices"
    pairing = await client.post(path, json={"name": "Terrace"}, headers=door.manager.headers)

    await client.post(
        "/door/sessions", json={"deviceToken": pairing.json()["deviceToken"], "pin": door.pin}
    )

    assert (await client.get(path, headers=door.manager.headers)).json()["code"] == "mfa_required"
