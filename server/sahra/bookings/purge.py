from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.access import lock_booking_records
from sahra.bookings.models import Booking, BookingStatus, ChatReport, Message
from sahra.bookings.queries import is_upcoming
from sahra.bookings.status_changes import apply_transition
from sahra.bookings.transitions import Actor


async def cancel_open_bookings(session: AsyncSession, profile_id: UUID, now: datetime) -> None:
    """Cancel the profile's upcoming bookings and notify their venues."""
    records = await lock_booking_records(
        session, Booking.profile_id == profile_id, is_upcoming(now)
    )
    await apply_transition(
        session,
        records,
        status=BookingStatus.CANCELLED,
        actor=Actor.GUEST,
        actor_id=profile_id,
        now=now,
    )


async def purge_profile_data(session: AsyncSession, profile_id: UUID) -> None:
    """Erase the text by or about the profile. The booking rows stay, for the venues' counts."""
    booking_ids = select(Booking.id).where(Booking.profile_id == profile_id)
    await session.execute(delete(Message).where(Message.booking_id.in_(booking_ids)))
    await session.execute(delete(Message).where(Message.sender_id == profile_id))
    await session.execute(delete(ChatReport).where(ChatReport.booking_id.in_(booking_ids)))
    await session.execute(delete(ChatReport).where(ChatReport.reporter_id == profile_id))
    await session.execute(
        update(Booking).where(Booking.profile_id == profile_id).values(note="", decline_reason=None)
    )
