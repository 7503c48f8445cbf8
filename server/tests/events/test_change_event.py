import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from sahra.events.models import Event, EventStatus
from sahra.redemptions.models import Redemption


@pytest.fixture
async def event(manager, create_event):
    """Friday 15 January, 22:00 to 02:00."""
    return await create_event(manager.venue)


@pytest.fixture
def delete_event(client, manager):
    return lambda event_id: client.delete(f"/events/{event_id}", headers=manager.headers)


def get_recipient_ids(push_sender):
    return [profile_id for profile_id, _, _ in push_sender.pushes]


async def test_edit_leaves_omitted_fields(event, patch_event):
    edited = (await patch_event(event.id, title="Late Keys")).json()

    assert (edited["title"], edited["performer"]) == ("Late Keys", event.performer)


@pytest.mark.parametrize("performer", [None, ""])
async def test_edit_clears_performer(event, patch_event, performer):
    assert (await patch_event(event.id, performer=performer)).json()["performer"] is None


async def test_new_start_is_validated_against_stored_end(event, patch_event):
    response = await patch_event(event.id, startsAt="2027-01-16T03:00:00+04:00")

    assert list(response.json()["fields"]) == ["endsAt"]


async def test_draft_is_published(manager, create_event, patch_event):
    draft = await create_event(manager.venue, status=EventStatus.DRAFT)

    assert (await patch_event(draft.id, status="published")).json()["status"] == "published"


@pytest.mark.parametrize(
    ("status", "next_status"),
    [("published", "draft"), ("draft", "cancelled"), ("cancelled", "published")],
)
async def test_forbidden_transition_is_a_conflict(
    manager, create_event, patch_event, status, next_status
):
    event = await create_event(manager.venue, status=status)

    assert (await patch_event(event.id, status=next_status)).status_code == 409


async def test_moving_notifies_booked_guests(
    event, create_booking, patch_event, push_sender, manager
):
    booking = await create_booking(venue=manager.venue, event=event)

    await patch_event(event.id, startsAt="2027-01-15T23:00:00+04:00")

    assert get_recipient_ids(push_sender) == [booking.profile_id]


async def test_renaming_notifies_nobody(event, create_booking, patch_event, push_sender, manager):
    await create_booking(venue=manager.venue, event=event)

    await patch_event(event.id, title="Late Keys")

    assert push_sender.pushes == []


async def test_offer_that_ended_with_the_event_follows_the_new_end(
    event, create_offer, patch_event
):
    await create_offer(event=event, valid_from=event.starts_at, valid_to=event.ends_at)

    edited = (await patch_event(event.id, endsAt="2027-01-16T03:00:00+04:00")).json()

    assert edited["offers"][0]["validTo"] == edited["endsAt"]


async def test_offer_of_another_event_cannot_be_adopted(
    event, create_offer, patch_event, offer_body
):
    foreign_offer = await create_offer()

    response = await patch_event(event.id, offers=[offer_body | {"id": str(foreign_offer.id)}])

    assert response.status_code == 404


async def test_repeated_cancellation_notifies_once(
    event, create_booking, patch_event, push_sender, manager
):
    booking = await create_booking(venue=manager.venue, event=event)

    responses = [await patch_event(event.id, status="cancelled") for _ in range(2)]

    assert [response.json()["status"] for response in responses] == ["cancelled", "cancelled"]
    assert get_recipient_ids(push_sender) == [booking.profile_id]


async def test_ended_event_cannot_be_cancelled(event, patch_event, clock):
    clock.set_now(event.ends_at)

    assert (await patch_event(event.id, status="cancelled")).json()["code"] == "event_ended"


async def test_unreferenced_event_is_removed(session, event, create_offer, delete_event):
    await create_offer(event=event)

    response = await delete_event(event.id)

    assert response.json() == {"deletedCount": 1, "cancelledCount": 0}
    assert await session.scalar(select(Event.id)) is None


async def test_deleting_a_booked_event_cancels_it_and_notifies(
    manager, event, create_booking, delete_event, list_managed_events, push_sender
):
    booking = await create_booking(venue=manager.venue, event=event)

    response = await delete_event(event.id)

    assert response.json() == {"deletedCount": 0, "cancelledCount": 1}
    assert [listed["status"] for listed in await list_managed_events()] == ["cancelled"]
    assert get_recipient_ids(push_sender) == [booking.profile_id]


async def test_deleting_an_event_in_a_plan_cancels_it(client, guest_headers, event, delete_event):
    plan = {"id": str(event.id), "title": "Friday", "eventIds": [str(event.id)]}
    (await client.post("/plans", json=plan, headers=guest_headers)).raise_for_status()

    assert (await delete_event(event.id)).json() == {"deletedCount": 0, "cancelledCount": 1}


async def test_ended_event_with_bookings_is_kept(
    manager, event, create_booking, delete_event, clock
):
    await create_booking(venue=manager.venue, event=event)
    clock.advance(timedelta(days=1))

    assert (await delete_event(event.id)).json()["code"] == "event_ended"


async def test_deleting_an_event_keeps_its_redemptions(
    session, guest, event, create_offer, create_redemption, delete_event
):
    redemption = await create_redemption(offer=await create_offer(event=event), profile=guest)

    response = await delete_event(event.id)

    assert response.json()["deletedCount"] == 1
    assert await session.scalar(select(Redemption.saved_amount)) == redemption.saved_amount


async def test_booking_that_races_a_deletion_is_kept_or_refused(
    client, guest_headers, event, delete_event
):
    ids = {"id": str(uuid4()), "venueId": str(event.venue_id), "eventId": str(event.id)}
    body = ids | {"date": "2027-01-15", "time": "23:00", "partySize": 2}

    booking_response, deletion_response = await asyncio.gather(
        client.post("/bookings", json=body, headers=guest_headers), delete_event(event.id)
    )

    outcome = (booking_response.status_code, deletion_response.json()["deletedCount"])
    assert outcome in {(201, 0), (404, 1)}


@pytest.mark.parametrize(
    "changes", [{"status": "cancelled"}, {"startsAt": "2027-01-15T23:00:00+04:00"}]
)
async def test_manager_with_a_booking_is_not_notified_of_their_own_change(
    manager, event, create_booking, patch_event, push_sender, changes
):
    await create_booking(profile=manager.profile, event=event)

    response = await patch_event(event.id, **changes)

    assert (response.status_code, push_sender.pushes) == (200, [])


NEXT_WEEK_TIMES = {"startsAt": "2027-01-22T22:00:00+04:00", "endsAt": "2027-01-23T02:00:00+04:00"}


@pytest.mark.parametrize("changes", [NEXT_WEEK_TIMES, {"title": "Late Keys"}, {"kind": "dj"}])
async def test_edit_cannot_rewrite_the_history_of_a_booking(
    event, create_booking, patch_event, clock, changes
):
    await create_booking(event=event, status="arrived")
    clock.advance(timedelta(days=1))

    assert (await patch_event(event.id, **changes)).json()["code"] == "event_ended"


async def test_ended_event_with_bookings_can_be_extended(event, create_booking, patch_event, clock):
    await create_booking(event=event, status="arrived")
    clock.set_now(event.ends_at)

    response = await patch_event(event.id, title=event.title, endsAt="2027-01-16T04:00:00+04:00")

    assert response.json()["endsAt"] == "2027-01-16T00:00:00Z"


async def test_ended_event_without_bookings_can_be_moved(event, patch_event, clock):
    clock.advance(timedelta(days=1))

    assert (await patch_event(event.id, **NEXT_WEEK_TIMES)).status_code == 200
