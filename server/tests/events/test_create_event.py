import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from sahra.events.models import EventStatus


async def test_published_event_is_public(client, post_event):
    response = await post_event(performer="DJ Mina Orlane")

    public_event = (await client.get(f"/events/{response.json()['id']}")).json()
    assert response.status_code == 201
    assert (public_event["title"], public_event["performer"]) == ("Rosé Hour", "DJ Mina Orlane")


async def test_draft_is_not_public(client, post_event):
    event = (await post_event(status="draft")).json()

    assert (await client.get(f"/events/{event['id']}")).status_code == 404


async def test_text_keeps_arabic_emoji_and_quotes(post_event):
    title = 'سهرة "O\'Neil" 🎷 <b>'

    assert (await post_event(title=f"  {title} ")).json()["title"] == title


async def test_event_may_last_exactly_24_hours(post_event):
    assert (await post_event(endsAt="2027-01-17T21:00:00+04:00")).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endsAt", "2027-01-16T21:00:00+04:00"),
        ("endsAt", "2027-01-17T21:00:01+04:00"),
        ("startsAt", "2027-01-16T21:00:00"),
        ("title", "   "),
        ("title", "x" * 81),
        ("kind", "karaoke"),
        ("status", "cancelled"),
        ("weekCount", 27),
    ],
)
async def test_invalid_value_is_refused_by_field(post_event, field, value):
    response = await post_event(**{field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("duration", [timedelta(0), timedelta(hours=24, seconds=1)])
async def test_database_refuses_invalid_duration(create_event, clock, duration):
    with pytest.raises(IntegrityError, match="ck_events_duration"):
        await create_event(starts_at=clock.get_now(), ends_at=clock.get_now() + duration)


async def test_invalid_offer_stores_no_event(post_event, list_managed_events, offer_body):
    response = await post_event(offers=[offer_body | {"kind": "percent_off"}])

    assert list(response.json()["fields"]) == ["offers.0.percent"]
    assert await list_managed_events() == []


async def test_concurrent_repeats_create_one_series(post_event, list_managed_events, offer_body):
    fields = {"id": str(uuid4()), "weekCount": 3, "offers": [offer_body]}

    responses = await asyncio.gather(*(post_event(**fields) for _ in range(4)))

    assert {response.status_code for response in responses} == {201}
    assert [len(event["offers"]) for event in await list_managed_events()] == [1, 1, 1]


@pytest.mark.parametrize("difference", [{"title": "Late Keys"}, {"weekCount": 2}, {"offers": []}])
async def test_reused_id_with_other_values_is_a_conflict(post_event, offer_body, difference):
    fields = {"id": str(uuid4()), "offers": [offer_body]}
    await post_event(**fields)

    response = await post_event(**(fields | difference))

    assert (response.status_code, response.json()["code"]) == (409, "event_id_conflict")


async def test_views_separate_upcoming_drafts_and_past(
    manager, create_event, list_managed_events, clock
):
    for title, hour_offset, status in [
        ("later", 24, EventStatus.CANCELLED),
        ("live", -1, EventStatus.PUBLISHED),
        ("draft", -48, EventStatus.DRAFT),
        ("older", -48, EventStatus.PUBLISHED),
        ("just ended", -4, EventStatus.PUBLISHED),
    ]:
        starts_at = clock.get_now() + timedelta(hours=hour_offset)
        await create_event(manager.venue, title=title, starts_at=starts_at, status=status)
    await create_event(title="another venue")

    titles = {
        view: [event["title"] for event in await list_managed_events(view)]
        for view in ("upcoming", "drafts", "past")
    }

    assert titles == {
        "upcoming": ["live", "later"],
        "drafts": ["draft"],
        "past": ["just ended", "older"],
    }


async def test_list_query_count_is_constant(
    post_event, list_managed_events, count_queries, offer_body
):
    await post_event(offers=[offer_body])
    with count_queries() as statements_for_one:
        await list_managed_events()
    await post_event(offers=[offer_body], weekCount=26)

    with count_queries() as statements_for_many:
        await list_managed_events()

    assert len(statements_for_many) == len(statements_for_one)
