"""Email sign-in, which signs an unknown address up."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.age import check_birth_date
from sahra.accounts.codes import CodeScope, consume_code, delete_codes, send_code, verify_code
from sahra.accounts.errors import ProfileRequiredError, UnderAgeError
from sahra.accounts.models import CodePurpose, Profile
from sahra.accounts.schemas import SignInRequest
from sahra.accounts.sessions import Account, create_session
from sahra.core.context import AppContext
from sahra.core.hashing import compute_keyed_hash
from sahra.core.rate_limits import RateLimit, consume_rate_limit
from sahra.core.settings import Settings

# High, because all the guests of a venue share the IP address of its Wi-Fi.
CLIENT_ADDRESS_LIMIT = RateLimit("code_requests_by_ip", max_count=300, window=timedelta(hours=1))


async def send_sign_in_code(
    session: AsyncSession, context: AppContext, *, email: str, client_address: str
) -> None:
    """Email a code without reading profiles, so the response reveals nothing about email."""
    limit_key = compute_keyed_hash(context.settings, "client_address", client_address)
    await consume_rate_limit(session, CLIENT_ADDRESS_LIMIT, limit_key, context.clock.get_now())
    await send_code(session, context, scope=CodeScope(email, CodePurpose.SIGN_IN), recipient=email)


async def sign_in(
    session: AsyncSession, settings: Settings, *, request: SignInRequest, now: datetime
) -> Account:
    scope = CodeScope(request.email, CodePurpose.SIGN_IN)
    email_code = await verify_code(session, settings, scope=scope, code=request.code, now=now)
    profile = await session.scalar(select(Profile).where(Profile.email == request.email))
    if profile is None:
        profile = await sign_up(session, settings, request=request, now=now)
    await consume_code(session, settings, email_code=email_code, now=now)
    return await create_session(session, profile=profile, now=now)


async def sign_up(
    session: AsyncSession, settings: Settings, *, request: SignInRequest, now: datetime
) -> Profile:
    if request.birth_date is not None:
        try:
            check_birth_date(request.birth_date, now)
        except UnderAgeError:
            await delete_codes(session, settings, email=request.email)
            await session.commit()
            raise
    if request.birth_date is None or request.display_name is None:
        raise ProfileRequiredError("sign-up requires birth_date and display_name")

    profile = Profile(
        email=request.email,
        display_name=request.display_name,
        birth_date=request.birth_date,
        created_at=now,
    )
    session.add(profile)
    await session.flush()
    return profile
