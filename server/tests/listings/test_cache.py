import asyncio
from datetime import date, timedelta
from unittest.mock import patch

import pytest

from sahra.core.errors import ServiceUnavailableError
from sahra.listings.cache import MAX_ENTRY_COUNT

TONIGHT_URL = "/events?slot=tonight"
MAX_STALENESS = timedelta(seconds=2)


async def test_concurrent_requests_share_one_query(client, create_event, count_queries):
    await create_event()

    with count_queries() as statements:
        responses = await asyncio.gather(*(client.get(TONIGHT_URL) for _ in range(20)))

    assert len(statements) == 1
    assert {len(response.json()["items"]) for response in responses} == {1}


@pytest.mark.parametrize("clock_change", [MAX_STALENESS, -MAX_STALENESS])
async def test_change_is_listed_within_two_seconds(client, clock, create_event, clock_change):
    await client.get(TONIGHT_URL)
    await create_event()

    clock.advance(clock_change)
    response = await client.get(TONIGHT_URL)

    assert len(response.json()["items"]) == 1


async def test_filters_are_cached_separately(client, create_event):
    await create_event(kind="dj")
    await client.get(TONIGHT_URL)

    response = await client.get(f"{TONIGHT_URL}&kind=brunch")

    assert response.json()["items"] == []


async def test_unchanged_listings_answer_304_after_a_rebuild(client, clock, create_event):
    await create_event()
    etag = (await client.get(TONIGHT_URL)).headers["ETag"]
    clock.advance(MAX_STALENESS)

    response = await client.get(TONIGHT_URL, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_changed_listings_answer_200_to_an_old_etag(client, clock, create_event):
    etag = (await client.get(TONIGHT_URL)).headers["ETag"]
    await create_event()
    clock.advance(MAX_STALENESS)

    response = await client.get(TONIGHT_URL, headers={"If-None-Match": etag})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip, deflate, br", "gzip"),
        ("br;q=1.0, gzip;q=0.5", "gzip"),
        ("gzip;q=0, identity", None),
        ("identity", None),
    ],
)
async def test_body_is_gzipped_only_when_accepted(client, accept_encoding, expected_encoding):
    response = await client.get(TONIGHT_URL, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json() == {"items": [], "nextCursor": None}


async def test_clients_must_revalidate(client):
    response = await client.get(TONIGHT_URL)

    assert response.headers["Cache-Control"] == "no-cache"


async def test_entry_count_is_bounded(client, context):
    for day_count in range(MAX_ENTRY_COUNT + 5):
        await client.get(f"/events?night={date(2027, 1, 1) + timedelta(days=day_count)}")

    assert len(context.caches["listings"]) == MAX_ENTRY_COUNT


async def test_failed_query_is_not_cached(client):
    with patch("sahra.listings.cache.list_events", side_effect=ServiceUnavailableError):
        failed_response = await client.get(TONIGHT_URL)

    response = await client.get(TONIGHT_URL)

    assert (failed_response.status_code, response.status_code) == (503, 200)
