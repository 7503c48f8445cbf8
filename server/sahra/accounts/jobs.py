from datetime import timedelta

from sqlalchemy import delete, select, tuple_

from sahra.accounts.codes import CODE_LIFETIME
from sahra.accounts.models import AccountSession, EmailCode
from sahra.core.context import AppContext
from sahra.core.jobs import Job


async def delete_expired_codes(context: AppContext) -> None:
    """Delete expired codes, and with them the addresses of sign-ups that were not completed."""
    expired_keys = (
        select(EmailCode.email, EmailCode.purpose)
        .where(EmailCode.created_at <= context.clock.get_now() - CODE_LIFETIME)
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(EmailCode).where(tuple_(EmailCode.email, EmailCode.purpose).in_(expired_keys))
        )


async def delete_expired_sessions(context: AppContext) -> None:
    expired_ids = (
        select(AccountSession.id)
        .where(AccountSession.expires_at <= context.clock.get_now())
        .with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(delete(AccountSession).where(AccountSession.id.in_(expired_ids)))


JOBS = [
    Job(delete_expired_codes, interval=timedelta(minutes=10)),
    Job(delete_expired_sessions, interval=timedelta(hours=1)),
]
