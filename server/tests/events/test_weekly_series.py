from datetime import datetime
from uuid import UUID

import pytest

from sahra.core.dubai_time import format_day_and_time
from sahra.events.models import Event


@pytest.fixture
async def series(post_event, list_managed_events, offer_body):
    """Four Saturdays from 16 January, 21:00 to 01:00, each with an offer until 23:00."""
    await post_event(weekCount=4, offers=[offer_body])
    return await list_managed_events()


def get_values(records, name):
    return [record[name] for record in records]


def format_instants(records, name):
    return [format_day_and_time(datetime.fromisoformat(record[name])) for record in records]


def get_first_offers(events):
    return [event["offers"][0] for event in events]


async def test_series_repeats_weekly_with_shifted_offers(series):
    days = ["Sat 16 Jan", "Sat 23 Jan", "Sat 30 Jan", "Sat 6 Feb"]

    assert format_instants(series, "startsAt") == [f"{day}, 21:00" for day in days]
    assert format_instants(get_first_offers(series), "validTo") == [f"{day}, 23:00" for day in days]
    assert get_values(series, "followingCount") == [3, 2, 1, 0]


async def test_cancelled_night_stays_cancelled_when_the_series_is_renamed(
    series, patch_event, list_managed_events
):
    await patch_event(series[1]["id"], status="cancelled")

    await patch_event(series[0]["id"], "following", title="Pink Hour", status="published")

    events = await list_managed_events()
    assert get_values(events, "status") == ["published", "cancelled", "published", "published"]
    assert get_values(events, "title") == ["Pink Hour", "Rosé Hour", "Pink Hour", "Pink Hour"]


@pytest.mark.parametrize(
    ("scope", "expected_kinds"),
    [
        ("single", ["ladies_night", "dj", "ladies_night", "ladies_night"]),
        ("following", ["ladies_night", "dj", "dj", "dj"]),
    ],
)
async def test_scope_selects_the_edited_nights(
    series, patch_event, list_managed_events, scope, expected_kinds
):
    await patch_event(series[1]["id"], scope, kind="dj")

    assert get_values(await list_managed_events(), "kind") == expected_kinds


async def test_series_edit_keeps_a_nights_own_performer(series, patch_event, list_managed_events):
    await patch_event(series[2]["id"], performer="Kestrel Oda")

    await patch_event(series[0]["id"], "following", title="Pink Hour")

    assert get_values(await list_managed_events(), "performer") == [None, None, "Kestrel Oda", None]


async def test_moving_the_series_moves_each_night_and_offer(
    series, patch_event, list_managed_events
):
    times = {"startsAt": "2027-01-29T20:00:00+04:00", "endsAt": "2027-01-30T02:00:00+04:00"}

    await patch_event(series[2]["id"], "following", **times)

    moved = (await list_managed_events())[2:]
    assert format_instants(moved, "endsAt") == ["Sat 30 Jan, 02:00", "Sat 6 Feb, 02:00"]
    assert format_instants(get_first_offers(moved), "validTo") == [
        "Fri 29 Jan, 22:00",
        "Fri 5 Feb, 22:00",
    ]


async def test_publishing_the_series_publishes_its_drafts(
    post_event, patch_event, list_managed_events
):
    first_draft = (await post_event(weekCount=3, status="draft")).json()

    await patch_event(first_draft["id"], "following", status="published")

    assert get_values(await list_managed_events(), "status") == ["published"] * 3


async def test_added_offer_is_copied_to_following_nights(series, patch_event, list_managed_events):
    offer = series[2]["offers"][0]
    new_offer = offer | {"id": None, "title": "2 for 1 mocktails"}

    await patch_event(series[2]["id"], "following", offers=[offer, new_offer])

    assert [len(event["offers"]) for event in await list_managed_events()] == [1, 1, 2, 2]


async def test_removed_offer_leaves_following_nights(series, patch_event, list_managed_events):
    await patch_event(series[2]["id"], "following", offers=[])

    assert [len(event["offers"]) for event in await list_managed_events()] == [1, 1, 0, 0]


async def test_repricing_keeps_an_offer_paused_on_one_night(
    series, patch_event, list_managed_events
):
    await patch_event(series[2]["id"], offers=[series[2]["offers"][0] | {"active": False}])
    repriced_offer = series[0]["offers"][0] | {"referencePrice": "70"}

    await patch_event(series[0]["id"], "following", offers=[repriced_offer])

    offers = get_first_offers(await list_managed_events())
    assert get_values(offers, "savingAmount") == ["70.00"] * 4
    assert get_values(offers, "active") == [True, True, False, True]


async def test_cancelling_following_nights(series, patch_event, list_managed_events):
    await patch_event(series[2]["id"], "following", status="cancelled")

    statuses = get_values(await list_managed_events(), "status")
    assert statuses == ["published", "published", "cancelled", "cancelled"]


async def test_deleting_following_nights_cancels_only_the_booked_one(
    client, session, manager, series, create_booking, list_managed_events
):
    booked_event = await session.get(Event, UUID(series[2]["id"]))
    await create_booking(venue=manager.venue, event=booked_event)

    path = f"/events/{series[1]['id']}?scope=following"
    response = await client.delete(path, headers=manager.headers)

    assert response.json() == {"deletedCount": 2, "cancelledCount": 1}
    assert get_values(await list_managed_events(), "id") == [series[0]["id"], series[2]["id"]]


async def test_series_edit_skips_following_nights_that_have_ended(
    series, patch_event, list_managed_events, clock
):
    clock.set_now(datetime.fromisoformat(series[1]["endsAt"]))

    await patch_event(series[0]["id"], "following", title="Petal")

    assert get_values(await list_managed_events("past"), "title") == ["Rosé Hour", "Petal"]
    assert get_values(await list_managed_events(), "title") == ["Petal", "Petal"]
