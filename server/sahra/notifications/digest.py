"""The email digest: the fallback for notifications that no phone has acknowledged."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

import structlog
from sqlalchemy import exists, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.context import AppContext
from sahra.core.email import (
    Email,
    EmailRecipientRefusedError,
    EmailUnavailableError,
    Link,
    build_email,
)
from sahra.notifications.models import IS_AWAITING_DIGEST, DigestSchedule, Notification
from sahra.notifications.recipients import load_recipients

ACKNOWLEDGEMENT_TIMEOUT = timedelta(minutes=1)
MIN_DIGEST_INTERVAL = timedelta(minutes=5)
RETRY_DELAY = timedelta(seconds=30)
# The number of concurrent SMTP connections of one process.
BATCH_SIZE = 5
MAX_LISTED_NOTIFICATIONS = 20

logger = structlog.get_logger()


async def claim_due_profiles(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    """Claim a batch of profiles. If the process then dies, the claim ends with the interval."""
    is_scheduled_later = exists().where(
        DigestSchedule.profile_id == Notification.profile_id, DigestSchedule.next_digest_at > now
    )
    due_profiles = (
        select(Notification.profile_id, literal(now + MIN_DIGEST_INTERVAL))
        .where(
            IS_AWAITING_DIGEST,
            Notification.created_at <= now - ACKNOWLEDGEMENT_TIMEOUT,
            ~is_scheduled_later,
        )
        .group_by(Notification.profile_id)
        # One lock order for all processes prevents deadlocks.
        .order_by(Notification.profile_id)
        .limit(BATCH_SIZE)
    )
    claimed_ids = await session.scalars(
        insert(DigestSchedule)
        .from_select(["profile_id", "next_digest_at"], due_profiles)
        .on_conflict_do_update(
            index_elements=[DigestSchedule.profile_id],
            set_={"next_digest_at": now + MIN_DIGEST_INTERVAL},
            where=DigestSchedule.next_digest_at <= now,
        )
        .returning(DigestSchedule.profile_id)
    )
    return claimed_ids.all()


def build_digest_email(to: str, notifications: Sequence[Notification], public_url: str) -> Email:
    latest = notifications[-1]
    listed = notifications[-MAX_LISTED_NOTIFICATIONS:]
    paragraphs = [f"{notification.title}: {notification.body}" for notification in listed]
    if len(notifications) > len(listed):
        paragraphs.append(f"And {len(notifications) - len(listed)} more in the app.")
    paragraphs.append("You can turn these off in Sahra, under Profile.")
    heading = latest.title if len(notifications) == 1 else f"{len(notifications)} updates in Sahra"
    return build_email(
        to=to,
        subject=heading,
        heading=heading,
        paragraphs=paragraphs,
        action=Link("Open in Sahra", f"{public_url}/open?{urlencode({'path': latest.url})}"),
    )


async def load_digest(context: AppContext, profile_id: UUID) -> tuple[list[UUID], Email | None]:
    """Return the ids awaiting a digest, and the email for those that the profile accepts."""
    async with context.session_factory() as session:
        recipient = (await load_recipients(session, [profile_id])).get(profile_id)
        result = await session.scalars(
            select(Notification)
            .where(Notification.profile_id == profile_id, IS_AWAITING_DIGEST)
            .order_by(Notification.sequence)
        )
        notifications = result.all()
    notification_ids = [notification.id for notification in notifications]
    accepted = [item for item in notifications if recipient and recipient.accepts_kind(item.kind)]
    if not recipient or not accepted:
        return notification_ids, None
    email = build_digest_email(recipient.email, accepted, context.settings.public_url)
    return notification_ids, email


async def send_digest(context: AppContext, profile_id: UUID) -> bool:
    """Send one claimed digest, outside any transaction. Return False if SMTP is unavailable."""
    notification_ids, email = await load_digest(context, profile_id)
    try:
        if email:
            await context.email_sender.send(email)
    except EmailRecipientRefusedError as error:
        logger.warning("digest_refused", profile_id=str(profile_id), reason=str(error))
    except EmailUnavailableError as error:
        logger.warning("digest_postponed", profile_id=str(profile_id), reason=str(error))
        async with context.session_factory.begin() as session:
            await session.execute(
                update(DigestSchedule)
                .where(DigestSchedule.profile_id == profile_id)
                .values(next_digest_at=context.clock.get_now() + RETRY_DELAY)
            )
        return False

    async with context.session_factory.begin() as session:
        await session.execute(
            update(Notification)
            .where(Notification.id.in_(notification_ids))
            .values(digested_at=context.clock.get_now())
        )
    return True


async def send_digests(context: AppContext) -> None:
    """Send batches until no profile is due, or a whole batch fails."""
    while True:
        async with context.session_factory.begin() as session:
            profile_ids = await claim_due_profiles(session, context.clock.get_now())
        results = await asyncio.gather(
            *(send_digest(context, profile_id) for profile_id in profile_ids)
        )
        if not any(results):
            return
