from sahra.plans.purge import close_open_plans, purge_profile_data
from sahra.plans.queries import get_plan_counts


async def test_only_plans_that_the_profile_created_are_closed(
    session, clock, own_plan, guest, create_plan, add_plan_member
):
    joined_plan = await create_plan()
    await add_plan_member(joined_plan, guest)

    await close_open_plans(session, guest.id, clock.get_now())

    await session.refresh(own_plan)
    await session.refresh(joined_plan)
    assert (own_plan.status, joined_plan.status) == ("closed", "open")


async def test_purge_erases_the_titles_of_created_plans(session, own_plan, guest):
    await purge_profile_data(session, guest.id)

    await session.refresh(own_plan)
    assert own_plan.title == "Deleted plan"


async def test_purge_deletes_only_the_profiles_vote(
    session, create_plan, guest, add_plan_member, list_plan_options
):
    plan = await create_plan()
    first_option, second_option = await list_plan_options(plan)
    await add_plan_member(plan, guest, first_option)
    await add_plan_member(plan, option=second_option)

    await purge_profile_data(session, guest.id)

    plan_counts = await get_plan_counts(session, plan_id=plan.id)
    assert [count.vote_count for count in plan_counts.counts] == [0, 1]
