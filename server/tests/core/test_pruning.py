from datetime import timedelta

from sqlalchemy import select, update

from sahra import pruning
from sahra.accounts.models import AccountSession, EmailCode
from sahra.core.models import RateLimitCounter
from sahra.door.models import DoorSession
from sahra.door.sessions import DOOR_SESSION_LIFETIME
from sahra.notifications.models import Notification
from sahra.pruning import prune_expired_rows


async def test_only_expired_counters_are_deleted_across_batches(
    context, session, clock, monkeypatch
):
    monkeypatch.setattr(pruning, "BATCH_SIZE", 2)
    session.add_all(
        RateLimitCounter(
            name="test",
            key=str(minutes),
            attempt_count=1,
            expires_at=clock.get_now() + timedelta(minutes=minutes),
        )
        for minutes in range(-4, 2)
    )
    await session.commit()

    await prune_expired_rows(context)

    assert list(await session.scalars(select(RateLimitCounter.key))) == ["1"]


async def test_delivered_notification_is_deleted_and_a_pending_one_kept(
    context, session, clock, guest, send_notification
):
    await send_notification(guest, title="Delivered")
    await session.execute(update(Notification).values(acknowledged_at=clock.get_now()))
    await send_notification(guest, title="Pending")
    clock.advance(timedelta(days=29))

    await prune_expired_rows(context)

    assert list(await session.scalars(select(Notification.title))) == ["Pending"]


async def test_pending_notification_is_deleted_after_30_days(
    context, session, clock, guest, send_notification
):
    await send_notification(guest)
    clock.advance(timedelta(days=30))

    await prune_expired_rows(context)

    assert list(await session.scalars(select(Notification.id))) == []


async def test_only_expired_door_sessions_are_deleted(context, session, clock, create_door):
    await create_door()
    clock.advance(DOOR_SESSION_LIFETIME)
    open_door = await create_door()

    await prune_expired_rows(context)

    assert list(await session.scalars(select(DoorSession.device_id))) == [open_door.device_id]


async def test_only_expired_codes_are_deleted(request_code, clock, context, session):
    await request_code("abandoned@example.com")
    clock.advance(timedelta(minutes=10))
    await request_code("recent@example.com")

    await prune_expired_rows(context)

    assert (await session.scalars(select(EmailCode.email))).all() == ["recent@example.com"]


async def test_only_expired_sessions_are_deleted(guest, create_token, clock, context, session):
    await create_token(guest)
    clock.advance(timedelta(days=30))
    await create_token(guest)

    await prune_expired_rows(context)

    assert (await session.scalars(select(AccountSession.created_at))).all() == [clock.get_now()]
