from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.door.models import DoorDevice


async def purge_profile_data(session: AsyncSession, profile_id: UUID) -> None:
    """Unpair the manager's devices, whose names may identify them."""
    await session.execute(delete(DoorDevice).filter_by(profile_id=profile_id))
