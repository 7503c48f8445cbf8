"""What any holder of a plan's link can do: join, vote and leave."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.events.models import Event
from sahra.events.queries import IS_EVENT_LISTED
from sahra.plans.access import lock_plan, require_open
from sahra.plans.errors import (
    CreatorCannotLeaveError,
    EventUnavailableError,
    MemberLimitError,
    OptionNotFoundError,
)
from sahra.plans.models import MAX_MEMBER_COUNT, Plan, PlanMember, PlanOption, PlanVote
from sahra.plans.publications import publish_counts
from sahra.venues.models import Venue


async def add_member(session: AsyncSession, plan: Plan, profile_id: UUID, now: datetime) -> bool:
    """Return whether `profile_id` is a new member of the locked `plan`."""
    result = await session.scalars(
        select(PlanMember.profile_id).where(PlanMember.plan_id == plan.id)
    )
    member_ids = result.all()
    if profile_id in member_ids:
        return False
    if len(member_ids) >= MAX_MEMBER_COUNT:
        raise MemberLimitError(f"plan_id={plan.id} has member_count={len(member_ids)}")
    await session.execute(
        insert(PlanMember).values(plan_id=plan.id, profile_id=profile_id, joined_at=now)
    )
    return True


async def join_plan(session: AsyncSession, *, token: str, profile_id: UUID, now: datetime) -> None:
    plan = await lock_plan(session, token)
    require_open(plan)
    if await add_member(session, plan, profile_id, now):
        await publish_counts(session, plan, actor_id=profile_id)


async def leave_plan(session: AsyncSession, *, token: str, profile_id: UUID) -> None:
    plan = await lock_plan(session, token)
    if plan.creator_id == profile_id:
        raise CreatorCannotLeaveError(f"profile_id={profile_id} created plan_id={plan.id}")
    removed_id = await session.scalar(
        delete(PlanMember)
        .where(PlanMember.plan_id == plan.id, PlanMember.profile_id == profile_id)
        .returning(PlanMember.profile_id)
    )
    if removed_id is not None:
        await publish_counts(session, plan, actor_id=profile_id)


async def require_votable_option(
    session: AsyncSession, plan: Plan, option_id: UUID, now: datetime
) -> None:
    is_votable = await session.scalar(
        select(IS_EVENT_LISTED & (Event.ends_at > now))
        .select_from(PlanOption)
        .join(Event, Event.id == PlanOption.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(PlanOption.id == option_id, PlanOption.plan_id == plan.id)
    )
    if is_votable is None:
        raise OptionNotFoundError(f"option_id={option_id} is not in plan_id={plan.id}")
    if not is_votable:
        raise EventUnavailableError(f"the event of option_id={option_id} is unlisted or has ended")


async def cast_vote(
    session: AsyncSession, *, token: str, profile_id: UUID, option_id: UUID, now: datetime
) -> None:
    """Record or change the vote of `profile_id`, who becomes a member if not one yet."""
    plan = await lock_plan(session, token)
    require_open(plan)
    await require_votable_option(session, plan, option_id, now)
    await add_member(session, plan, profile_id, now)
    await session.execute(
        insert(PlanVote)
        .values(plan_id=plan.id, profile_id=profile_id, option_id=option_id)
        .on_conflict_do_update(
            index_elements=[PlanVote.plan_id, PlanVote.profile_id], set_={"option_id": option_id}
        )
    )
    await publish_counts(session, plan, actor_id=profile_id)
