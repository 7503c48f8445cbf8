from datetime import timedelta
from uuid import uuid4

import pytest

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
PUBLIC_VENUE_FIELDS = {"id", "name", "type", "address", "district", "lat", "lng", "photos"}


async def fetch_titles(client, url, field):
    response = await client.get(url)
    return [item["title"] for item in response.json()[field]]


def get_refusal(response):
    return response.status_code, response.json()["code"]


async def test_event_includes_its_venue_and_offers(client, create_event, create_offer):
    event = await create_event()
    offer = await create_offer(event=event)

    body = (await client.get(f"/events/{event.id}")).json()

    assert (body["title"], body["description"]) == (event.title, event.description)
    assert body["venue"]["name"] == "Copper Heron"
    assert [(item["id"], item["savingAmount"]) for item in body["offers"]] == [
        (str(offer.id), "50.00")
    ]


async def test_only_public_venue_fields_are_sent(client, create_venue, create_event, create_offer):
    venue = await create_venue(door_pin_hash="hash")
    event = await create_event(venue)
    offer = await create_offer(venue)

    event_body = (await client.get(f"/events/{event.id}")).json()
    offer_body = (await client.get(f"/offers/{offer.id}")).json()
    venue_body = (await client.get(f"/venues/{venue.id}")).json()

    assert set(event_body["venue"]) == set(offer_body["venue"]) == PUBLIC_VENUE_FIELDS
    assert set(venue_body) == PUBLIC_VENUE_FIELDS | {"events", "offers"}


@pytest.mark.parametrize(
    ("from_hour", "to_hour", "expected_count"), [(-1, 0, 0), (-1, 1, 1), (3, 9, 1), (4, 9, 0)]
)
async def test_venue_wide_offer_appears_on_overlapping_events(
    client, create_venue, create_event, create_offer, from_hour, to_hour, expected_count
):
    venue = await create_venue()
    event = await create_event(venue)
    await create_offer(
        venue,
        valid_from=event.starts_at + from_hour * HOUR,
        valid_to=event.starts_at + to_hour * HOUR,
    )

    assert len(await fetch_titles(client, f"/events/{event.id}", "offers")) == expected_count


async def test_event_omits_offers_of_other_events_and_venues(
    client, create_venue, create_event, create_offer
):
    venue = await create_venue()
    event = await create_event(venue)
    await create_offer(event=await create_event(venue))
    await create_offer(await create_venue())

    assert await fetch_titles(client, f"/events/{event.id}", "offers") == []


async def test_event_omits_ended_offers(client, clock, create_event, create_offer):
    event = await create_event()
    await create_offer(event=event, valid_to=clock.get_now())

    assert await fetch_titles(client, f"/events/{event.id}", "offers") == []


@pytest.mark.parametrize(
    ("status", "expected_code"), [("draft", "event_not_found"), ("cancelled", "event_cancelled")]
)
async def test_unpublished_event_is_refused(client, create_event, status, expected_code):
    event = await create_event(status=status)

    assert get_refusal(await client.get(f"/events/{event.id}")) == (404, expected_code)


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_inactive_venue_hides_everything(
    client, create_venue, create_event, create_offer, status
):
    venue = await create_venue(status=status)
    event = await create_event(venue)
    offer = await create_offer(venue)

    assert get_refusal(await client.get(f"/venues/{venue.id}")) == (404, "venue_not_found")
    assert get_refusal(await client.get(f"/events/{event.id}")) == (404, "event_not_found")
    assert get_refusal(await client.get(f"/offers/{offer.id}")) == (404, "offer_not_found")


@pytest.mark.parametrize("resource", ["event", "venue", "offer"])
async def test_unknown_id_is_not_found(client, resource):
    response = await client.get(f"/{resource}s/{uuid4()}")

    assert get_refusal(response) == (404, f"{resource}_not_found")


async def test_venue_lists_its_published_events_of_the_next_30_days(
    client, clock, create_venue, create_event
):
    venue = await create_venue()
    now = clock.get_now()
    await create_event(venue, title="Ended", starts_at=now - 5 * HOUR)
    await create_event(venue, title="Running", starts_at=now - HOUR)
    await create_event(venue, title="Draft", status="draft")
    await create_event(venue, title="Day 30", starts_at=now + 30 * DAY)
    await create_event(venue, title="Day 31", starts_at=now + 31 * DAY)
    await create_event(title="Other venue")

    assert await fetch_titles(client, f"/venues/{venue.id}", "events") == ["Running", "Day 30"]


async def test_venue_lists_its_current_venue_wide_offers(
    client, clock, create_venue, create_event, create_offer
):
    venue = await create_venue()
    await create_offer(venue, title="Current")
    await create_offer(venue, title="Ended", valid_to=clock.get_now())
    await create_offer(venue, title="Inactive", active=False)
    await create_offer(event=await create_event(venue), title="Of an event")

    assert await fetch_titles(client, f"/venues/{venue.id}", "offers") == ["Current"]


async def test_offer_opens_after_its_validity(client, clock, create_offer):
    offer = await create_offer(valid_to=clock.get_now())

    assert (await client.get(f"/offers/{offer.id}")).json()["terms"] == offer.terms


@pytest.mark.parametrize("status", ["draft", "cancelled"])
async def test_offer_of_unpublished_event_is_not_found(client, create_event, create_offer, status):
    offer = await create_offer(event=await create_event(status=status))

    assert get_refusal(await client.get(f"/offers/{offer.id}")) == (404, "offer_not_found")
