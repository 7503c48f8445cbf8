import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sahra.door.pin_strength import find_pin_weakness

# The app's form is tested against the same cases.
CASES_PATH = Path(__file__).parents[3] / "lib/domain/doorPin.cases.json"


@pytest.mark.parametrize(("pin", "expected_advice"), json.loads(CASES_PATH.read_text()).items())
def test_pin_gets_expected_advice(pin, expected_advice):
    assert find_pin_weakness(pin) == expected_advice


@given(first_digit=st.integers(0, 9), step=st.sampled_from([-1, 0, 1]))
def test_every_run_is_weak(first_digit, step):
    pin = "".join(str((first_digit + step * index) % 10) for index in range(6))

    assert find_pin_weakness(pin) is not None


@given(group=st.text("0123456789", min_size=2, max_size=3))
def test_every_repeated_group_is_weak(group):
    assert find_pin_weakness((group * 3)[:6]) is not None
