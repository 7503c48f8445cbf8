from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.notifications.models import Device, DigestSchedule, Notification


async def purge_profile_data(session: AsyncSession, profile_id: UUID) -> None:
    """Delete the profile's own rows, and other profiles' notifications that may quote it."""
    await session.execute(
        delete(Notification).where(
            or_(Notification.profile_id == profile_id, Notification.actor_id == profile_id)
        )
    )
    await session.execute(delete(Device).where(Device.profile_id == profile_id))
    await session.execute(delete(DigestSchedule).where(DigestSchedule.profile_id == profile_id))
