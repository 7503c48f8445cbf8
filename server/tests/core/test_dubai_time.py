from datetime import UTC, date, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sahra.core.dubai_time import (
    format_day_and_time,
    get_month_start,
    get_night,
    get_night_end,
    get_night_start,
)

INSTANTS = st.datetimes(datetime(2000, 1, 1), datetime(2099, 1, 1), timezones=st.just(UTC))  # noqa: DTZ001
NIGHT_CASES = [
    ("2027-01-15T06:00:00+04:00", date(2027, 1, 15)),
    ("2027-01-16T00:30:00+04:00", date(2027, 1, 15)),
    ("2027-01-16T05:59:59+04:00", date(2027, 1, 15)),
    ("2027-01-16T02:00:00+00:00", date(2027, 1, 16)),
]


@pytest.mark.parametrize(("instant", "expected_night"), NIGHT_CASES)
def test_night_changes_at_six_in_dubai(instant, expected_night):
    assert get_night(datetime.fromisoformat(instant)) == expected_night


@given(INSTANTS)
def test_every_instant_lies_within_its_night(instant):
    night = get_night(instant)

    assert get_night_start(night) <= instant < get_night_end(night)


def test_month_starts_at_midnight_in_dubai():
    instant = datetime(2027, 1, 31, 20, 0, tzinfo=UTC)

    assert get_month_start(instant) == instant


def test_instant_is_formatted_in_dubai_time():
    assert format_day_and_time(datetime(2027, 1, 15, 20, 30, tzinfo=UTC)) == "Sat 16 Jan, 00:30"
