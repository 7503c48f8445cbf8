from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.listings import COPPER_HERON_ID, seed_listings
from sahra.bookings.models import Booking
from sahra.bookings.queries import is_waiting_request


@pytest.mark.parametrize("elapsed_hours", [0, 5, 7 * 24 + 14])
async def test_reseeding_leaves_waiting_requests_at_any_hour(session, clock, elapsed_hours):
    first_time = clock.get_now()
    for now in (first_time, first_time + timedelta(hours=elapsed_hours)):
        for seed in (seed_accounts, seed_listings, seed_bookings):
            await seed(session, now)

    request_count = await session.scalar(
        select(func.count()).where(Booking.venue_id == COPPER_HERON_ID, is_waiting_request(now))
    )
    assert request_count == 3
