from datetime import timedelta

from sqlalchemy import select

from dev.seed.accounts import seed_accounts
from dev.seed.listings import seed_listings
from dev.seed.plans import OPEN_PLAN, seed_plans
from sahra.plans.models import Plan


async def test_seeding_a_week_later_replaces_the_open_sample_and_keeps_other_plans(
    session, clock, create_plan
):
    await create_plan(title="My own plan")
    next_week = clock.get_now() + timedelta(weeks=1)

    for now in (clock.get_now(), next_week, next_week):
        for seed_function in (seed_accounts, seed_listings, seed_plans):
            await seed_function(session, now)

    open_titles = await session.scalars(select(Plan.title).where(Plan.status == "open"))
    assert sorted(open_titles) == ["My own plan", OPEN_PLAN.title]
