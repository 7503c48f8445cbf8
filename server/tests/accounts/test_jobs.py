from datetime import timedelta

from sqlalchemy import select

from sahra.accounts.jobs import delete_expired_codes, delete_expired_sessions
from sahra.accounts.models import AccountSession, EmailCode


async def test_only_expired_codes_are_deleted(request_code, clock, context, session):
    await request_code("abandoned@example.com")
    clock.advance(timedelta(minutes=10))
    await request_code("recent@example.com")

    await delete_expired_codes(context)

    assert (await session.scalars(select(EmailCode.email))).all() == ["recent@example.com"]


async def test_only_expired_sessions_are_deleted(guest, create_token, clock, context, session):
    await create_token(guest)
    clock.advance(timedelta(days=30))
    await create_token(guest)

    await delete_expired_sessions(context)

    assert (await session.scalars(select(AccountSession.created_at))).all() == [clock.get_now()]
