from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.seed.accounts import GUEST_IDS
from dev.seed.listings import COPPER_HERON_ID
from dev.seeding import seed_database
from sahra.bookings.arrivals import list_door_bookings
from sahra.bookings.jobs import mark_no_shows
from sahra.offers.models import Offer
from sahra.plans.models import Plan

# Hours from Friday 21:00 to Saturday 03:00 and to Monday 14:00.
at_off_hours = pytest.mark.parametrize("elapsed_hours", [6, 65])


@pytest.fixture
async def seed_time(context, clock, elapsed_hours):
    clock.advance(timedelta(hours=elapsed_hours))
    await seed_database(context)
    return clock.get_now()


@at_off_hours
async def test_door_login_has_an_offer_to_redeem(session, seed_time):
    offer_id = await session.scalar(
        select(Offer.id).where(
            Offer.venue_id == COPPER_HERON_ID,
            Offer.valid_from <= seed_time,
            Offer.valid_to > seed_time,
        )
    )

    assert offer_id is not None


@at_off_hours
async def test_door_login_has_a_booking_to_mark(session, seed_time):
    bookings = await list_door_bookings(session, venue_id=COPPER_HERON_ID, now=seed_time)

    assert "confirmed" in {booking.status for booking in bookings}


@at_off_hours
async def test_open_plan_takes_a_vote_for_each_option(client, session, guest_headers, seed_time):
    token = await session.scalar(select(Plan.share_token).where(Plan.status == "open"))
    options = (await client.get(f"/plans/{token}")).json()["options"]

    responses = [
        await client.post(
            f"/plans/{token}/vote", json={"optionId": option["id"]}, headers=guest_headers
        )
        for option in options
    ]

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_seeding_a_week_later_notifies_no_invented_guest(context, clock, push_sender):
    await seed_database(context)
    clock.advance(timedelta(weeks=1))

    await seed_database(context)
    await mark_no_shows(context)

    assert {push.profile_id for push in push_sender.pushes}.isdisjoint(GUEST_IDS)
