from datetime import timedelta

import pytest


async def test_open_plan_is_visible_signed_out(client, own_plan):
    plan = (await client.get(f"/plans/{own_plan.share_token}")).json()

    assert (plan["title"], plan["isMember"], plan["isCreator"]) == (own_plan.title, False, False)


@pytest.mark.parametrize("token", ["a" * 22, "short", "%00" + "a" * 21])
async def test_unknown_token_reads_plan_ended(client, token):
    response = await client.get(f"/plans/{token}")

    assert (response.status_code, response.json()["detail"]) == (404, "Plan ended")


async def test_closed_plan_looks_unknown_to_a_non_member(client, create_plan, guest_headers):
    plan = await create_plan(status="closed")

    closed_response = await client.get(f"/plans/{plan.share_token}", headers=guest_headers)
    unknown_response = await client.get(f"/plans/{'a' * 22}", headers=guest_headers)

    assert closed_response.json() == unknown_response.json()


async def test_member_sees_the_winner_of_a_closed_plan(
    client, create_plan, create_event, add_plan_member, guest, guest_headers
):
    event = await create_event()
    plan = await create_plan(events=[event], status="closed", winner_event_id=event.id)
    await add_plan_member(plan, guest)

    response = await client.get(f"/plans/{plan.share_token}", headers=guest_headers)

    assert response.json()["winnerEventId"] == str(event.id)


async def test_options_that_are_no_longer_listed_are_marked(
    client, create_plan, create_event, create_venue
):
    events = [
        await create_event(),
        await create_event(status="cancelled"),
        await create_event(await create_venue(status="suspended")),
    ]
    plan = await create_plan(events=events)

    options = (await client.get(f"/plans/{plan.share_token}")).json()["options"]

    assert [option["event"]["isCancelled"] for option in options] == [False, True, True]


async def test_option_shows_the_first_photo_of_its_venue(
    client, create_plan, create_event, create_venue
):
    venue = await create_venue(photos=["/photos/first", "/photos/second"])
    plan = await create_plan(events=[await create_event(venue)])

    [option] = (await client.get(f"/plans/{plan.share_token}")).json()["options"]

    assert option["event"]["photoUrl"] == "/photos/first"


async def test_list_holds_only_the_guests_plans_with_the_status(
    client, create_plan, add_plan_member, guest, guest_headers
):
    await add_plan_member(await create_plan(title="Joined"), guest)
    await create_plan(guest, title="Closed", status="closed")
    await create_plan(title="Unrelated")

    response = await client.get("/plans", params={"status": "open"}, headers=guest_headers)

    assert [plan["title"] for plan in response.json()["items"]] == ["Joined"]


async def test_list_pages_from_the_newest(client, create_plan, guest, guest_headers, clock):
    for title in ("First", "Second", "Third"):
        await create_plan(guest, events=[], title=title)
        clock.advance(timedelta(minutes=1))

    first_page = (await client.get("/plans", params={"limit": 2}, headers=guest_headers)).json()
    params = {"limit": 2, "cursor": first_page["nextCursor"]}
    second_page = (await client.get("/plans", params=params, headers=guest_headers)).json()

    titles = [plan["title"] for plan in first_page["items"] + second_page["items"]]
    assert (titles, second_page["nextCursor"]) == (["Third", "Second", "First"], None)


@pytest.mark.usefixtures("own_plan")
async def test_list_query_count_does_not_grow_with_plans(
    client, create_plan, guest, guest_headers, count_queries
):
    with count_queries() as statements_for_one:
        await client.get("/plans", headers=guest_headers)
    for _ in range(4):
        await create_plan(guest)

    with count_queries() as statements_for_five:
        await client.get("/plans", headers=guest_headers)

    assert len(statements_for_five) == len(statements_for_one)
