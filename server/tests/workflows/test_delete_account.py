from datetime import timedelta

import pytest
from sqlalchemy import func, select

from sahra.bookings.models import BookingStatus
from sahra.plans.models import PlanStatus
from sahra.venues.models import VenueMember


@pytest.fixture
def delete_guest(client, guest_headers):
    async def delete():
        response = await client.delete("/me", headers=guest_headers)
        assert response.status_code == 204, response.text

    return delete


async def test_deletion_records_its_time(delete_guest, guest, session, clock):
    await delete_guest()

    await session.refresh(guest)
    assert guest.deleted_requested_at == clock.get_now()


async def test_deletion_ends_every_session(delete_guest, client, guest, create_auth_headers):
    other_headers = await create_auth_headers(guest)

    await delete_guest()

    assert (await client.get("/me", headers=other_headers)).status_code == 401


async def test_deletion_removes_the_email_address_at_once(
    delete_guest, guest, request_code, find_tables_containing
):
    await request_code(guest.email)

    await delete_guest()

    assert await find_tables_containing(guest.email) == set()


async def test_signing_up_again_starts_an_empty_account(
    delete_guest, client, guest, create_booking, sign_up
):
    await create_booking(profile=guest)
    await delete_guest()

    body = (await sign_up(guest.email)).json()

    headers = {"Authorization": f"Bearer {body['token']}"}
    bookings = await client.get("/bookings", params={"period": "past"}, headers=headers)
    assert body["profile"]["id"] != str(guest.id)
    assert bookings.json()["items"] == []


@pytest.mark.parametrize("status", [BookingStatus.REQUESTED, BookingStatus.CONFIRMED])
async def test_deletion_cancels_an_open_booking_and_notifies_its_venue(
    status, delete_guest, guest, manager, create_booking, session, push_sender
):
    booking = await create_booking(manager.venue, guest, status=status)

    await delete_guest()

    await session.refresh(booking)
    assert booking.status == BookingStatus.CANCELLED
    assert [profile_id for profile_id, _, _ in push_sender.pushes] == [manager.profile.id]


async def test_deletion_keeps_a_past_booking(delete_guest, guest, create_booking, session, clock):
    booking = await create_booking(
        profile=guest, starts_at=clock.get_now() - timedelta(days=1), status=BookingStatus.ARRIVED
    )

    await delete_guest()

    await session.refresh(booking)
    assert booking.status == BookingStatus.ARRIVED


async def test_deletion_closes_the_plans_of_the_guest(delete_guest, own_plan, session):
    await delete_guest()

    await session.refresh(own_plan)
    assert own_plan.status == PlanStatus.CLOSED


async def test_deletion_of_a_manager_ends_membership_and_door_access(client, door, session):
    await client.delete("/me", headers=door.manager.headers)

    assert await session.scalar(select(func.count()).select_from(VenueMember)) == 0
    assert (await client.get("/door/bookings", headers=door.headers)).status_code == 401
