"""The frames that tell members' devices about a change."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.pubsub import Publication, publish
from sahra.plans.models import Plan, PlanMember


def build_change_publication(plan_id: UUID, profile_ids: Collection[UUID]) -> Publication:
    # Profile rooms reach members on My nights too, who have not joined the plan's room.
    rooms = [f"profile:{profile_id}" for profile_id in profile_ids]
    return Publication(rooms, {"type": "plan.changed", "planId": plan_id})


async def publish_plan_changes(session: AsyncSession, plan_ids: Collection[UUID]) -> None:
    """Tell every member of `plan_ids` to refetch."""
    rows = await session.execute(
        select(PlanMember.plan_id, func.array_agg(PlanMember.profile_id))
        .where(PlanMember.plan_id.in_(plan_ids))
        .group_by(PlanMember.plan_id)
    )
    await publish(
        session, *(build_change_publication(plan_id, profile_ids) for plan_id, profile_ids in rows)
    )


async def publish_counts(session: AsyncSession, plan: Plan, *, actor_id: UUID) -> None:
    """Send the locked `plan`'s counts to its room. The other devices of `actor_id` refetch."""
    plan.revision += 1
    await session.flush()
    await publish(
        session,
        Publication([f"plan:{plan.id}"], {"type": "plan.counts", "planId": plan.id}),
        build_change_publication(plan.id, [actor_id]),
    )
