import asyncio
import os
import sys
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dev.settings import SERVER_DIRECTORY
from sahra.bookings.models import BookingStatus
from sahra.plans.models import PlanStatus
from sahra.venues.models import VenueMember
from sahra.workflows.delete_account import delete_account_by_email


@pytest.fixture
def delete_guest(client, guest_headers):
    async def delete():
        response = await client.delete("/me", headers=guest_headers)
        assert response.status_code == 204, response.text

    return delete


@pytest.fixture
def run_deletion_command(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": "localhost",
        "SMTP_FROM": "hello@example.com",
    }

    async def run(email):
        process = await asyncio.create_subprocess_exec(
            sys.executable,
            "-m",
            "sahra.delete_account",
            email,
            cwd=SERVER_DIRECTORY,
            env=environment,
        )
        return await process.wait()

    return run


async def test_deletion_records_its_time(delete_guest, guest, session, clock):
    await delete_guest()

    await session.refresh(guest)
    assert guest.deleted_requested_at == clock.get_now()


async def test_deletion_ends_every_session(delete_guest, client, guest, create_auth_headers):
    other_headers = await create_auth_headers(guest)

    await delete_guest()

    assert (await client.get("/me", headers=other_headers)).status_code == 401


async def test_deletion_closes_an_open_socket(delete_guest, guest_headers, open_socket):
    socket = await open_socket(guest_headers["Authorization"])
    await delete_guest()

    await socket.send_frame(type="ping")

    assert await socket.receive_close_code() == 4401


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


async def test_command_deletes_the_account_of_an_address(
    run_deletion_command, guest, manager, create_booking, session
):
    booking = await create_booking(
        manager.venue, guest, starts_at=datetime.now(UTC) + timedelta(days=1)
    )

    exit_code = await run_deletion_command(f" {guest.email.upper()}")

    await session.refresh(guest)
    await session.refresh(booking)
    assert (exit_code, guest.email, booking.status) == (0, None, BookingStatus.CANCELLED)


async def test_unknown_address_deletes_nothing(context, guest, session):
    is_deleted = await delete_account_by_email(context, "unknown@example.com")

    await session.refresh(guest)
    assert (is_deleted, guest.deleted_requested_at) == (False, None)
