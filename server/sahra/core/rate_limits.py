"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.errors import RateLimitedError
from sahra.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def format_wait(duration: timedelta) -> str:
    """Format `duration`, rounded up, as "45 seconds", "1 minute" or "3 hours"."""
    seconds = max(1, math.ceil(duration.total_seconds()))
    if seconds < 60:
        count, unit = seconds, "second"
    elif seconds <= 90 * 60:
        count, unit = math.ceil(seconds / 60), "minute"
    else:
        count, unit = math.ceil(seconds / 3600), "hour"
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"


def build_rate_limited_error(limit: RateLimit, retry_after: timedelta) -> RateLimitedError:
    return RateLimitedError(
        f"rate limit name={limit.name} reached max_count={limit.max_count}",
        user_message=f"Too many attempts. Try again in {format_wait(retry_after)}.",
        retry_after=retry_after,
    )


async def increment_counter(
    session: AsyncSession, limit: RateLimit, key: str, now: datetime, increment: int
) -> tuple[int, datetime]:
    """Lock the counter's row, add `increment`, and return its count and expiry."""
    is_new_window = or_(RateLimitCounter.expires_at <= now, RateLimitCounter.attempt_count == 0)
    new_expires_at = now + limit.window
    result = await session.execute(
        insert(RateLimitCounter)
        .values(name=limit.name, key=key, attempt_count=increment, expires_at=new_expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.name, RateLimitCounter.key],
            set_={
                "attempt_count": case(
                    (is_new_window, increment), else_=RateLimitCounter.attempt_count + increment
                ),
                "expires_at": case(
                    (is_new_window, new_expires_at), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    return attempt_count, expires_at


async def consume_rate_limit(
    session: AsyncSession, limit: RateLimit, key: str, now: datetime
) -> None:
    """Count an attempt and commit, so that it counts even if the command is then refused."""
    attempt_count, expires_at = await increment_counter(session, limit, key, now, 1)
    await session.commit()
    if attempt_count > limit.max_count:
        raise build_rate_limited_error(limit, expires_at - now)


async def check_rate_limit(
    session: AsyncSession, limit: RateLimit, key: str, now: datetime
) -> None:
    """Refuse if `limit` is used up. The row lock serializes attempts until the commit."""
    attempt_count, expires_at = await increment_counter(session, limit, key, now, 0)
    if attempt_count >= limit.max_count:
        raise build_rate_limited_error(limit, expires_at - now)


async def count_attempt(session: AsyncSession, limit: RateLimit, key: str, now: datetime) -> None:
    await increment_counter(session, limit, key, now, 1)


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    await session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.name == limit.name, RateLimitCounter.key == key
        )
    )
