import asyncio
from datetime import timedelta

import pytest

NEW_PIN = "730584"
WRONG_PIN = "905172"


@pytest.fixture
def put_pin(client):
    def put(manager, pin, current_pin=None, headers=None):
        return client.put(
            f"/venues/{manager.venue.id}/door-pin",
            json={"pin": pin, "currentPin": current_pin},
            headers=headers or manager.headers,
        )

    return put


@pytest.fixture
async def reset_headers(door, create_auth_headers):
    return await create_auth_headers(door.manager.profile, is_pin_reset_verified=True)


async def test_first_pin_needs_no_current_pin(put_pin, manager):
    response = await put_pin(manager, "482917")

    assert response.json() == {"pinUpdatedAt": "2027-01-15T17:00:00Z"}


async def test_pin_is_stored_as_argon2id(put_pin, manager, session):
    await put_pin(manager, "482917")

    await session.refresh(manager.venue)
    assert manager.venue.door_pin_hash.startswith("$argon2id$")


@pytest.mark.parametrize("pin", ["123456", "١٢٣٤٥٦", "123 456"])
async def test_weak_pin_is_refused_with_a_reason(put_pin, manager, pin):
    response = await put_pin(manager, pin)

    assert (response.status_code, response.json()["code"]) == (422, "weak_pin")
    assert response.json()["fields"] == {
        "pin": "That PIN is too easy to guess. Avoid runs like 123456."
    }


@pytest.mark.parametrize("pin", ["48291", "4829170", "48291a", "४८२९१७"])
async def test_pin_must_be_6_digits(put_pin, manager, pin):
    assert (await put_pin(manager, pin)).json()["code"] == "invalid_pin"


async def test_current_pin_changes_the_pin(put_pin, door, enter_pin):
    await put_pin(door.manager, NEW_PIN, door.pin)

    assert (await enter_pin(door.pin)).json()["code"] == "wrong_pin"
    assert (await enter_pin(NEW_PIN)).status_code == 200


async def test_wrong_current_pin_changes_nothing(put_pin, door, enter_pin):
    response = await put_pin(door.manager, NEW_PIN, WRONG_PIN)

    assert response.json()["code"] == "wrong_pin"
    assert (await enter_pin(door.pin)).status_code == 200


async def test_concurrent_changes_get_5_attempts(put_pin, door):
    responses = await asyncio.gather(*(put_pin(door.manager, NEW_PIN, WRONG_PIN) for _ in range(8)))

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["pin_locked"] * 4 + ["wrong_pin"] * 4
    assert (await put_pin(door.manager, NEW_PIN, door.pin)).json()["code"] == "pin_locked"


async def test_change_lockout_is_per_manager(put_pin, door, create_manager):
    for _ in range(5):
        await put_pin(door.manager, NEW_PIN, WRONG_PIN)

    response = await put_pin(await create_manager(door.venue), NEW_PIN, door.pin)

    assert response.status_code == 200


async def test_sign_in_factor_does_not_reset_the_pin(put_pin, door):
    response = await put_pin(door.manager, NEW_PIN)

    assert (response.status_code, response.json()["code"]) == (403, "fresh_mfa_required")


async def test_fresh_reset_factor_sets_a_new_pin(put_pin, door, reset_headers, enter_pin):
    await put_pin(door.manager, NEW_PIN, headers=reset_headers)

    assert (await enter_pin(NEW_PIN)).status_code == 200


async def test_reset_factor_expires_after_5_minutes(put_pin, door, reset_headers, clock):
    clock.advance(timedelta(minutes=5))

    response = await put_pin(door.manager, NEW_PIN, headers=reset_headers)

    assert response.json()["code"] == "fresh_mfa_required"


async def test_reset_factor_works_once(put_pin, door, reset_headers):
    await put_pin(door.manager, NEW_PIN, headers=reset_headers)

    response = await put_pin(door.manager, WRONG_PIN, headers=reset_headers)

    assert response.json()["code"] == "fresh_mfa_required"


async def test_weak_pin_does_not_consume_the_reset_factor(put_pin, door, reset_headers):
    await put_pin(door.manager, "123456", headers=reset_headers)

    assert (await put_pin(door.manager, NEW_PIN, headers=reset_headers)).status_code == 200


async def test_reset_clears_a_device_lockout(put_pin, door, reset_headers, enter_pin):
    for _ in range(5):
        await enter_pin(WRONG_PIN)

    await put_pin(door.manager, NEW_PIN, headers=reset_headers)

    assert (await enter_pin(NEW_PIN)).status_code == 200


async def test_change_ends_only_this_venues_door_sessions(put_pin, client, door, create_door):
    doors = [door, await create_door(door.venue), await create_door()]

    await put_pin(door.manager, NEW_PIN, door.pin)

    responses = [await client.get("/door/bookings", headers=door.headers) for door in doors]
    assert [response.status_code for response in responses] == [401, 401, 200]
