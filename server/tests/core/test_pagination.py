from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from sahra.core.errors import InvalidInputError
from sahra.core.models import RateLimitCounter
from sahra.core.pagination import PageRequest, decode_cursor, encode_cursor, fetch_page

KEYS = list("abcdef")


@pytest.mark.parametrize("descending", [False, True])
async def test_pages_return_each_row_once_despite_equal_instants(session, clock, descending):
    session.add_all(
        RateLimitCounter(
            name="test",
            key=key,
            attempt_count=1,
            expires_at=clock.get_now() + timedelta(microseconds=index // 3),
        )
        for index, key in enumerate(KEYS)
    )
    keys, cursor = [], None

    for _ in range(3):
        rows, cursor = await fetch_page(
            session,
            select(RateLimitCounter.key),
            PageRequest(cursor, limit=2),
            order_by=(RateLimitCounter.expires_at, RateLimitCounter.key),
            descending=descending,
        )
        keys += [row.key for row in rows]

    assert (keys, cursor) == (sorted(KEYS, reverse=descending), None)


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64",
        "سهرة",
        encode_cursor([]),
        encode_cursor(["0001-01-01T00:00:00+04:00", 1, "a"]),
        encode_cursor(["2027-01-15T00:00:00Z", 2**63, "a"]),
        encode_cursor(["2027-01-15T00:00:00Z", 1, "\x00"]),
    ],
)
def test_malformed_cursor_is_refused(cursor):
    with pytest.raises(InvalidInputError):
        decode_cursor(cursor, (datetime, int, str))
