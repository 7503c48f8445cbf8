import asyncio
from datetime import timedelta

import pytest

from sahra.bookings.models import BookingStatus

PERMITTED_UPDATES = {
    ("venue", "requested", "confirmed"),
    ("venue", "requested", "declined"),
    ("guest", "requested", "cancelled"),
    ("guest", "confirmed", "cancelled"),
}
REPEATED_UPDATES = {(side, target, target) for side, _, target in PERMITTED_UPDATES}


@pytest.fixture
def patch_booking(client, guest_headers, manager):
    async def patch(booking, side, **body):
        headers = guest_headers if side == "guest" else manager.headers
        return await client.patch(f"/bookings/{booking.id}", json=body, headers=headers)

    return patch


@pytest.mark.parametrize("side", ["guest", "venue"])
@pytest.mark.parametrize("current", BookingStatus)
async def test_each_side_makes_exactly_its_transitions(
    patch_booking, create_booking, guest, manager, side, current
):
    for target in BookingStatus:
        booking = await create_booking(manager.venue, guest, status=current)

        response = await patch_booking(booking, side, status=target)

        is_accepted = (side, current, target) in PERMITTED_UPDATES | REPEATED_UPDATES
        expected = (200, target) if is_accepted else (409, current)
        assert (response.status_code, response.json()["status"]) == expected, target


async def test_confirmation_records_its_time(patch_booking, booking, clock):
    clock.advance(timedelta(minutes=3))

    response = await patch_booking(booking, "venue", status="confirmed")

    assert response.json()["confirmedAt"] == "2027-01-15T17:03:00Z"


async def test_guest_reads_the_decline_reason(client, guest_headers, patch_booking, booking):
    await patch_booking(booking, "venue", status="declined", declineReason=" Fully booked ")

    response = await client.get(f"/bookings/{booking.id}", headers=guest_headers)

    assert response.json()["declineReason"] == "Fully booked"


async def test_refuses_a_reason_on_a_confirmation(patch_booking, booking):
    response = await patch_booking(booking, "venue", status="confirmed", declineReason="Full")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["declineReason"])


async def test_repeated_transition_notifies_once(patch_booking, booking, push_sender):
    await patch_booking(booking, "venue", status="confirmed")
    await patch_booking(booking, "venue", status="confirmed")

    assert len(push_sender.pushes) == 1


async def test_one_of_two_racing_transitions_wins(patch_booking, booking, push_sender):
    responses = await asyncio.gather(
        patch_booking(booking, "venue", status="declined"),
        patch_booking(booking, "guest", status="cancelled"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert responses[0].json()["status"] == responses[1].json()["status"]
    assert len(push_sender.pushes) == 1


@pytest.mark.parametrize("status", ["confirmed", "declined"])
async def test_request_stays_requested_once_its_time_has_passed(
    patch_booking, booking, clock, status
):
    clock.set_now(booking.starts_at)

    refusal = (await patch_booking(booking, "venue", status=status)).json()

    assert (refusal["code"], refusal["status"]) == ("request_expired", "requested")


async def test_manager_confirms_and_cancels_a_booking_at_their_own_venue(
    patch_booking, create_booking, manager
):
    booking = await create_booking(manager.venue, manager.profile)

    confirmation = await patch_booking(booking, "venue", status="confirmed")
    cancellation = await patch_booking(booking, "venue", status="cancelled")

    assert (confirmation.status_code, cancellation.status_code) == (200, 200)


async def test_transition_is_published_to_the_guest_the_venue_and_the_door(
    patch_booking, booking, publications
):
    await patch_booking(booking, "venue", status="confirmed")

    [publication] = [
        item for item in await publications.collect() if item.frame["type"] == "booking.status"
    ]
    assert publication.frame["status"] == "confirmed"
    assert set(publication.rooms) == {
        f"booking:{booking.id}",
        f"profile:{booking.profile_id}",
        f"venue:{booking.venue_id}",
        f"door:{booking.venue_id}",
    }
