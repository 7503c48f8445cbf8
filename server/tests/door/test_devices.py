from sqlalchemy import delete

from sahra.door import devices
from sahra.venues.models import VenueMember


def build_path(venue):
    return f"/venues/{venue.id}/door-devices"


async def test_paired_device_is_listed_without_its_token(client, manager, create_door):
    await create_door()
    path = build_path(manager.venue)
    pairing = await client.post(path, json={"name": " Terrace iPad "}, headers=manager.headers)

    response = await client.get(path, headers=manager.headers)

    assert response.json()["items"] == [
        {
            "id": pairing.json()["id"],
            "name": "Terrace iPad",
            "pairedBy": manager.profile.display_name,
            "pairedAt": "2027-01-15T17:00:00Z",
            "lastOpenedAt": None,
        }
    ]


async def test_door_mode_needs_a_pin_to_be_set(client, manager):
    pairing = await client.post(
        build_path(manager.venue), json={"name": "Terrace"}, headers=manager.headers
    )

    response = await client.post(
        "/door/sessions", json={"deviceToken": pairing.json()["deviceToken"], "pin": "482917"}
    )

    assert response.json()["code"] == "pin_not_set"


async def test_pairing_past_the_device_limit_is_refused(client, door, monkeypatch):
    monkeypatch.setattr(devices, "MAX_DEVICE_COUNT", 1)

    response = await client.post(
        build_path(door.venue), json={"name": "Terrace"}, headers=door.manager.headers
    )

    assert response.json()["code"] == "door_device_limit"


async def test_unpairing_ends_the_session_and_the_pairing(client, door, enter_pin):
    await client.delete(f"{build_path(door.venue)}/{door.device_id}", headers=door.manager.headers)

    assert (await client.get("/door/bookings", headers=door.headers)).status_code == 401
    assert (await enter_pin(door.pin)).json()["code"] == "device_not_paired"


async def test_manager_cannot_unpair_another_venues_device(client, door, manager):
    await client.delete(f"{build_path(manager.venue)}/{door.device_id}", headers=manager.headers)

    assert (await client.get("/door/bookings", headers=door.headers)).status_code == 200


async def test_removing_a_manager_unpairs_only_their_devices(client, session, door, create_door):
    colleague_door = await create_door(door.venue)

    await session.execute(delete(VenueMember).filter_by(profile_id=door.manager.profile.id))
    await session.commit()

    assert (await client.get("/door/bookings", headers=door.headers)).status_code == 401
    assert (await client.get("/door/bookings", headers=colleague_door.headers)).status_code == 200


async def test_pairing_survives_the_managers_sign_out(client, door):
    pairing = await client.post(
        build_path(door.venue), json={"name": "Terrace"}, headers=door.manager.headers
    )
    await client.post("/auth/sign-out", headers=door.manager.headers)

    response = await client.post(
        "/door/sessions", json={"deviceToken": pairing.json()["deviceToken"], "pin": door.pin}
    )

    assert response.status_code == 200
