import asyncio

import pytest


@pytest.fixture
async def event(create_event, create_venue):
    return await create_event(await create_venue(name="Ninth Dune"), title="Dune Frequency")


@pytest.fixture
async def plan(create_plan, guest, event):
    return await create_plan(guest, events=[event])


@pytest.fixture
def post_close(client, plan, guest_headers):
    def post(winner):
        body = {"winnerEventId": winner and str(winner.id)}
        return client.post(f"/plans/{plan.share_token}/close", json=body, headers=guest_headers)

    return post


@pytest.fixture
def put_booking(client, plan, guest_headers):
    def put(booking):
        body = {"bookingId": str(booking.id)}
        return client.put(f"/plans/{plan.share_token}/booking", json=body, headers=guest_headers)

    return put


async def test_creator_may_pick_an_option_with_no_votes(post_close, event):
    closed_plan = (await post_close(event)).json()

    assert (closed_plan["status"], closed_plan["winnerEventId"]) == ("closed", str(event.id))


async def test_plan_may_end_without_a_winner(post_close):
    closed_plan = (await post_close(None)).json()

    assert (closed_plan["status"], closed_plan["winnerEventId"]) == ("closed", None)


async def test_winner_must_be_an_option(post_close, create_event):
    assert (await post_close(await create_event())).json()["code"] == "option_not_found"


async def test_other_members_are_notified_on_the_default_channel(
    post_close, plan, event, add_plan_member, push_sender
):
    member = await add_plan_member(plan)

    await post_close(event)

    [(profile_id, payload, channel)] = push_sender.pushes
    assert (profile_id, channel, payload.url) == (member.id, "default", f"/plan/{plan.share_token}")
    assert payload.body == "It's Dune Frequency at Ninth Dune, Fri 15 Jan, 22:00."


async def test_repeated_close_notifies_once(post_close, plan, event, add_plan_member, push_sender):
    await add_plan_member(plan)

    responses = await asyncio.gather(post_close(event), post_close(event))

    assert [response.status_code for response in responses] == [200, 200]
    assert len(push_sender.pushes) == 1


async def test_winner_cannot_be_changed(post_close, event):
    await post_close(event)

    assert (await post_close(None)).json()["code"] == "plan_closed"


async def test_votes_racing_the_close_are_counted_only_if_accepted(
    client, post_close, plan, event, list_plan_options, create_profile, create_auth_headers
):
    [option] = await list_plan_options(plan)
    path, body = f"/plans/{plan.share_token}/vote", {"optionId": str(option.id)}
    all_headers = [await create_auth_headers(await create_profile()) for _ in range(8)]
    votes = [client.post(path, json=body, headers=headers) for headers in all_headers]

    responses = await asyncio.gather(*votes[:4], post_close(event), *votes[4:])

    close_response = responses.pop(4)
    accepted_count = sum(response.status_code == 200 for response in responses)
    assert close_response.json()["options"][0]["voteCount"] == accepted_count


async def test_members_see_the_current_status_of_the_booking_but_not_its_note(
    client,
    session,
    post_close,
    put_booking,
    plan,
    event,
    guest,
    create_booking,
    add_plan_member,
    create_auth_headers,
):
    member_headers = await create_auth_headers(await add_plan_member(plan))
    booking = await create_booking(profile=guest, event=event, note="A surprise cake")
    await post_close(event)
    await put_booking(booking)
    booking.status = "confirmed"
    await session.commit()

    response = await client.get(f"/plans/{plan.share_token}", headers=member_headers)

    assert response.json()["booking"]["status"] == "confirmed"
    assert "surprise" not in response.text


async def test_booking_of_another_guest_cannot_be_linked(
    post_close, put_booking, event, create_booking
):
    await post_close(event)

    response = await put_booking(await create_booking(event=event))

    assert response.json()["code"] == "booking_mismatch"


async def test_booking_at_another_venue_cannot_be_linked(
    post_close, put_booking, event, guest, create_booking
):
    await post_close(event)

    response = await put_booking(await create_booking(profile=guest))

    assert response.json()["code"] == "booking_mismatch"


async def test_booking_cannot_be_linked_before_a_winner_is_picked(
    put_booking, event, guest, create_booking
):
    response = await put_booking(await create_booking(profile=guest, event=event))

    assert response.json()["code"] == "booking_mismatch"
