"""What account deletion does to plans."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.plans.models import Plan, PlanMember, PlanStatus
from sahra.plans.publications import publish_plan_changes

PURGED_TITLE = "Deleted plan"


async def close_open_plans(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Close the plans that `profile_id` created, without a winner."""
    plan_ids = await session.scalars(
        update(Plan)
        .where(Plan.creator_id == profile_id, Plan.status == PlanStatus.OPEN)
        .values(status=PlanStatus.CLOSED, closed_at=now)
        .returning(Plan.id)
    )
    await publish_plan_changes(session, plan_ids.all())


async def purge_profile_data(session: AsyncSession, profile_id: UUID) -> None:
    """Erase the titles and booking links of the profile's plans, its memberships and its votes."""
    await session.execute(
        update(Plan)
        .where(Plan.creator_id == profile_id)
        .values(title=PURGED_TITLE, booking_id=None)
    )
    await session.execute(delete(PlanMember).where(PlanMember.profile_id == profile_id))
