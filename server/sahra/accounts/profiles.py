from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.codes import delete_codes
from sahra.accounts.models import PURGED_DISPLAY_NAME, AccountSession, Profile
from sahra.accounts.schemas import ProfileUpdateRequest
from sahra.core.settings import Settings


def update_profile(profile: Profile, request: ProfileUpdateRequest) -> None:
    for column_name, value in request.model_dump(exclude_none=True, by_alias=False).items():
        setattr(profile, column_name, value)


async def deactivate_profile(
    session: AsyncSession, settings: Settings, *, profile_id: UUID, email: str, now: datetime
) -> None:
    """Release the email address and end every session. The purge job erases the rest."""
    await delete_codes(session, settings, email=email)
    await session.execute(
        update(Profile)
        .where(Profile.id == profile_id)
        .values(email=None, mfa_email=None, deleted_requested_at=now)
    )
    await session.execute(delete(AccountSession).where(AccountSession.profile_id == profile_id))


async def anonymize_profile(session: AsyncSession, *, profile_id: UUID, now: datetime) -> None:
    await session.execute(
        update(Profile)
        .where(Profile.id == profile_id)
        .values(display_name=PURGED_DISPLAY_NAME, birth_date=None, purged_at=now)
    )
    # A sign-in that was concurrent with the deletion can leave a session that never authenticates.
    await session.execute(delete(AccountSession).where(AccountSession.profile_id == profile_id))
