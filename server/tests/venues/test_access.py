"""Every venue call needs membership of that venue and a session that passed the second factor."""

from collections import defaultdict
from uuid import uuid4

import pytest

from sahra.venues.models import VenueStatus

# Calls that are addressed by a record's id, and not under /venues/{venue_id}.
RECORD_CALLS = {
    ("PATCH", "/events/{event_id}"),
    ("DELETE", "/events/{event_id}"),
    ("PATCH", "/offers/{offer_id}"),
    ("DELETE", "/offers/{offer_id}"),
}
PUBLIC_CALLS = {("GET", "/venues/{venue_id}")}


def list_venue_calls(openapi):
    calls = {
        (method.upper(), path)
        for path, operations in openapi["paths"].items()
        for method in operations
        if path.startswith("/venues/{venue_id}")
    }
    return sorted((calls | RECORD_CALLS) - PUBLIC_CALLS)


@pytest.fixture
async def path_parameters(manager, create_event, create_offer):
    event = await create_event(manager.venue)
    offer = await create_offer(event=event)
    return defaultdict(uuid4, venue_id=manager.venue.id, event_id=event.id, offer_id=offer.id)


@pytest.fixture
async def create_caller_headers(session, manager, guest, create_manager, create_auth_headers):
    async def create(caller):
        if caller == "guest":
            return await create_auth_headers(guest)
        if caller == "other_manager":
            return (await create_manager()).headers
        if caller == "manager_without_mfa":
            return await create_auth_headers(manager.profile, is_mfa_verified=False)
        manager.venue.status = VenueStatus(caller.removesuffix("_manager"))
        await session.commit()
        return manager.headers

    return create


@pytest.mark.parametrize(
    ("caller", "expected_code"),
    [
        ("guest", "not_venue_manager"),
        ("other_manager", "not_venue_manager"),
        ("manager_without_mfa", "mfa_required"),
        ("pending_manager", "venue_not_active"),
        ("suspended_manager", "venue_not_active"),
    ],
)
async def test_every_venue_call_is_refused(
    app, client, path_parameters, create_caller_headers, caller, expected_code
):
    headers = await create_caller_headers(caller)
    calls = list_venue_calls(app.openapi())

    refusals = {}
    for method, path in calls:
        response = await client.request(method, path.format_map(path_parameters), headers=headers)
        refusals[method, path] = (response.status_code, response.json().get("code"))

    assert ("POST", "/venues/{venue_id}/events") in refusals
    assert refusals == dict.fromkeys(calls, (403, expected_code))


@pytest.mark.parametrize("record_path", ["/events/{event_id}", "/offers/{offer_id}"])
async def test_record_cannot_be_read_through_another_venue(
    client, create_manager, path_parameters, record_path
):
    other = await create_manager()
    path = f"/venues/{other.venue.id}" + record_path.format_map(path_parameters)

    assert (await client.get(path, headers=other.headers)).status_code == 404
