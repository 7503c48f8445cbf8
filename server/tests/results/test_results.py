from datetime import date, time, timedelta
from decimal import Decimal

import pytest

from sahra.core.dubai_time import combine_dubai

FRIDAY = date(2027, 1, 15)
SATURDAY = date(2027, 1, 16)
EMPTY_FIGURES = {
    "bookingCount": 0,
    "guestCount": 0,
    "arrivalCount": 0,
    "noShowCount": 0,
    "redemptionCount": 0,
    "savedAmount": "0.00",
}


def get_evening(night_age):
    return combine_dubai(FRIDAY - timedelta(days=night_age), time(22))


@pytest.fixture
def request_results(client, manager):
    async def request(**params):
        path = f"/venues/{manager.venue.id}/results"
        return await client.get(path, params=params, headers=manager.headers)

    return request


@pytest.fixture
def get_results(request_results):
    async def get(**params):
        response = await request_results(**params)
        assert response.status_code == 200
        return response.json()

    return get


@pytest.fixture
async def offer(create_offer, manager):
    return await create_offer(venue=manager.venue)


async def test_new_venue_has_zero_figures(get_results):
    results = await get_results()

    assert (results["totals"], results["topNights"], results["topOffers"]) == (
        EMPTY_FIGURES,
        [],
        [],
    )


@pytest.mark.parametrize(("days", "first_night"), [(7, "2027-01-09"), (30, "2026-12-17")])
async def test_period_lists_every_night_up_to_tonight(get_results, days, first_night):
    nights = [result["night"] for result in (await get_results(days=days))["nights"]]

    assert (len(nights), nights[0], nights[-1]) == (days, first_night, "2027-01-15")


@pytest.mark.parametrize("days", ["0", "8", "100000", "week"])
async def test_other_periods_are_refused(request_results, days):
    response = await request_results(days=days)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["days"])


async def test_tonight_counts_bookings_by_status(get_results, create_booking, manager):
    statuses = ["requested", "confirmed", "confirmed", "arrived", "no_show", "cancelled"]
    for status in statuses:
        await create_booking(venue=manager.venue, status=status)
    await create_booking(venue=manager.venue, status="declined", starts_at=get_evening(1))

    tonight = (await get_results())["tonight"]

    assert tonight["bookingCount"] == 6
    assert tonight["statusCounts"] == {
        "requested": 1,
        "confirmed": 2,
        "arrived": 1,
        "noShow": 1,
        "declined": 0,
        "cancelled": 1,
    }


async def test_guest_count_includes_only_arrivals(get_results, create_booking, manager):
    await create_booking(venue=manager.venue, status="arrived", party_size=6)
    await create_booking(venue=manager.venue, status="arrived", party_size=2)
    await create_booking(venue=manager.venue, status="confirmed", party_size=9)

    tonight = (await get_results())["tonight"]

    assert (tonight["arrivalCount"], tonight["guestCount"]) == (2, 8)


@pytest.mark.parametrize(("saturday_time", "expected_count"), [(time(5, 59), 1), (time(6), 0)])
async def test_night_includes_bookings_until_six(
    get_results, create_booking, manager, saturday_time, expected_count
):
    await create_booking(venue=manager.venue, starts_at=combine_dubai(SATURDAY, saturday_time))

    assert (await get_results())["totals"]["bookingCount"] == expected_count


@pytest.mark.parametrize(
    ("saturday_time", "expected_night"), [(time(5, 59), "2027-01-15"), (time(6), "2027-01-16")]
)
async def test_tonight_changes_at_six(get_results, clock, saturday_time, expected_night):
    clock.set_now(combine_dubai(SATURDAY, saturday_time))

    assert (await get_results())["tonight"]["night"] == expected_night


async def test_only_confirmed_redemptions_count(get_results, create_redemption, offer):
    await create_redemption(offer=offer, saved_amount=Decimal("49.50"))
    await create_redemption(offer=offer, saved_amount=Decimal("0.75"))
    await create_redemption(offer=offer, status="rejected")

    tonight = (await get_results())["tonight"]

    assert (tonight["redemptionCount"], tonight["savedAmount"]) == (2, "50.25")


@pytest.mark.parametrize(("days", "night_count"), [(7, 2), (30, 4)])
async def test_totals_sum_the_nights_of_the_period(
    get_results, create_booking, create_redemption, manager, offer, days, night_count
):
    for night_age in [0, 6, 7, 29, 30]:
        evening = get_evening(night_age)
        await create_booking(venue=manager.venue, starts_at=evening, status="arrived", party_size=3)
        await create_booking(venue=manager.venue, starts_at=evening, status="no_show")
        await create_redemption(offer=offer, redeemed_at=evening)

    assert (await get_results(days=days))["totals"] == {
        "bookingCount": 2 * night_count,
        "guestCount": 3 * night_count,
        "arrivalCount": night_count,
        "noShowCount": night_count,
        "redemptionCount": night_count,
        "savedAmount": f"{50 * night_count}.00",
    }


async def test_other_venues_are_excluded(
    get_results, create_booking, create_event, create_redemption
):
    await create_booking(event=await create_event(), status="arrived")
    await create_redemption()

    results = await get_results()

    assert results["totals"] == EMPTY_FIGURES
    assert results["topNights"] == results["topOffers"] == []


async def test_top_nights_combine_events_of_one_title(
    get_results, create_booking, create_event, manager
):
    for night_age, title in [(0, "Late Keys"), (1, "Oud After Dark"), (8, "Oud After Dark")]:
        evening = get_evening(night_age)
        event = await create_event(venue=manager.venue, title=title, starts_at=evening)
        await create_booking(event=event, starts_at=evening, status="arrived", party_size=5)

    assert (await get_results(days=30))["topNights"] == [
        {"title": "Oud After Dark", "bookingCount": 2, "guestCount": 10},
        {"title": "Late Keys", "bookingCount": 1, "guestCount": 5},
    ]


async def test_top_offers_are_the_three_most_redeemed(
    get_results, create_offer, create_redemption, manager
):
    for title, redemption_count in [("A", 1), ("B", 4), ("C", 2), ("D", 3)]:
        offer = await create_offer(venue=manager.venue, title=title)
        for _ in range(redemption_count):
            await create_redemption(offer=offer)

    assert (await get_results())["topOffers"] == [
        {"title": "B", "redemptionCount": 4, "savedAmount": "200.00"},
        {"title": "D", "redemptionCount": 3, "savedAmount": "150.00"},
        {"title": "C", "redemptionCount": 2, "savedAmount": "100.00"},
    ]


async def test_editing_an_offer_changes_no_result(get_results, create_redemption, offer, session):
    await create_redemption(offer=offer)
    expected_results = await get_results()

    offer.title = "Half-price food"
    offer.percent = 50
    await session.commit()

    assert await get_results() == expected_results


async def test_query_count_does_not_grow_with_rows(
    get_results, count_queries, create_booking, create_event, create_redemption, manager, offer
):
    with count_queries() as initial_statements:
        await get_results(days=30)
    for night_age in range(5):
        evening = get_evening(night_age)
        event = await create_event(venue=manager.venue, title=f"Night {night_age}")
        await create_booking(event=event, starts_at=evening)
        await create_redemption(offer=offer, redeemed_at=evening)

    with count_queries() as statements:
        await get_results(days=30)

    assert len(statements) == len(initial_statements)
