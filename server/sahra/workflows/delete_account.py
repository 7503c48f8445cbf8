"""Account deletion: what happens at once, and the purge that follows."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.accounts.profiles import anonymize_profile, deactivate_profile
from sahra.bookings import purge as bookings
from sahra.core.context import AppContext
from sahra.core.settings import Settings
from sahra.notifications import purge as notifications
from sahra.plans import purge as plans
from sahra.redemptions import purge as redemptions
from sahra.venues import purge as venues

# Venues can read about the cancellations first, and a job outage of three weeks still meets the
# 30-day deadline.
PURGE_DELAY = timedelta(days=7)
PURGED_PACKAGES = (notifications, bookings, plans, redemptions, venues)


async def delete_account(
    session: AsyncSession, settings: Settings, *, profile_id: UUID, email: str, now: datetime
) -> None:
    # Booking creation waits for this lock. It is weaker than FOR UPDATE, so a venue that holds a
    # booking's lock can still insert the guest's notification and commit.
    await session.execute(
        select(Profile.id).where(Profile.id == profile_id).with_for_update(key_share=True)
    )
    await bookings.cancel_open_bookings(session, profile_id, now)
    await plans.close_open_plans(session, profile_id, now)
    # Removing the memberships also unpairs the door devices of a manager.
    await venues.purge_profile_data(session, profile_id)
    await deactivate_profile(session, settings, profile_id=profile_id, email=email, now=now)


async def delete_account_by_email(context: AppContext, email: str) -> bool:
    """Delete the account of the normalized email. Return False when there is none."""
    async with context.session_factory.begin() as session:
        profile_id = await session.scalar(select(Profile.id).where(Profile.email == email))
        if profile_id is None:
            return False
        now = context.clock.get_now()
        await delete_account(session, context.settings, profile_id=profile_id, email=email, now=now)
    return True


async def purge_deleted_accounts(context: AppContext) -> None:
    """Purge every profile that was deleted PURGE_DELAY ago, each in its own transaction."""
    now = context.clock.get_now()
    while True:
        async with context.session_factory.begin() as session:
            profile_id = await claim_deleted_profile(session, deleted_before=now - PURGE_DELAY)
            if profile_id is None:
                return
            for package in PURGED_PACKAGES:
                await package.purge_profile_data(session, profile_id)
            await anonymize_profile(session, profile_id=profile_id, now=now)


async def claim_deleted_profile(session: AsyncSession, *, deleted_before: datetime) -> UUID | None:
    return await session.scalar(
        select(Profile.id)
        .where(Profile.deleted_requested_at <= deleted_before, Profile.purged_at.is_(None))
        .order_by(Profile.deleted_requested_at)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
