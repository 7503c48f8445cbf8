import base64
import hmac
import json
from datetime import UTC, datetime
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sahra.redemptions.codes import (
    compute_code,
    encode_window,
    get_code_window,
    list_digest_prefixes,
    normalize_code,
)

# The app's implementation is tested against the same vectors.
VECTORS_PATH = Path(__file__).parents[3] / "dev/testing/offerCodeVectors.json"


@pytest.mark.parametrize("vector", json.loads(VECTORS_PATH.read_text()))
def test_code_matches_vector(vector):
    window = get_code_window(datetime.fromtimestamp(vector["unixTime"], UTC))

    assert window == vector["window"]
    assert compute_code(base64.b64decode(vector["secretBase64"]), window) == vector["expectedCode"]


@given(secret=st.binary(min_size=32, max_size=32), window=st.integers(0, 2**40))
def test_digest_prefixes_include_the_generating_digest(secret, window):
    digest = hmac.digest(secret, encode_window(window), "sha256")

    assert digest[:4] in list_digest_prefixes(compute_code(secret, window))


@given(code=st.from_regex("[A-Z2-7]{6}", fullmatch=True))
def test_every_digest_prefix_encodes_to_the_code(code):
    assert {base64.b32encode(prefix)[:6].decode() for prefix in list_digest_prefixes(code)} == {
        code
    }


@pytest.mark.parametrize(
    ("typed_code", "expected_code"),
    [
        ("k7m-2qx", "K7M2QX"),
        (" K7M 2QX\n", "K7M2QX"),
        ("018ABC", "OIBABC"),
        ("K٧M٢QX", "K7M2QX"),
        ("\u200eK7M–2QX", "K7M2QX"),
    ],
)
def test_typed_code_is_normalized(typed_code, expected_code):
    assert normalize_code(typed_code) == expected_code
