import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from sahra.core.email import EmailRecipientRefusedError
from sahra.notifications.digest import BATCH_SIZE, RETRY_DELAY, send_digests
from sahra.notifications.schemas import NotificationKind

MINUTE = timedelta(minutes=1)


@pytest.fixture
def run_digest_after(context, clock):
    async def run(duration):
        clock.advance(duration)
        await send_digests(context)

    return run


async def test_nothing_is_emailed_within_the_first_minute(
    guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest)

    await run_digest_after(timedelta(seconds=59))

    assert email_sender.emails == []


async def test_unacknowledged_notifications_share_one_email(
    guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest, title="First")
    await send_notification(guest, title="Second", url="/booking/42")

    await run_digest_after(MINUTE)

    [email] = email_sender.emails
    assert (email.to, email.subject) == (guest.email, "2 updates in Sahra")
    assert email.text.index("First") < email.text.index("Second")
    assert "https://sahra.example.com/open?path=%2Fbooking%2F42" in email.text


async def test_notification_is_emailed_once(
    guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest)

    await run_digest_after(MINUTE)
    await run_digest_after(10 * MINUTE)

    assert len(email_sender.emails) == 1


async def test_emailed_notification_is_still_shown_in_the_app(
    guest, guest_headers, send_notification, run_digest_after, fetch_notifications
):
    await send_notification(guest)

    await run_digest_after(MINUTE)

    assert len(await fetch_notifications(guest_headers)) == 1


async def test_acknowledged_notification_is_not_emailed(
    client,
    guest,
    guest_headers,
    send_notification,
    fetch_notifications,
    run_digest_after,
    email_sender,
):
    await send_notification(guest)
    ids = [item["id"] for item in await fetch_notifications(guest_headers)]
    await client.post("/notifications/ack", json={"ids": ids}, headers=guest_headers)

    await run_digest_after(MINUTE)

    assert email_sender.emails == []


async def test_request_that_a_colleague_answered_is_not_emailed(
    client,
    manager,
    create_manager,
    create_booking,
    send_notification,
    run_digest_after,
    email_sender,
):
    colleague = await create_manager(manager.venue)
    booking = await create_booking(manager.venue)
    await send_notification(
        manager.profile, kind=NotificationKind.BOOKING_REQUEST, booking_id=booking.id
    )
    await client.patch(
        f"/bookings/{booking.id}", json={"status": "confirmed"}, headers=colleague.headers
    )

    await run_digest_after(MINUTE)

    assert [email.subject for email in email_sender.emails] == ["Copper Heron confirmed your table"]
    assert email_sender.emails[0].to != manager.profile.email


async def test_second_digest_waits_for_five_minutes(
    guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest, title="First")
    await run_digest_after(MINUTE)
    await send_notification(guest, title="Second")

    await run_digest_after(timedelta(minutes=4, seconds=59))
    assert [email.subject for email in email_sender.emails] == ["First"]
    await run_digest_after(timedelta(seconds=1))

    assert [email.subject for email in email_sender.emails] == ["First", "Second"]


async def test_toggle_turned_off_meanwhile_stops_the_email(
    session, guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest)
    guest.notify_booking_updates = False
    await session.commit()

    await run_digest_after(MINUTE)

    assert email_sender.emails == []


async def test_digest_is_retried_after_an_smtp_outage(
    guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest)
    email_sender.is_unavailable = True
    await run_digest_after(MINUTE)

    email_sender.is_unavailable = False
    await run_digest_after(RETRY_DELAY)

    assert len(email_sender.emails) == 1


async def test_permanently_refused_address_is_not_retried(
    guest, send_notification, run_digest_after, email_sender, monkeypatch
):
    send = AsyncMock(side_effect=EmailRecipientRefusedError())
    monkeypatch.setattr(email_sender, "send", send)
    await send_notification(guest)

    await run_digest_after(MINUTE)
    await run_digest_after(10 * MINUTE)

    assert send.await_count == 1


async def test_concurrent_runs_email_each_profile_once(
    context, clock, create_profile, send_notification, email_sender
):
    profiles = [await create_profile() for _ in range(2 * BATCH_SIZE + 1)]
    for profile in profiles:
        await send_notification(profile)
    clock.advance(MINUTE)

    await asyncio.gather(*(send_digests(context) for _ in range(3)))

    recipients = sorted(email.to for email in email_sender.emails)
    assert recipients == sorted(profile.email for profile in profiles)


async def test_users_text_stays_text_in_the_email(
    guest, send_notification, run_digest_after, email_sender
):
    await send_notification(guest, title="Hi\r\nBcc: x@example.com", body="<b>مرحبا</b>")

    await run_digest_after(MINUTE)

    [email] = email_sender.emails
    assert email.subject == "Hi Bcc: x@example.com"
    assert "&lt;b&gt;مرحبا&lt;/b&gt;" in email.html
