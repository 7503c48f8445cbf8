import asyncio
import re
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sahra.plans.models import Plan


def build_body(*events, **fields):
    event_ids = [str(event.id) for event in events]
    return {"id": str(uuid4()), "title": "Friday", "eventIds": event_ids} | fields


@pytest.fixture
def post_plan(client, guest_headers):
    return lambda body: client.post("/plans", json=body, headers=guest_headers)


async def test_new_plan_lists_its_events_in_the_given_order(post_plan, create_event):
    events = [await create_event(title=title) for title in ("Late Keys", "Dune Frequency")]

    plan = (await post_plan(build_body(*events))).json()

    options = [(option["event"]["title"], option["voteCount"]) for option in plan["options"]]
    assert options == [("Late Keys", 0), ("Dune Frequency", 0)]


async def test_creator_is_the_first_member(post_plan):
    plan = (await post_plan(build_body())).json()

    assert (plan["isCreator"], plan["isMember"], plan["memberCount"]) == (True, True, 1)


async def test_share_url_ends_in_a_token_of_22_characters(post_plan, settings):
    plan = (await post_plan(build_body())).json()

    assert re.fullmatch("[A-Za-z0-9]{22}", plan["shareToken"])
    assert plan["shareUrl"] == f"{settings.public_url}/plan/{plan['shareToken']}"


async def test_repeated_event_id_makes_one_option(post_plan, create_event):
    event = await create_event()

    response = await post_plan(build_body(event, event))

    assert len(response.json()["options"]) == 1


async def test_concurrent_replays_create_one_plan(post_plan, create_event, session):
    body = build_body(await create_event())

    responses = await asyncio.gather(*(post_plan(body) for _ in range(5)))

    assert len({response.json()["shareToken"] for response in responses}) == 1
    assert await session.scalar(select(func.count()).select_from(Plan)) == 1


async def test_id_of_another_guests_plan_is_refused_without_its_token(post_plan, create_plan):
    plan = await create_plan(events=[], title="Friday")

    response = await post_plan(build_body(id=str(plan.id)))

    assert response.status_code == 409
    assert plan.share_token not in response.text


async def test_replay_with_another_title_is_refused(post_plan):
    body = build_body()
    await post_plan(body)

    response = await post_plan(body | {"title": "Saturday"})

    assert response.json()["code"] == "plan_id_conflict"


@pytest.mark.parametrize("title", ["", "   ", "x" * 61, "a\x00b"])
async def test_invalid_title_is_refused_by_name(post_plan, title):
    response = await post_plan(build_body(title=title))

    assert (response.status_code, list(response.json()["fields"])) == (422, ["title"])


@pytest.mark.parametrize("title", ["🎉" * 60, 'سهرة "الجمعة"'])
async def test_title_is_kept_intact(post_plan, title):
    assert (await post_plan(build_body(title=title))).json()["title"] == title


async def test_eleven_events_are_refused(post_plan):
    response = await post_plan(build_body(eventIds=[str(uuid4()) for _ in range(11)]))

    assert list(response.json()["fields"]) == ["eventIds"]


@pytest.mark.parametrize("status", ["draft", "cancelled"])
async def test_unpublished_event_is_refused_and_stores_nothing(
    post_plan, create_event, session, status
):
    response = await post_plan(build_body(await create_event(status=status)))

    assert response.json()["code"] == "event_unavailable"
    assert await session.scalar(select(func.count()).select_from(Plan)) == 0


async def test_ended_event_is_refused(post_plan, create_event, clock):
    event = await create_event(starts_at=clock.get_now() - timedelta(hours=4))

    assert (await post_plan(build_body(event))).json()["code"] == "event_unavailable"


@pytest.mark.parametrize(("day_count", "expected_status"), [(30, 201), (31, 409)])
async def test_event_may_be_30_nights_ahead(
    post_plan, create_event, clock, day_count, expected_status
):
    event = await create_event(starts_at=clock.get_now() + timedelta(days=day_count))

    assert (await post_plan(build_body(event))).status_code == expected_status
