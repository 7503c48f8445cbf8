from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.access import get_booking_record, lock_booking_record
from sahra.bookings.errors import ChatClosedError, IdConflictError
from sahra.bookings.frames import build_message_publication, build_read_publication
from sahra.bookings.models import ChatReport, Message
from sahra.bookings.notification_drafts import build_message_drafts
from sahra.bookings.schemas import MessageCreate, MessageResponse, ReadMark
from sahra.bookings.transitions import OPEN_STATUSES
from sahra.core.pagination import PageRequest, fetch_page
from sahra.core.pubsub import publish
from sahra.core.schemas import Page
from sahra.notifications.schemas import NotificationKind
from sahra.notifications.service import resolve_notifications, send_notifications


async def find_message(session: AsyncSession, message_id: UUID) -> MessageResponse | None:
    message = await session.get(Message, message_id)
    return None if message is None else MessageResponse.model_validate(message)


async def list_messages(
    session: AsyncSession, *, booking_id: UUID, profile_id: UUID, page: PageRequest
) -> Page[MessageResponse]:
    """Return one page of the chat, newest first."""
    record = await get_booking_record(session, booking_id)
    record.resolve_side(profile_id)
    rows, next_cursor = await fetch_page(
        session,
        select(*Message.__table__.c).where(Message.booking_id == booking_id),
        page,
        order_by=(Message.sequence,),
        descending=True,
    )
    items = [MessageResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def send_message(
    session: AsyncSession,
    *,
    booking_id: UUID,
    profile_id: UUID,
    message: MessageCreate,
    now: datetime,
) -> MessageResponse:
    """Store a message, or return the stored one when the same sender repeats the call."""
    # The lock orders the messages, and keeps one from following a concurrent closing transition.
    record = await lock_booking_record(session, booking_id)
    inputs = {
        "booking_id": booking_id,
        "sender_id": profile_id,
        "side": record.resolve_side(profile_id, message.side),
        "body": message.body,
    }
    if record.booking.status in OPEN_STATUSES:
        inserted = await session.scalar(
            insert(Message)
            .values(id=message.id, sent_at=now, **inputs)
            .on_conflict_do_nothing(index_elements=[Message.id])
            .returning(Message)
        )
        if inserted is not None:
            await publish(session, build_message_publication(record.booking, inserted.id))
            await send_notifications(session, build_message_drafts(record, inserted), now=now)
            return MessageResponse.model_validate(inserted)

    stored = await session.get(Message, message.id)
    if stored is None:
        raise ChatClosedError(f"booking_id={booking_id} has status={record.booking.status}")
    if any(getattr(stored, name) != value for name, value in inputs.items()):
        raise IdConflictError(f"message_id={message.id} exists with another sender or body")
    return MessageResponse.model_validate(stored)


async def mark_messages_read(
    session: AsyncSession, *, booking_id: UUID, profile_id: UUID, mark: ReadMark, now: datetime
) -> None:
    """Mark the other side's messages as read, up to and including mark.sequence."""
    record = await lock_booking_record(session, booking_id)
    side = record.resolve_side(profile_id, mark.side)
    is_unread = (Message.booking_id == booking_id, Message.side != side, Message.read_at.is_(None))
    marked_sequences = await session.scalars(
        update(Message)
        .where(*is_unread, Message.sequence <= mark.sequence)
        .values(read_at=now)
        .returning(Message.sequence)
    )
    sequence = max(marked_sequences, default=None)
    if sequence is None:
        return
    await publish(
        session,
        build_read_publication(record.booking, reader_side=side, sequence=sequence, read_at=now),
    )
    if await session.scalar(select(exists().where(*is_unread))):
        return
    # A chat that one manager has read needs no notification for the others.
    for reader_id in record.list_profile_ids(side):
        await resolve_notifications(
            session,
            booking_ids=[booking_id],
            kind=NotificationKind.BOOKING_MESSAGE,
            profile_id=reader_id,
            now=now,
        )


async def report_chat(
    session: AsyncSession, *, booking_id: UUID, profile_id: UUID, reason: str, now: datetime
) -> None:
    """Record the report. A participant's later report reopens their earlier one."""
    record = await get_booking_record(session, booking_id)
    record.resolve_side(profile_id)
    await session.execute(
        insert(ChatReport)
        .values(booking_id=booking_id, reporter_id=profile_id, reason=reason, reported_at=now)
        .on_conflict_do_update(
            index_elements=[ChatReport.booking_id, ChatReport.reporter_id],
            set_={"reason": reason or ChatReport.reason, "reported_at": now, "reviewed_at": None},
        )
    )
