import pytest

from sahra.venues.models import VenueStatus


@pytest.fixture
def patch_venue(client, manager):
    path = f"/venues/{manager.venue.id}"
    return lambda **fields: client.patch(path, json=fields, headers=manager.headers)


async def test_manager_lists_own_venues_in_any_status(client, manager, create_venue, add_manager):
    pending_venue = await create_venue(name="Amber Yard", status=VenueStatus.PENDING)
    await add_manager(pending_venue, manager.profile)
    await create_venue(name="Ninth Dune")

    venues = (await client.get("/me/venues", headers=manager.headers)).json()["items"]

    statuses = [(venue["name"], venue["status"]) for venue in venues]
    assert statuses == [("Amber Yard", "pending"), ("Copper Heron", "active")]


async def test_venue_response_omits_the_pin_hash(client, create_manager, create_venue):
    manager = await create_manager(await create_venue(door_pin_hash="stored-hash"))

    response = await client.get("/me/venues", headers=manager.headers)

    assert "Copper Heron" in response.text
    assert "stored-hash" not in response.text


async def test_edited_profile_is_public(client, manager, patch_venue):
    changes = {"name": "Heron & Co", "type": "bar", "district": "JBR", "lat": 25.08, "lng": 55.13}

    await patch_venue(**changes)

    venue = (await client.get(f"/venues/{manager.venue.id}")).json()
    assert {name: venue[name] for name in changes} == changes


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("type", "club"), ("address", "a\0b"), ("lat", 55.27), ("lng", 25.18)],
)
async def test_invalid_value_is_refused_by_field(patch_venue, field, value):
    assert list((await patch_venue(**{field: value})).json()["fields"]) == [field]


async def test_manager_cannot_set_the_status(patch_venue):
    assert (await patch_venue(status="suspended")).json()["status"] == "active"


@pytest.mark.parametrize("status", [VenueStatus.PENDING, VenueStatus.SUSPENDED])
async def test_inactive_venue_is_hidden_from_guests(client, create_venue, create_event, status):
    venue = await create_venue(status=status)
    event = await create_event(venue)

    assert (await client.get("/events?slot=tonight")).json()["items"] == []
    assert (await client.get(f"/events/{event.id}")).status_code == 404
    assert (await client.get(f"/venues/{venue.id}")).status_code == 404


@pytest.mark.parametrize("status", [VenueStatus.PENDING, VenueStatus.SUSPENDED])
async def test_inactive_venue_takes_no_bookings(client, guest_headers, create_venue, status):
    venue_id = str((await create_venue(status=status)).id)
    body = {"id": venue_id, "venueId": venue_id, "date": "2027-01-16", "time": "22:00"}

    response = await client.post("/bookings", json=body | {"partySize": 2}, headers=guest_headers)

    assert response.json()["code"] == "venue_not_found"
