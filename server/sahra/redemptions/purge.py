from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.redemptions.models import OfferSecret, Redemption


async def purge_profile_data(session: AsyncSession, profile_id: UUID) -> None:
    """Delete the guest's secrets and detach their redemptions, which venues still count."""
    await session.execute(delete(OfferSecret).where(OfferSecret.profile_id == profile_id))
    await session.execute(
        update(Redemption)
        .where(Redemption.profile_id == profile_id)
        .values(profile_id=None, secret_id=None)
    )
