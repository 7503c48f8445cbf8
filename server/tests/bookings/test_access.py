from uuid import uuid4

import pytest

from sahra.bookings.access import can_access_booking
from sahra.venues.models import VenueStatus

OPERATIONS = [
    ("GET", "", None),
    ("PATCH", "", {"status": "cancelled"}),
    ("PATCH", "", {"status": "confirmed"}),
    ("GET", "/messages", None),
    ("POST", "/messages", {"id": str(uuid4()), "body": "Hello"}),
    ("POST", "/messages/read", {"sequence": 1}),
    ("POST", "/reports", {}),
]


@pytest.fixture
def collect_status_codes(client):
    async def collect(booking_id, headers):
        responses = [
            await client.request(
                method, f"/bookings/{booking_id}{path}", json=body, headers=headers
            )
            for method, path, body in OPERATIONS
        ]
        return {response.status_code for response in responses}

    return collect


def test_operations_cover_every_booking_route(app):
    prefix = "/bookings/{booking_id}"
    documented_operations = {
        (method.upper(), path.removeprefix(prefix))
        for path, methods in app.openapi()["paths"].items()
        if path.startswith(prefix)
        for method in methods
    }

    assert documented_operations == {(method, path) for method, path, _ in OPERATIONS}


async def test_another_guest_reaches_nothing(
    collect_status_codes, booking, create_profile, create_auth_headers
):
    headers = await create_auth_headers(await create_profile())

    assert await collect_status_codes(booking.id, headers) == {404}


async def test_manager_of_another_venue_reaches_nothing(
    collect_status_codes, booking, create_manager
):
    other_manager = await create_manager()

    assert await collect_status_codes(booking.id, other_manager.headers) == {404}


async def test_manager_without_the_second_factor_reaches_nothing(
    collect_status_codes, booking, manager, create_auth_headers
):
    headers = await create_auth_headers(manager.profile, is_mfa_verified=False)

    assert await collect_status_codes(booking.id, headers) == {403}


async def test_manager_of_a_suspended_venue_reaches_nothing(
    collect_status_codes, booking, manager, session
):
    manager.venue.status = VenueStatus.SUSPENDED
    await session.commit()

    assert await collect_status_codes(booking.id, manager.headers) == {404}


async def test_unknown_id_is_not_found(collect_status_codes, guest_headers):
    assert await collect_status_codes(uuid4(), guest_headers) == {404}


async def test_guest_cannot_read_the_venue_side(client, booking, guest_headers):
    response = await client.get(f"/bookings/{booking.id}?side=venue", headers=guest_headers)

    assert response.status_code == 404


async def test_guest_cannot_write_as_the_venue(client, booking, guest_headers):
    body = {"id": str(uuid4()), "body": "Confirmed", "side": "venue"}

    response = await client.post(
        f"/bookings/{booking.id}/messages", json=body, headers=guest_headers
    )

    assert response.status_code == 404


async def test_room_admits_only_participants(session, booking, guest, manager, create_manager):
    profiles = [guest, manager.profile, (await create_manager()).profile]

    results = [
        await can_access_booking(session, booking_id=booking.id, profile_id=profile.id)
        for profile in profiles
    ]

    assert results == [True, True, False]
