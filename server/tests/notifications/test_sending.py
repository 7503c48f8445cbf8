from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sahra.notifications.models import Notification
from sahra.notifications.purge import purge_profile_data
from sahra.notifications.schemas import NotificationDraft, NotificationKind
from sahra.notifications.service import resolve_notifications, send_notifications


def build_draft(profile):
    return NotificationDraft(
        profile_id=profile.id, kind=NotificationKind.PLAN, title="Title", body="Body", url="/map"
    )


@pytest.mark.parametrize(
    ("kind", "expected_channel"),
    [
        (NotificationKind.BOOKING_REQUEST, "booking"),
        (NotificationKind.BOOKING_STATUS, "booking"),
        (NotificationKind.BOOKING_MESSAGE, "booking"),
        (NotificationKind.PLAN, "default"),
    ],
)
async def test_only_booking_kinds_use_the_booking_channel(
    guest, guest_headers, send_notification, fetch_notifications, kind, expected_channel
):
    await send_notification(guest, kind=kind)

    [notification] = await fetch_notifications(guest_headers)

    assert notification["channel"] == expected_channel


@pytest.mark.parametrize(
    ("toggle", "expected_kinds"),
    [
        ("notify_booking_updates", ["booking_message", "plan"]),
        ("notify_messages", ["booking_request", "booking_status", "plan"]),
    ],
)
async def test_toggle_suppresses_only_its_own_kinds(
    create_profile, send_notification, push_sender, toggle, expected_kinds
):
    profile = await create_profile(**{toggle: False})

    for kind in NotificationKind:
        await send_notification(profile, kind=kind)

    assert [push.payload.kind for push in push_sender.pushes] == expected_kinds


async def test_nobody_is_notified_of_their_own_action(guest, send_notification, push_sender):
    await send_notification(guest, actor_id=guest.id)

    assert push_sender.pushes == []


async def test_deleted_profile_is_not_notified(
    create_profile, clock, send_notification, push_sender
):
    await send_notification(await create_profile(deleted_requested_at=clock.get_now()))

    assert push_sender.pushes == []


async def test_rolled_back_command_leaves_no_notification(session, guest, clock, publications):
    await send_notifications(session, [build_draft(guest)], now=clock.get_now())
    await session.flush()

    await session.rollback()

    assert await session.scalar(select(func.count(Notification.id))) == 0
    assert await publications.collect() == []


async def test_query_count_does_not_grow_with_the_recipients(
    session, create_profile, clock, count_queries
):
    drafts = [build_draft(await create_profile()) for _ in range(12)]

    with count_queries() as statements:
        await send_notifications(session, drafts, now=clock.get_now())
        await session.commit()

    assert len(statements) == 2


async def test_resolving_withdraws_only_that_booking_and_kind(
    session, clock, guest, guest_headers, send_notification, fetch_notifications
):
    booking_id, request = uuid4(), NotificationKind.BOOKING_REQUEST
    await send_notification(guest, booking_id=booking_id, kind=request, title="Answered")
    await send_notification(guest, booking_id=booking_id, title="Other kind")
    await send_notification(guest, booking_id=uuid4(), kind=request, title="Other booking")

    await resolve_notifications(
        session, booking_ids=[booking_id], kind=request, now=clock.get_now()
    )
    await session.commit()

    titles = [item["title"] for item in await fetch_notifications(guest_headers)]
    assert titles == ["Other kind", "Other booking"]


async def test_purge_removes_notifications_to_and_about_the_profile(
    session, guest, create_profile, send_notification
):
    other = await create_profile()
    await send_notification(guest, title="To the profile")
    await send_notification(other, actor_id=guest.id, title="About the profile")
    await send_notification(other, title="Unrelated")

    await purge_profile_data(session, guest.id)

    assert list(await session.scalars(select(Notification.title))) == ["Unrelated"]
