"""Deletes rows that have no further use."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, delete, select, tuple_

from sahra.accounts.codes import CODE_LIFETIME
from sahra.accounts.models import AccountSession, EmailCode
from sahra.core.context import AppContext
from sahra.core.database import Base
from sahra.core.jobs import Job
from sahra.core.models import RateLimitCounter
from sahra.door.models import DoorSession
from sahra.notifications.models import IS_PENDING, DigestSchedule, Notification

BATCH_SIZE = 5000
DELIVERED_NOTIFICATION_RETENTION = timedelta(days=1)
UNDELIVERED_NOTIFICATION_RETENTION = timedelta(days=30)


async def delete_in_batches(
    context: AppContext, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """Delete the matching rows in short transactions, skipping rows that a command has locked."""
    key_columns = model.__mapper__.primary_key
    batch_keys = (
        select(*key_columns).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    )
    statement = delete(model).where(tuple_(*key_columns).in_(batch_keys))
    while True:
        async with context.engine.begin() as connection:
            result = await connection.execute(statement)
        if result.rowcount < BATCH_SIZE:
            return


async def prune_expired_rows(context: AppContext) -> None:
    now = context.clock.get_now()
    is_delivered = and_(
        Notification.created_at <= now - DELIVERED_NOTIFICATION_RETENTION, ~IS_PENDING
    )
    is_abandoned = Notification.created_at <= now - UNDELIVERED_NOTIFICATION_RETENTION
    # This also erases the addresses of sign-ups that were not completed.
    await delete_in_batches(context, EmailCode, EmailCode.created_at <= now - CODE_LIFETIME)
    await delete_in_batches(context, AccountSession, AccountSession.expires_at <= now)
    await delete_in_batches(context, RateLimitCounter, RateLimitCounter.expires_at <= now)
    await delete_in_batches(context, DoorSession, DoorSession.expires_at <= now)
    await delete_in_batches(context, DigestSchedule, DigestSchedule.next_digest_at <= now)
    await delete_in_batches(context, Notification, is_delivered)
    await delete_in_batches(context, Notification, is_abandoned)


JOBS = [Job(prune_expired_rows, interval=timedelta(minutes=10))]
