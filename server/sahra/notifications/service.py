"""Sending notifications, and the pending list that phones fetch and acknowledge."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.pagination import PageRequest, fetch_page
from sahra.core.schemas import Page
from sahra.notifications.models import IS_PENDING, Notification
from sahra.notifications.push import get_push_sender
from sahra.notifications.recipients import load_recipients
from sahra.notifications.schemas import (
    NotificationChannel,
    NotificationDraft,
    NotificationKind,
    NotificationResponse,
)

CHANNELS_BY_KIND = {
    NotificationKind.BOOKING_REQUEST: NotificationChannel.BOOKING,
    NotificationKind.BOOKING_STATUS: NotificationChannel.BOOKING,
    NotificationKind.BOOKING_MESSAGE: NotificationChannel.BOOKING,
    NotificationKind.PLAN: NotificationChannel.DEFAULT,
}


async def send_notifications(
    session: AsyncSession, drafts: Sequence[NotificationDraft], *, now: datetime
) -> None:
    """Send each draft, unless its recipient caused it, turned its kind off or was deleted."""
    drafts = [draft for draft in drafts if draft.profile_id != draft.actor_id]
    if not drafts:
        return
    recipients = await load_recipients(session, {draft.profile_id for draft in drafts})
    push_sender = get_push_sender(session)
    for draft in drafts:
        recipient = recipients.get(draft.profile_id)
        if recipient and recipient.accepts_kind(draft.kind):
            channel = CHANNELS_BY_KIND[draft.kind]
            await push_sender.send(draft.profile_id, draft, channel, session=session, now=now)


async def resolve_notifications(
    session: AsyncSession,
    *,
    booking_ids: Sequence[UUID],
    kind: NotificationKind,
    profile_id: UUID | None = None,
    now: datetime,
) -> None:
    """Withdraw pending notifications that were answered; everyone's if `profile_id` is None."""
    conditions = [Notification.booking_id.in_(booking_ids), Notification.kind == kind, IS_PENDING]
    if profile_id is not None:
        conditions.append(Notification.profile_id == profile_id)
    await session.execute(update(Notification).where(*conditions).values(resolved_at=now))


async def list_pending_notifications(
    session: AsyncSession, *, profile_id: UUID, page: PageRequest
) -> Page[NotificationResponse]:
    statement = select(Notification).where(Notification.profile_id == profile_id, IS_PENDING)
    rows, next_cursor = await fetch_page(session, statement, page, order_by=[Notification.sequence])
    items = [NotificationResponse.model_validate(row[0]) for row in rows]
    return Page[NotificationResponse](items=items, next_cursor=next_cursor)


async def find_pending_notification(
    session: AsyncSession, notification_id: UUID
) -> NotificationResponse | None:
    notification = await session.scalar(
        select(Notification).where(Notification.id == notification_id, IS_PENDING)
    )
    return NotificationResponse.model_validate(notification) if notification else None


async def acknowledge_notifications(
    session: AsyncSession, *, profile_id: UUID, notification_ids: Sequence[UUID], now: datetime
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.id.in_(notification_ids),
            Notification.profile_id == profile_id,
            Notification.acknowledged_at.is_(None),
        )
        .values(acknowledged_at=now)
    )
