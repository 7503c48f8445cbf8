"""One-time email codes: issue, deliver and verify them under the attempt and rate limits.

Each function that changes a code first locks a rate limit row for its address and purpose, which
serializes concurrent requests across server processes.
"""

import hmac
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.emails import build_code_email
from sahra.accounts.errors import (
    CodeExpiredError,
    CodeRecentlySentError,
    CodeUsedError,
    TooManyAttemptsError,
    WrongCodeError,
)
from sahra.accounts.models import CodePurpose, EmailCode
from sahra.core.context import AppContext
from sahra.core.email import EmailUnavailableError
from sahra.core.hashing import compute_keyed_hash
from sahra.core.rate_limits import (
    RateLimit,
    check_rate_limit,
    count_attempt,
    format_wait,
    reset_rate_limit,
)
from sahra.core.settings import Settings
from sahra.core.typed_codes import format_attempt_count

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RESEND_INTERVAL = timedelta(seconds=30)
REQUEST_LIMIT = RateLimit("code_requests", max_count=5, window=timedelta(hours=1))
FAILURE_LIMIT = RateLimit("code_failures", max_count=10, window=timedelta(hours=24))


@dataclass(frozen=True)
class CodeScope:
    """What a code is valid for. session_id binds a second factor to the session that asked."""

    email: str
    purpose: CodePurpose
    session_id: UUID | None = None


async def send_code(
    session: AsyncSession, context: AppContext, *, scope: CodeScope, recipient: str
) -> None:
    """Replace the code of scope and email it to recipient. Commits before contacting SMTP."""
    now = context.clock.get_now()
    limit_key = compute_limit_key(context.settings, scope)
    await check_rate_limit(session, FAILURE_LIMIT, limit_key, now)
    await check_rate_limit(session, REQUEST_LIMIT, limit_key, now)
    await check_resend_interval(session, scope, now)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = compute_code_hash(context.settings, scope, code)
    await store_code(session, scope, code_hash, now)
    await session.commit()

    email = build_code_email(
        recipient=recipient, purpose=scope.purpose, code=code, lifetime=CODE_LIFETIME
    )
    try:
        await context.email_sender.send(email)
    except EmailUnavailableError:
        # An undelivered code must not start the resend interval or count against REQUEST_LIMIT.
        await session.execute(
            delete(EmailCode).where(
                EmailCode.email == scope.email, EmailCode.code_hash == code_hash
            )
        )
        await session.commit()
        raise
    await count_attempt(session, REQUEST_LIMIT, limit_key, now)


async def verify_code(
    session: AsyncSession, settings: Settings, *, scope: CodeScope, code: str, now: datetime
) -> EmailCode:
    """Return the locked row that code matches, without using it up. A failure is committed."""
    limit_key = compute_limit_key(settings, scope)
    await check_rate_limit(session, FAILURE_LIMIT, limit_key, now)
    email_code = check_code_state(await lock_code(session, scope), now)
    if hmac.compare_digest(email_code.code_hash, compute_code_hash(settings, scope, code)):
        return email_code

    email_code.failure_count += 1
    await count_attempt(session, FAILURE_LIMIT, limit_key, now)
    await session.commit()
    remaining_count = MAX_ATTEMPT_COUNT - email_code.failure_count
    if remaining_count == 0:
        raise TooManyAttemptsError(f"code reached MAX_ATTEMPT_COUNT={MAX_ATTEMPT_COUNT}")
    remaining_text = format_attempt_count(remaining_count)
    raise WrongCodeError(
        f"code does not match for purpose={scope.purpose}",
        user_message=f"That code isn't right. You have {remaining_text} left.",
    )


async def consume_code(
    session: AsyncSession, settings: Settings, *, email_code: EmailCode, now: datetime
) -> None:
    """Use up a verified code. Its owner received the emails, so REQUEST_LIMIT starts again."""
    email_code.used_at = now
    scope = CodeScope(email_code.email, email_code.purpose)
    await reset_rate_limit(session, REQUEST_LIMIT, compute_limit_key(settings, scope))


async def delete_codes(session: AsyncSession, settings: Settings, *, email: str) -> None:
    """Delete every code and counter that is stored for email."""
    for purpose in CodePurpose:
        limit_key = compute_limit_key(settings, CodeScope(email, purpose))
        await reset_rate_limit(session, FAILURE_LIMIT, limit_key)
        await reset_rate_limit(session, REQUEST_LIMIT, limit_key)
    await session.execute(delete(EmailCode).where(EmailCode.email == email))


def check_code_state(email_code: EmailCode | None, now: datetime) -> EmailCode:
    if email_code is None or now >= email_code.created_at + CODE_LIFETIME:
        raise CodeExpiredError(f"no code was issued within CODE_LIFETIME={CODE_LIFETIME}")
    if email_code.used_at is not None:
        raise CodeUsedError(f"code has used_at={email_code.used_at}")
    if email_code.failure_count >= MAX_ATTEMPT_COUNT:
        raise TooManyAttemptsError(f"code reached MAX_ATTEMPT_COUNT={MAX_ATTEMPT_COUNT}")
    return email_code


async def check_resend_interval(session: AsyncSession, scope: CodeScope, now: datetime) -> None:
    """Refuse while the previous code of scope is both usable and newer than RESEND_INTERVAL."""
    previous_code = await lock_code(session, scope)
    if (
        previous_code is None
        or previous_code.used_at is not None
        or previous_code.failure_count >= MAX_ATTEMPT_COUNT
        or previous_code.session_id != scope.session_id
    ):
        return
    remaining_time = previous_code.created_at + RESEND_INTERVAL - now
    if remaining_time > timedelta(0):
        raise CodeRecentlySentError(
            f"previous code is newer than RESEND_INTERVAL={RESEND_INTERVAL}",
            user_message=(
                f"We've just sent a code. You can ask for another in {format_wait(remaining_time)}."
            ),
            retry_after=remaining_time,
        )


async def lock_code(session: AsyncSession, scope: CodeScope) -> EmailCode | None:
    query = select(EmailCode).where(
        EmailCode.email == scope.email, EmailCode.purpose == scope.purpose
    )
    return await session.scalar(query.with_for_update())


async def store_code(
    session: AsyncSession, scope: CodeScope, code_hash: str, now: datetime
) -> None:
    columns = {
        "session_id": scope.session_id,
        "code_hash": code_hash,
        "failure_count": 0,
        "created_at": now,
        "used_at": None,
    }
    await session.execute(
        insert(EmailCode)
        .values(email=scope.email, purpose=scope.purpose, **columns)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=columns)
    )


def compute_code_hash(settings: Settings, scope: CodeScope, code: str) -> str:
    value = f"{scope.purpose}:{scope.session_id}:{code}:{scope.email}"
    return compute_keyed_hash(settings, "email_code", value)


def compute_limit_key(settings: Settings, scope: CodeScope) -> str:
    return compute_keyed_hash(settings, "email_limit", f"{scope.purpose}:{scope.email}")
