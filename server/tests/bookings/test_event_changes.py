from datetime import timedelta

import pytest

from sahra.bookings.event_changes import notify_event_guests
from sahra.events.models import EventStatus
from sahra.venues.models import VenueStatus


@pytest.fixture
async def event(create_event, manager):
    return await create_event(manager.venue, title="Oud After Dark")


@pytest.fixture
async def booking(create_booking, guest, event):
    return await create_booking(profile=guest, event=event, status="confirmed")


@pytest.fixture
def commit_and_get_notice(client, session, guest_headers, booking):
    async def get_notice():
        await session.commit()
        return (await client.get(f"/bookings/{booking.id}", headers=guest_headers)).json()["notice"]

    return get_notice


async def test_booking_shows_a_cancelled_event(commit_and_get_notice, event):
    event.status = EventStatus.CANCELLED

    assert await commit_and_get_notice() == "event_cancelled"


async def test_booking_shows_a_moved_event(commit_and_get_notice, event):
    event.starts_at += timedelta(hours=1)

    assert await commit_and_get_notice() == "event_moved"


async def test_booking_shows_a_suspended_venue(commit_and_get_notice, manager):
    manager.venue.status = VenueStatus.SUSPENDED

    assert await commit_and_get_notice() == "venue_suspended"


async def test_renamed_event_causes_no_notice(commit_and_get_notice, event):
    event.title = "Oud at Midnight"

    assert await commit_and_get_notice() is None


async def test_guest_cancels_at_a_suspended_venue(client, guest_headers, booking, manager, session):
    manager.venue.status = VenueStatus.SUSPENDED
    await session.commit()

    response = await client.patch(
        f"/bookings/{booking.id}", json={"status": "cancelled"}, headers=guest_headers
    )

    assert (response.json()["status"], response.json()["notice"]) == ("cancelled", None)


@pytest.mark.parametrize("change", ["cancelled", "moved"])
async def test_notifies_only_guests_with_an_upcoming_booking(
    session, manager, event, booking, create_booking, clock, push_sender, change
):
    await create_booking(event=event, status="cancelled")
    await create_booking(event=event, starts_at=clock.get_now())

    await notify_event_guests(
        session,
        event_ids=[event.id],
        change=change,
        actor_id=manager.profile.id,
        now=clock.get_now(),
    )
    await session.commit()

    assert [(profile_id, payload.title) for profile_id, payload, _ in push_sender.pushes] == [
        (booking.profile_id, f"Copper Heron {change} Oud After Dark")
    ]
