from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.seed.accounts import seed_accounts
from dev.seed.listings import seed_listings
from sahra.events.models import Event

SAMPLE_INTERVAL = timedelta(minutes=175)
SAMPLE_COUNT = 58


@pytest.fixture
def run_seed(session, clock):
    async def seed_now():
        await seed_accounts(session, clock.get_now())
        await seed_listings(session, clock.get_now())
        await session.commit()

    return seed_now


async def test_every_segment_has_listings_throughout_a_week(client, clock, run_seed):
    await run_seed()

    for _ in range(SAMPLE_COUNT):
        for query in ("slot=tonight&includeLive=true", "slot=weekend", "slot=live"):
            items = (await client.get(f"/events?{query}")).json()["items"]
            assert len(items) >= 2, f"{query} at {clock.get_now()}"
        clock.advance(SAMPLE_INTERVAL)


async def test_seeding_twice_adds_no_rows(session, run_seed):
    await run_seed()
    event_count = await session.scalar(select(func.count(Event.id)))

    await run_seed()

    assert await session.scalar(select(func.count(Event.id))) == event_count


async def test_seeding_later_adds_nights_and_keeps_other_rows(
    client, clock, run_seed, create_event
):
    await run_seed()
    own_event = await create_event()
    clock.advance(timedelta(days=90))

    await run_seed()

    assert (await client.get("/events?slot=tonight")).json()["items"]
    assert (await client.get(f"/events/{own_event.id}")).status_code == 200
