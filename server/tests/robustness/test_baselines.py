"""A benchmark's ratio means something only while its baseline does the product's work."""

from operator import itemgetter

import httpx2
import pytest

from benchmarks import baselines
from benchmarks.dataset import execute_sql, load_dataset
from benchmarks.environment import START_TIME
from benchmarks.listings import PATHS
from sahra.app import create_app


@pytest.fixture
async def baseline_client(settings, email_sender, push_sender, clock):
    clock.set_now(START_TIME)
    await load_dataset(settings.database_url, START_TIME, venue_count=3)
    # The conventional baseline loads only the offers that belong to an event.
    await execute_sql(settings.database_url, "DELETE FROM offers WHERE event_id IS NULL")
    app = create_app(settings, email_sender, push_sender, clock)
    app.include_router(baselines.router)
    yield httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver")
    await app.state.context.engine.dispose()


async def test_listing_baselines_return_the_rows_of_the_product(baseline_client):
    listings = {
        name: sorted((await baseline_client.get(path)).json()["items"], key=itemgetter("id"))
        for name, path in PATHS.items()
    }

    assert len(listings["product"]) == 9
    assert listings == dict.fromkeys(PATHS, listings["product"])
