from datetime import timedelta

import pytest

from sahra.listings.schemas import Listing

HOUR = timedelta(hours=1)


async def fetch_items(client, query="slot=tonight"):
    response = await client.get(f"/events?{query}")
    assert response.status_code == 200
    return response.json()["items"]


async def test_listing_describes_event_venue_and_offer(
    client, create_venue, create_event, create_offer
):
    venue = await create_venue(photos=["/photos/first", "/photos/second"])
    event = await create_event(venue, title="ليلة العود 🎶")
    await create_offer(event=event)

    assert await fetch_items(client) == [
        {
            "id": str(event.id),
            "title": "ليلة العود 🎶",
            "kind": "live_music",
            "performer": "Layal Qasrani Trio",
            "startsAt": "2027-01-15T18:00:00Z",
            "endsAt": "2027-01-15T22:00:00Z",
            "venueId": str(venue.id),
            "venueName": "Copper Heron",
            "district": "Business Bay",
            "lat": 25.1857,
            "lng": 55.2766,
            "photoUrl": "/photos/first",
            "offerTitle": "25% off food",
            "offerValidTo": "2027-01-16T04:00:00Z",
        }
    ]


async def test_listing_matches_the_published_schema(client, create_event):
    await create_event()

    [item] = await fetch_items(client)

    assert Listing.model_validate(item).model_dump(mode="json") == item


async def test_listings_are_sorted_by_venue_then_start(client, clock, create_venue, create_event):
    now = clock.get_now()
    venue = await create_venue(name="Copper Heron")
    await create_event(await create_venue(name="Ninth Dune"), title="Third", starts_at=now + HOUR)
    await create_event(venue, title="Second", starts_at=now + 3 * HOUR)
    await create_event(venue, title="First", starts_at=now + 2 * HOUR)

    assert [item["title"] for item in await fetch_items(client)] == ["First", "Second", "Third"]


@pytest.mark.parametrize("kind", ["live_music", "dj", "ladies_night", "brunch"])
async def test_kind_selects_only_that_kind(client, create_event, kind):
    for event_kind in ("live_music", "dj", "ladies_night", "brunch"):
        await create_event(kind=event_kind)

    items = await fetch_items(client, f"slot=tonight&kind={kind}")

    assert [item["kind"] for item in items] == [kind]


@pytest.mark.parametrize("status", ["draft", "cancelled"])
async def test_unpublished_event_is_not_listed(client, create_event, status):
    await create_event(status=status)

    assert await fetch_items(client) == []


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_event_of_inactive_venue_is_not_listed(client, create_venue, create_event, status):
    await create_event(await create_venue(status=status))

    assert await fetch_items(client) == []


async def test_badge_shows_the_offer_that_lasts_longest(client, create_event, create_offer):
    event = await create_event()
    await create_offer(event=event, title="Early", percent=90, valid_to=event.starts_at + HOUR)
    await create_offer(event=event, title="All night", valid_to=event.ends_at)

    [item] = await fetch_items(client)

    assert item["offerTitle"] == "All night"


async def test_inactive_offer_has_no_badge(client, create_event, create_offer):
    await create_offer(event=await create_event(), active=False)

    [item] = await fetch_items(client)

    assert item["offerTitle"] is None


async def test_any_number_of_listings_takes_one_query(
    client, create_event, create_offer, count_queries
):
    for _ in range(5):
        await create_offer(event=await create_event())

    with count_queries() as statements:
        items = await fetch_items(client)

    assert (len(items), len(statements)) == (5, 1)


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ("slot=tomorrow", "slot"),
        ("kind=karaoke", "kind"),
        ("night=2027-02-30", "night"),
        ("night=9999-12-31", "night"),
        ("slot=live&night=2027-01-16", "night"),
    ],
)
async def test_invalid_query_names_the_parameter(client, query, field):
    response = await client.get(f"/events?{query}")

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("query", ["slot=tonight&kind=", "slot=&kind="])
async def test_parameter_without_a_value_is_ignored(client, create_event, query):
    event = await create_event()

    response = await client.get(f"/events?{query}")

    assert [listing["id"] for listing in response.json()["items"]] == [str(event.id)]
