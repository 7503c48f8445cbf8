from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sahra.core.dubai_time import to_dubai
from sahra.listings.slots import WEEKEND_DURATION, get_weekend_start


def parse_dubai_time(text):
    """Parse "15 21:00" as that day of January 2027 in Dubai. The 15th is a Friday."""
    return datetime.fromisoformat(f"2027-01-{text}+04:00")


@pytest.fixture
def is_listed(client, clock, create_event):
    async def check(query, *, now, starts_at, hour_count=4):
        start = parse_dubai_time(starts_at)
        event = await create_event(starts_at=start, ends_at=start + timedelta(hours=hour_count))
        clock.set_now(parse_dubai_time(now))
        response = await client.get(f"/events?{query}")
        return [item["id"] for item in response.json()["items"]] == [str(event.id)]

    return check


@pytest.mark.parametrize(
    ("now", "starts_at", "expected"),
    [
        ("15 21:00", "15 20:59:59", False),
        ("15 21:00", "15 21:00", True),
        ("15 21:00", "16 05:59:59", True),
        ("15 21:00", "16 06:00", False),
        ("16 01:00", "16 05:30", True),
        ("16 01:00", "16 21:00", False),
        ("16 06:00", "16 21:00", True),
    ],
)
async def test_tonight_runs_from_now_to_the_next_six_oclock(is_listed, now, starts_at, expected):
    assert await is_listed("slot=tonight", now=now, starts_at=starts_at) is expected


@pytest.mark.parametrize(
    ("now", "expected"),
    [("15 21:59:59", False), ("15 22:00", True), ("16 00:30", True), ("16 03:00", False)],
)
async def test_event_across_midnight_is_live_until_it_ends(is_listed, now, expected):
    assert await is_listed("slot=live", now=now, starts_at="15 22:00", hour_count=5) is expected


async def test_longest_event_is_live_in_its_last_second(is_listed):
    assert await is_listed("slot=live", now="16 21:59:59", starts_at="15 22:00", hour_count=24)


@pytest.mark.parametrize(
    ("now", "starts_at", "expected"),
    [
        ("11 00:00", "15 00:00", True),
        ("14 23:00", "14 23:59:59", False),
        ("13 12:00", "17 23:59:59", True),
        ("13 12:00", "18 00:00", False),
        ("16 01:00", "15 22:00", True),
        ("16 02:00", "15 22:00", False),
        ("17 23:59:59", "22 21:00", False),
        ("18 00:00", "22 21:00", True),
        ("18 00:00", "17 23:00", False),
    ],
)
async def test_weekend_runs_from_friday_to_sunday(is_listed, now, starts_at, expected):
    assert await is_listed("slot=weekend", now=now, starts_at=starts_at) is expected


@pytest.mark.parametrize(
    ("starts_at", "expected"),
    [("23 05:59:59", False), ("23 06:00", True), ("24 00:30", True), ("24 06:00", False)],
)
async def test_night_runs_from_six_to_six(is_listed, starts_at, expected):
    assert await is_listed("night=2027-01-23", now="15 21:00", starts_at=starts_at) is expected


@pytest.mark.parametrize(
    ("starts_at", "expected"), [("15 16:00", False), ("15 20:00", True), ("15 23:00", True)]
)
async def test_include_live_adds_running_events(is_listed, starts_at, expected):
    query = "slot=tonight&includeLive=true"

    assert await is_listed(query, now="15 21:00", starts_at=starts_at) is expected


@given(st.integers(min_value=1_700_000_000, max_value=2_000_000_000))
def test_weekend_is_the_first_one_that_has_not_ended(unix_time):
    now = datetime.fromtimestamp(unix_time, UTC)

    start = get_weekend_start(now)

    assert to_dubai(start).strftime("%w %H:%M:%S") == "5 00:00:00"
    assert timedelta(0) < start + WEEKEND_DURATION - now <= timedelta(weeks=1)
