import asyncio
from datetime import timedelta

import pytest

from sahra.core.errors import RateLimitedError
from sahra.core.rate_limits import (
    RateLimit,
    check_rate_limit,
    consume_rate_limit,
    count_attempt,
    format_wait,
)

LIMIT = RateLimit("test", max_count=3, window=timedelta(minutes=10))


@pytest.fixture
def attempt_command(context, clock):
    """Return the refusal, or None if the attempt is allowed."""

    async def attempt(key="key"):
        async with context.session_factory() as session:
            try:
                await consume_rate_limit(session, LIMIT, key, clock.get_now())
            except RateLimitedError as error:
                return error
        return None

    return attempt


async def test_concurrent_attempts_pass_only_up_to_the_limit(attempt_command):
    refusals = await asyncio.gather(*(attempt_command() for _ in range(10)))

    assert refusals.count(None) == LIMIT.max_count


async def test_refusal_says_how_long_to_wait(attempt_command, clock):
    for _ in range(LIMIT.max_count):
        await attempt_command()
    clock.advance(timedelta(minutes=4))

    refusal = await attempt_command()

    assert refusal.user_message == "Too many attempts. Try again in 6 minutes."
    assert refusal.retry_after_seconds == 360


async def test_limit_resets_when_the_window_ends(attempt_command, clock):
    for _ in range(LIMIT.max_count + 1):
        await attempt_command()

    clock.advance(LIMIT.window)

    assert await attempt_command() is None


async def test_keys_are_counted_separately(attempt_command):
    for _ in range(LIMIT.max_count):
        await attempt_command()

    assert await attempt_command("another key") is None


async def test_check_refuses_only_after_counted_failures(session, clock):
    for _ in range(LIMIT.max_count):
        await check_rate_limit(session, LIMIT, "key", clock.get_now())
        await check_rate_limit(session, LIMIT, "key", clock.get_now())
        await count_attempt(session, LIMIT, "key", clock.get_now())

    with pytest.raises(RateLimitedError):
        await check_rate_limit(session, LIMIT, "key", clock.get_now())


@pytest.mark.parametrize(
    ("seconds", "expected_text"),
    [(0.2, "1 second"), (45, "45 seconds"), (61, "2 minutes"), (7201, "3 hours")],
)
def test_wait_is_rounded_up(seconds, expected_text):
    assert format_wait(timedelta(seconds=seconds)) == expected_text
