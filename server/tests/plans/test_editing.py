import asyncio
from uuid import uuid4

import pytest

from sahra.plans.events import publish_event_change

CREATOR_REQUESTS = [
    ("PATCH", "", {"title": "Saturday"}),
    ("POST", "/options", {"eventId": str(uuid4())}),
    ("DELETE", f"/options/{uuid4()}", None),
]


@pytest.fixture
def post_option(client, guest_headers):
    def post(plan, event):
        path = f"/plans/{plan.share_token}/options"
        return client.post(path, json={"eventId": str(event.id)}, headers=guest_headers)

    return post


async def test_creator_renames_the_plan(client, own_plan, guest_headers):
    path = f"/plans/{own_plan.share_token}"

    await client.patch(path, json={"title": " Saturday "}, headers=guest_headers)

    assert (await client.get(path)).json()["title"] == "Saturday"


async def test_added_option_comes_last(post_option, own_plan, create_event):
    response = await post_option(own_plan, await create_event(title="Late Keys"))

    titles = [option["event"]["title"] for option in response.json()["options"]]
    assert titles == ["Dune Frequency", "Rosé Hour", "Late Keys"]


async def test_adding_an_event_twice_makes_one_option(post_option, own_plan, create_event):
    event = await create_event()
    await post_option(own_plan, event)

    assert len((await post_option(own_plan, event)).json()["options"]) == 3


async def test_concurrent_additions_stop_at_ten_options(
    post_option, own_plan, create_event, list_plan_options
):
    events = [await create_event() for _ in range(10)]

    responses = await asyncio.gather(*(post_option(own_plan, event) for event in events))

    assert [response.json().get("code") for response in responses].count("too_many_options") == 2
    assert len(await list_plan_options(own_plan)) == 10


async def test_event_of_a_suspended_venue_cannot_be_added(
    post_option, own_plan, create_event, create_venue
):
    event = await create_event(await create_venue(status="suspended"))

    assert (await post_option(own_plan, event)).json()["code"] == "event_unavailable"


async def test_removing_an_option_frees_its_voters(
    client, own_plan, guest_headers, list_plan_options, add_plan_member, create_auth_headers
):
    option, _ = await list_plan_options(own_plan)
    voter_headers = await create_auth_headers(await add_plan_member(own_plan, option=option))
    path = f"/plans/{own_plan.share_token}"

    await client.delete(f"{path}/options/{option.id}", headers=guest_headers)

    plan = (await client.get(path, headers=voter_headers)).json()
    assert (len(plan["options"]), plan["votedOptionId"], plan["isMember"]) == (1, None, True)


async def test_option_of_another_plan_is_not_removed(
    client, own_plan, guest_headers, create_plan, list_plan_options
):
    other_plan = await create_plan()
    option, _ = await list_plan_options(other_plan)

    await client.delete(f"/plans/{own_plan.share_token}/options/{option.id}", headers=guest_headers)

    assert len(await list_plan_options(other_plan)) == 2


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        *CREATOR_REQUESTS,
        ("POST", "/close", {"winnerEventId": None}),
        ("PUT", "/booking", {"bookingId": str(uuid4())}),
    ],
    ids=["rename", "add", "remove", "close", "link"],
)
async def test_member_cannot_act_as_creator(
    client, create_plan, add_plan_member, guest, guest_headers, method, suffix, body
):
    plan = await create_plan()
    await add_plan_member(plan, guest)

    response = await client.request(
        method, f"/plans/{plan.share_token}{suffix}", json=body, headers=guest_headers
    )

    assert (response.status_code, response.json()["code"]) == (403, "not_plan_creator")


@pytest.mark.parametrize(
    ("method", "suffix", "body"), CREATOR_REQUESTS, ids=["rename", "add", "remove"]
)
async def test_closed_plan_cannot_be_edited(
    client, create_plan, guest, guest_headers, method, suffix, body
):
    plan = await create_plan(guest, status="closed")

    response = await client.request(
        method, f"/plans/{plan.share_token}{suffix}", json=body, headers=guest_headers
    )

    assert (response.status_code, response.json()["code"]) == (409, "plan_closed")


async def test_edit_is_published_to_every_member(
    post_option, own_plan, guest, add_plan_member, create_event, publications
):
    member = await add_plan_member(own_plan)

    await post_option(own_plan, await create_event())

    [publication] = await publications.collect()
    assert publication.frame == {"type": "plan.changed", "planId": str(own_plan.id)}
    assert set(publication.rooms) == {f"profile:{guest.id}", f"profile:{member.id}"}


async def test_event_change_is_published_only_to_plans_that_offer_it(
    session, own_plan, create_plan, list_plan_options, publications
):
    await create_plan()
    option, _ = await list_plan_options(own_plan)

    await publish_event_change(session, event_ids=[option.event_id])
    await session.commit()

    assert [item.frame["planId"] for item in await publications.collect()] == [str(own_plan.id)]
