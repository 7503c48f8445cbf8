from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.access import BookingRecord, lock_booking_record
from sahra.bookings.errors import RequestExpiredError
from sahra.bookings.frames import build_status_publication
from sahra.bookings.models import BookingSide, BookingStatus
from sahra.bookings.notification_drafts import build_status_drafts
from sahra.bookings.queries import load_booking_response
from sahra.bookings.schemas import BookingResponse, BookingUpdate
from sahra.bookings.transitions import (
    OPEN_STATUSES,
    Actor,
    can_set_status,
    check_transition,
    is_repeated_transition,
)
from sahra.core.errors import InvalidInputError
from sahra.core.pubsub import publish
from sahra.notifications.schemas import NotificationKind
from sahra.notifications.service import resolve_notifications, send_notifications


async def apply_transition(
    session: AsyncSession,
    records: Sequence[BookingRecord],
    *,
    status: BookingStatus,
    actor: Actor,
    now: datetime,
    actor_id: UUID | None = None,
    decline_reason: str | None = None,
    arrived_at: datetime | None = None,
) -> None:
    """Set status on the locked records, notify the other side and publish the change."""
    if not records:
        return
    bookings = [record.booking for record in records]
    for booking in bookings:
        check_transition(booking, status, actor)
        booking.status = status
        booking.updated_at = now
        booking.decline_reason = decline_reason
        booking.arrived_at = arrived_at
        if status == BookingStatus.CONFIRMED:
            booking.confirmed_at = now
    drafts = [draft for record in records for draft in build_status_drafts(record, actor_id)]

    # An undelivered "confirmed" would be wrong once the booking is closed.
    obsolete_kinds = [NotificationKind.BOOKING_REQUEST]
    if status not in OPEN_STATUSES:
        obsolete_kinds.append(NotificationKind.BOOKING_STATUS)
    booking_ids = [booking.id for booking in bookings]
    for kind in obsolete_kinds:
        await resolve_notifications(session, booking_ids=booking_ids, kind=kind, now=now)

    await send_notifications(session, drafts, now=now)
    await publish(session, *map(build_status_publication, bookings))


def select_acting_side(
    record: BookingRecord, profile_id: UUID, status: BookingStatus
) -> BookingSide:
    """Return the side of the profile that may set status, else the profile's default side."""
    for side in record.list_sides(profile_id):
        if can_set_status(Actor(side), status):
            return side
    return record.resolve_side(profile_id)


async def update_booking_status(
    session: AsyncSession,
    *,
    booking_id: UUID,
    profile_id: UUID,
    update: BookingUpdate,
    now: datetime,
) -> BookingResponse:
    if update.decline_reason and update.status != BookingStatus.DECLINED:
        raise InvalidInputError(fields={"declineReason": "Only a decline takes a reason."})
    record = await lock_booking_record(session, booking_id)
    booking = record.booking
    side = select_acting_side(record, profile_id, update.status)
    actor = Actor(side)

    if not is_repeated_transition(booking, update.status, actor):
        is_expired = booking.status == BookingStatus.REQUESTED and booking.starts_at <= now
        if actor == Actor.VENUE and is_expired:
            raise RequestExpiredError(
                f"booking_id={booking_id} has starts_at={booking.starts_at} <= now={now}",
                extra={"status": booking.status},
            )
        await apply_transition(
            session,
            [record],
            status=update.status,
            actor=actor,
            actor_id=profile_id,
            decline_reason=update.decline_reason or None,
            now=now,
        )
    return await load_booking_response(session, booking_id, side)
