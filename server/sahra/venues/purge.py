from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.venues.models import VenueMember


async def purge_profile_data(session: AsyncSession, profile_id: UUID) -> None:
    await session.execute(delete(VenueMember).where(VenueMember.profile_id == profile_id))
