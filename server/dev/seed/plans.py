"""An open plan for tonight and a closed one from last week. Ids derive from the night."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import GUEST_IDS, NADIA_ID, OMAR_ID
from dev.seed.listings import NIGHT_ROWS, build_event, derive_id, get_event_id, insert_missing
from sahra.core.dubai_time import get_night, get_night_start
from sahra.plans.models import (
    SHARE_TOKEN_LENGTH,
    Plan,
    PlanMember,
    PlanOption,
    PlanStatus,
    PlanVote,
)

HISTORY_NIGHT_COUNT = 60


@dataclass(frozen=True)
class SamplePlan:
    title: str
    creator_id: UUID
    voter_ids_by_event_title: dict[str, list[UUID]]
    winner_title: str | None = None


OPEN_PLAN = SamplePlan(
    "Omar's last night in town",
    NADIA_ID,
    {
        "Dune Frequency": [NADIA_ID, *GUEST_IDS[:3]],
        "Brass on the Creek": [OMAR_ID, GUEST_IDS[3]],
        "Rosé Hour": [GUEST_IDS[4]],
    },
)
CLOSED_PLAN = SamplePlan(
    "Hana's promotion",
    OMAR_ID,
    {"Side B Sessions": [NADIA_ID, OMAR_ID, GUEST_IDS[0]], "Oud After Dark": [GUEST_IDS[1]]},
    winner_title="Side B Sessions",
)


def get_plan_id(sample: SamplePlan, night: date) -> UUID:
    return derive_id("plan", sample.title, night)


async def insert_sample(
    session: AsyncSession, sample: SamplePlan, night: date, now: datetime
) -> None:
    plan_id = get_plan_id(sample, night)
    if await session.get(Plan, plan_id):
        return
    created_at = min(get_night_start(night), now)
    session.add(
        Plan(
            id=plan_id,
            creator_id=sample.creator_id,
            title=sample.title,
            share_token=plan_id.hex[:SHARE_TOKEN_LENGTH],
            status=PlanStatus.CLOSED if sample.winner_title else PlanStatus.OPEN,
            winner_event_id=get_event_id(sample.winner_title, night)
            if sample.winner_title
            else None,
            created_at=created_at,
            closed_at=created_at + timedelta(hours=10) if sample.winner_title else None,
        )
    )
    await session.flush()

    options, members, votes = [], [], []
    for position, (title, voter_ids) in enumerate(sample.voter_ids_by_event_title.items()):
        option_id = derive_id("plan-option", plan_id, title)
        event_id = get_event_id(title, night)
        options.append(
            {"id": option_id, "plan_id": plan_id, "event_id": event_id, "position": position}
        )
        for voter_id in voter_ids:
            members.append({"plan_id": plan_id, "profile_id": voter_id, "joined_at": created_at})
            votes.append({"plan_id": plan_id, "profile_id": voter_id, "option_id": option_id})
    await insert_missing(session, PlanOption, options)
    await insert_missing(session, PlanMember, members)
    await insert_missing(session, PlanVote, votes)


async def close_earlier_samples(session: AsyncSession, night: date, now: datetime) -> None:
    plan_ids = [
        get_plan_id(OPEN_PLAN, night - timedelta(days=offset))
        for offset in range(1, HISTORY_NIGHT_COUNT)
    ]
    await session.execute(
        update(Plan)
        .where(Plan.id.in_(plan_ids), Plan.status == PlanStatus.OPEN)
        .values(status=PlanStatus.CLOSED, closed_at=now)
    )


async def seed_plans(session: AsyncSession, now: datetime) -> None:
    night = get_night(now)
    last_friday = night - timedelta(days=night.weekday() + 3)
    # An option that has ended takes no votes, so late in the night the plan is for the next.
    if any(
        build_event(NIGHT_ROWS[title], night)["ends_at"] <= now
        for title in OPEN_PLAN.voter_ids_by_event_title
    ):
        night += timedelta(days=1)
    await close_earlier_samples(session, night, now)
    await insert_sample(session, OPEN_PLAN, night, now)
    await insert_sample(session, CLOSED_PLAN, last_friday, now)
