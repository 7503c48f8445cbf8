from datetime import timedelta
from decimal import Decimal

import pytest

HOUR = timedelta(hours=1)


@pytest.fixture
def list_guest_bookings(client, guest_headers):
    async def list_bookings(**params):
        return (await client.get("/bookings", params=params, headers=guest_headers)).json()

    return list_bookings


@pytest.fixture
def list_venue_bookings(client, manager):
    async def list_bookings(view):
        path = f"/venues/{manager.venue.id}/bookings"
        return (await client.get(path, params={"view": view}, headers=manager.headers)).json()

    return list_bookings


@pytest.fixture
def create_booking_at(create_booking, manager, guest, clock):
    async def create(offset, **columns):
        starts_at = clock.get_now() + offset
        return await create_booking(manager.venue, guest, starts_at=starts_at, **columns)

    return create


def list_ids(page):
    return [item["id"] for item in page["items"]]


@pytest.mark.parametrize(
    ("status", "offset", "expected_period", "expected_view"),
    [
        ("requested", HOUR, "upcoming", "requests"),
        ("requested", 0 * HOUR, "past", "past"),
        ("confirmed", -2 * HOUR, "upcoming", "confirmed"),
        ("confirmed", -3 * HOUR, "past", "past"),
        ("arrived", 0 * HOUR, "past", "past"),
        ("declined", HOUR, "past", "past"),
        ("cancelled", HOUR, "past", "past"),
        ("no_show", -4 * HOUR, "past", "past"),
    ],
)
async def test_booking_is_in_one_list_of_each_side(
    list_guest_bookings,
    list_venue_bookings,
    create_booking_at,
    status,
    offset,
    expected_period,
    expected_view,
):
    await create_booking_at(offset, status=status)

    periods = [
        name for name in ("upcoming", "past") if list_ids(await list_guest_bookings(period=name))
    ]
    views = [
        name
        for name in ("requests", "confirmed", "past")
        if list_ids(await list_venue_bookings(name))
    ]
    assert (periods, views) == ([expected_period], [expected_view])


async def test_lists_exclude_other_guests_and_other_venues(
    list_guest_bookings, list_venue_bookings, create_booking
):
    await create_booking()

    assert list_ids(await list_guest_bookings()) == []
    assert list_ids(await list_venue_bookings("requests")) == []


async def test_requests_are_soonest_first(list_venue_bookings, create_booking_at):
    later = await create_booking_at(5 * HOUR)
    sooner = await create_booking_at(HOUR)

    assert list_ids(await list_venue_bookings("requests")) == [str(sooner.id), str(later.id)]


async def test_past_pages_are_latest_first_without_gaps(list_guest_bookings, create_booking_at):
    bookings = [await create_booking_at(-hours * HOUR) for hours in (1, 2, 2)]
    bookings.sort(key=lambda booking: (booking.starts_at, booking.id), reverse=True)

    first_page = await list_guest_bookings(period="past", limit=2)
    last_page = await list_guest_bookings(period="past", limit=2, cursor=first_page["nextCursor"])

    assert list_ids(first_page) + list_ids(last_page) == [str(item.id) for item in bookings]
    assert last_page["nextCursor"] is None


async def test_filters_by_venue_and_night(
    list_guest_bookings, create_booking_at, create_booking, guest, manager
):
    after_midnight = await create_booking_at(4 * HOUR)
    await create_booking_at(24 * HOUR)
    await create_booking(profile=guest)

    page = await list_guest_bookings(venueId=str(manager.venue.id), night="2027-01-15")

    assert list_ids(page) == [str(after_midnight.id)]


async def test_each_side_counts_the_unread_messages_of_the_other(
    list_guest_bookings, list_venue_bookings, booking, create_message, clock
):
    await create_message(booking, side="venue")
    await create_message(booking, side="venue")
    await create_message(booking, side="venue", read_at=clock.get_now())
    await create_message(booking, side="guest")

    assert (await list_guest_bookings())["items"][0]["unreadCount"] == 2
    assert (await list_venue_bookings("requests"))["items"][0]["unreadCount"] == 1


async def test_saved_amount_sums_confirmed_redemptions_at_the_venue_that_night(
    list_guest_bookings, create_booking_at, create_offer, create_redemption, guest, manager, clock
):
    await create_booking_at(-HOUR, status="arrived")
    offer = await create_offer(manager.venue)
    now = clock.get_now()
    for columns in [
        {"saved_amount": Decimal("50.00")},
        {"saved_amount": Decimal("70.50"), "redeemed_at": now + 4 * HOUR},
        {"redeemed_at": now - 16 * HOUR},
        {"redeemed_at": now + HOUR, "status": "rejected"},
        {"offer": await create_offer()},
    ]:
        await create_redemption(**{"offer": offer, "profile": guest} | columns)

    assert (await list_guest_bookings(period="past"))["items"][0]["savedAmount"] == "120.50"


async def test_request_counts_the_guests_confirmed_within_an_hour(
    list_venue_bookings, create_booking_at
):
    await create_booking_at(HOUR)
    await create_booking_at(0 * HOUR, status="arrived", party_size=2)
    await create_booking_at(2 * HOUR, status="confirmed", party_size=5)
    await create_booking_at(2 * HOUR + timedelta(minutes=1), status="confirmed", party_size=9)
    await create_booking_at(HOUR, status="cancelled", party_size=11)

    assert (await list_venue_bookings("requests"))["items"][0]["nearbyGuestCount"] == 7


async def test_guest_does_not_see_the_nearby_guest_count(list_guest_bookings, booking):
    assert (await list_guest_bookings())["items"][0]["nearbyGuestCount"] is None


async def test_counts_waiting_requests_for_each_managed_venue(
    client, manager, create_booking_at, create_booking, create_venue, add_manager
):
    second_venue = await create_venue(name="Ninth Dune")
    await add_manager(second_venue, manager.profile)
    await create_booking_at(HOUR)
    await create_booking_at(-HOUR)
    await create_booking_at(HOUR, status="confirmed")
    await create_booking()

    response = await client.get("/me/booking-request-counts", headers=manager.headers)

    counts = {item["venueId"]: item["requestCount"] for item in response.json()["items"]}
    assert counts == {str(manager.venue.id): 1, str(second_venue.id): 0}


async def test_query_count_does_not_grow_with_the_rows(
    list_guest_bookings, list_venue_bookings, create_booking_at, count_queries
):
    statement_counts = []
    for booking_count in (1, 4):
        for _ in range(booking_count):
            await create_booking_at(HOUR)
        with count_queries() as statements:
            await list_guest_bookings()
            await list_venue_bookings("requests")
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
