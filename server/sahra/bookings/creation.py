from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, literal, or_, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.errors import NotSignedInError
from sahra.accounts.models import Profile
from sahra.bookings.access import ACTIVE_MANAGER_IDS, BookingRecord
from sahra.bookings.errors import (
    EventCancelledError,
    IdConflictError,
    VenueNotBookableError,
)
from sahra.bookings.frames import build_status_publication
from sahra.bookings.models import Booking, BookingSide, BookingStatus
from sahra.bookings.notification_drafts import build_status_drafts
from sahra.bookings.queries import load_booking_response
from sahra.bookings.responses import BookingSelect, build_booking_response, select_booking_columns
from sahra.bookings.schemas import BookingCreate, BookingResponse
from sahra.core.dubai_time import combine_dubai, get_dubai_date
from sahra.core.errors import DomainError, InvalidInputError
from sahra.core.pubsub import publish
from sahra.events.errors import EventNotListedError
from sahra.events.models import MAX_ADVANCE, Event, EventStatus
from sahra.notifications.service import send_notifications
from sahra.venues.models import Venue, VenueStatus

INPUT_COLUMNS = ("id", "venue_id", "event_id", "profile_id", "date", "time", "party_size", "note")


def build_insert_statement() -> BookingSelect:
    """Build one statement that checks the venue and event, inserts, and selects the response.

    It returns no row when the id exists, the profile is deleted, the venue is not active or the
    event is not published.
    """
    columns = Booking.__table__.c
    inputs = {name: bindparam(f"new_{name}", type_=columns[name].type) for name in INPUT_COLUMNS}
    now = bindparam("now", type_=columns.created_at.type)
    # The lock waits for a concurrent deletion, which would otherwise violate the foreign key.
    event = (
        select(Event.id, Event.starts_at)
        .where(
            Event.id == inputs["event_id"],
            Event.venue_id == inputs["venue_id"],
            Event.status == EventStatus.PUBLISHED,
        )
        .with_for_update(read=True, key_share=True)
        .subquery()
    )
    # The lock waits for a concurrent account deletion, which would otherwise miss this booking.
    is_profile_active = (
        select(Profile.deleted_requested_at.is_(None))
        .where(Profile.id == inputs["profile_id"])
        .with_for_update(read=True)
        .scalar_subquery()
    )
    values = {
        **inputs,
        "status": literal(BookingStatus.REQUESTED.value),
        "event_starts_at": event.c.starts_at,
        "created_at": now,
        "updated_at": now,
    }
    source = (
        select(*(value.label(name) for name, value in values.items()))
        .select_from(Venue)
        .outerjoin(event, true())
        .where(
            is_profile_active,
            Venue.id == inputs["venue_id"],
            Venue.status == VenueStatus.ACTIVE,
            or_(inputs["event_id"].is_(None), event.c.id.is_not(None)),
        )
    )
    inserted = (
        insert(Booking)
        .from_select(list(values), source)
        .on_conflict_do_nothing(index_elements=[Booking.id])
        .returning(*columns)
        .cte("inserted")
    )
    return select_booking_columns(inserted).add_columns(ACTIVE_MANAGER_IDS)


INSERT_BOOKING = build_insert_statement()


def check_booking_time(request: BookingCreate, now: datetime) -> None:
    if combine_dubai(request.date, request.time) <= now:
        field = "date" if request.date < get_dubai_date(now) else "time"
        raise InvalidInputError(fields={field: "That time has passed. Pick a later one."})
    if request.date > get_dubai_date(now) + MAX_ADVANCE:
        message = f"You can book up to {MAX_ADVANCE.days} days ahead."
        raise InvalidInputError(fields={"date": message})


async def diagnose_refusal(
    session: AsyncSession, profile_id: UUID, request: BookingCreate
) -> DomainError:
    """Return the reason why INSERT_BOOKING inserted nothing for an unused id."""
    if await session.scalar(select(Profile.deleted_requested_at).where(Profile.id == profile_id)):
        return NotSignedInError(f"profile_id={profile_id} was deleted during the request")
    venue_status = await session.scalar(select(Venue.status).where(Venue.id == request.venue_id))
    if venue_status != VenueStatus.ACTIVE:
        return VenueNotBookableError(f"venue_id={request.venue_id} has status={venue_status}")
    event_status = await session.scalar(
        select(Event.status).where(Event.id == request.event_id, Event.venue_id == request.venue_id)
    )
    is_cancelled = event_status == EventStatus.CANCELLED
    error_class = EventCancelledError if is_cancelled else EventNotListedError
    return error_class(f"event_id={request.event_id} has status={event_status}")


async def create_booking(
    session: AsyncSession, *, profile_id: UUID, request: BookingCreate, now: datetime
) -> BookingResponse:
    """Create a request, or return the stored booking when the same caller repeats the call."""
    inputs = {**request.model_dump(by_alias=False), "profile_id": profile_id}
    inputs["note"] = request.note or ""
    parameters = {f"new_{name}": value for name, value in inputs.items()}
    row = (await session.execute(INSERT_BOOKING, {**parameters, "now": now})).first()

    if row is None:
        stored = await session.get(Booking, request.id)
        if stored is None:
            raise await diagnose_refusal(session, profile_id, request)
        if any(getattr(stored, name) != value for name, value in inputs.items()):
            raise IdConflictError(f"booking_id={request.id} exists with another caller or body")
        return await load_booking_response(session, request.id, BookingSide.GUEST)

    # Checked after the insert, which an error rolls back, so that a late retry still succeeds.
    check_booking_time(request, now)
    booking = Booking(**inputs, status=row.status, starts_at=row.starts_at, night=row.night)
    record = BookingRecord(booking, row.guest_name, row.venue_name, row.manager_ids)
    await send_notifications(session, build_status_drafts(record, profile_id), now=now)
    await publish(session, build_status_publication(booking))
    return build_booking_response(row)
