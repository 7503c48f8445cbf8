import asyncio
import random
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from sahra.plans.models import MAX_MEMBER_COUNT, PlanVote
from sahra.plans.queries import get_plan_counts


@pytest.fixture
async def plan(create_plan):
    return await create_plan()


@pytest.fixture
def post_vote(client, guest_headers):
    def post(plan, option, headers=guest_headers):
        path = f"/plans/{plan.share_token}/vote"
        return client.post(path, json={"optionId": str(option.id)}, headers=headers)

    return post


def get_vote_counts(response):
    return [option["voteCount"] for option in response.json()["options"]]


async def test_vote_is_counted_and_makes_the_voter_a_member(post_vote, plan, list_plan_options):
    _, option = await list_plan_options(plan)

    response = await post_vote(plan, option)

    assert get_vote_counts(response) == [0, 1]
    assert (response.json()["votedOptionId"], response.json()["isMember"]) == (str(option.id), True)


async def test_second_vote_replaces_the_first(post_vote, plan, list_plan_options):
    first_option, second_option = await list_plan_options(plan)
    await post_vote(plan, first_option)

    assert get_vote_counts(await post_vote(plan, second_option)) == [0, 1]


async def test_vote_publishes_counts_to_the_plan_room(
    post_vote, plan, list_plan_options, publications
):
    option, _ = await list_plan_options(plan)

    await post_vote(plan, option)

    publication = (await publications.collect())[0]
    assert publication.rooms == [f"plan:{plan.id}"]
    assert publication.frame == {"type": "plan.counts", "planId": str(plan.id)}


async def test_each_vote_increments_the_revision(post_vote, plan, list_plan_options):
    options = await list_plan_options(plan)

    revisions = [(await post_vote(plan, option)).json()["revision"] for option in options]

    assert revisions == [1, 2]


async def test_option_of_another_plan_is_refused(post_vote, plan, create_plan, list_plan_options):
    foreign_option, _ = await list_plan_options(await create_plan())

    assert (await post_vote(plan, foreign_option)).json()["code"] == "option_not_found"


async def test_database_refuses_a_vote_for_another_plans_option(
    plan, create_plan, list_plan_options, add_plan_member
):
    foreign_option, _ = await list_plan_options(await create_plan())

    with pytest.raises(IntegrityError, match="fk_plan_votes_option_id"):
        await add_plan_member(plan, option=foreign_option)


async def test_cancelled_option_takes_no_votes(
    post_vote, create_plan, create_event, list_plan_options
):
    plan = await create_plan(events=[await create_event(status="cancelled")])
    [option] = await list_plan_options(plan)

    assert (await post_vote(plan, option)).json()["code"] == "event_unavailable"


async def test_ended_option_takes_no_votes(post_vote, plan, list_plan_options, clock):
    option, _ = await list_plan_options(plan)
    clock.advance(timedelta(hours=5))

    assert (await post_vote(plan, option)).json()["code"] == "event_unavailable"


async def test_closed_plan_takes_no_votes(post_vote, create_plan, guest, list_plan_options):
    plan = await create_plan(guest, status="closed")
    option, _ = await list_plan_options(plan)

    assert (await post_vote(plan, option)).json()["code"] == "plan_closed"


async def test_joining_twice_adds_one_member(client, plan, guest_headers):
    path = f"/plans/{plan.share_token}/members"
    await client.post(path, headers=guest_headers)

    assert (await client.post(path, headers=guest_headers)).json()["memberCount"] == 2


async def test_closed_plan_cannot_be_joined(client, create_plan, guest_headers):
    plan = await create_plan(status="closed")

    response = await client.post(f"/plans/{plan.share_token}/members", headers=guest_headers)

    assert response.json()["code"] == "plan_closed"


async def test_concurrent_joins_stop_at_fifty_members(
    client, plan, add_plan_member, create_profile, create_auth_headers
):
    for _ in range(MAX_MEMBER_COUNT - 2):
        await add_plan_member(plan)
    all_headers = [await create_auth_headers(await create_profile()) for _ in range(4)]
    path = f"/plans/{plan.share_token}/members"

    responses = await asyncio.gather(
        *(client.post(path, headers=headers) for headers in all_headers)
    )

    codes = Counter(response.json().get("code") for response in responses)
    assert codes == {None: 1, "plan_full": 3}


async def test_leaving_removes_the_vote(
    client, plan, guest, guest_headers, add_plan_member, list_plan_options
):
    option, _ = await list_plan_options(plan)
    await add_plan_member(plan, guest, option)

    await client.delete(f"/plans/{plan.share_token}/members/me", headers=guest_headers)

    assert get_vote_counts(await client.get(f"/plans/{plan.share_token}")) == [0, 0]


async def test_creator_cannot_leave(client, own_plan, guest_headers):
    response = await client.delete(
        f"/plans/{own_plan.share_token}/members/me", headers=guest_headers
    )

    assert response.json()["code"] == "creator_cannot_leave"


async def test_fifty_members_changing_votes_at_once_leave_counts_equal_to_the_rows(
    session, post_vote, own_plan, guest, create_profile, create_auth_headers, list_plan_options
):
    options = await list_plan_options(own_plan)
    voters = [guest, *[await create_profile() for _ in range(MAX_MEMBER_COUNT - 1)]]
    all_headers = [await create_auth_headers(voter) for voter in voters]
    generator = random.Random(8)
    all_choices = [generator.choices(options, k=3) for _ in voters]

    async def cast_votes(headers, choices):
        for option in choices:
            assert (await post_vote(own_plan, option, headers)).status_code == 200

    await asyncio.gather(*map(cast_votes, all_headers, all_choices))

    row_counts = Counter(await session.scalars(select(PlanVote.option_id)))
    plan_counts = await get_plan_counts(session, plan_id=own_plan.id)
    assert row_counts == Counter(choices[-1].id for choices in all_choices)
    assert {count.option_id: count.vote_count for count in plan_counts.counts} == row_counts
    assert (plan_counts.member_count, plan_counts.revision) == (50, 150)
