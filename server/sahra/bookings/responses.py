"""The column select behind every BookingResponse."""

from datetime import timedelta
from typing import Any

from sqlalchemy import FromClause, Label, Row, Select, case, func, select
from sqlalchemy.orm import aliased

from sahra.accounts.models import Profile
from sahra.bookings.models import Booking, BookingSide, BookingStatus, Message
from sahra.bookings.schemas import BookingNotice, BookingResponse
from sahra.bookings.transitions import OPEN_STATUSES
from sahra.events.models import Event, EventStatus
from sahra.redemptions.models import Redemption, RedemptionStatus
from sahra.venues.models import Venue, VenueStatus

NEARBY_INTERVAL = timedelta(hours=1)
NIGHT_DURATION = timedelta(days=1)

BookingSelect = Select[*tuple[Any, ...]]
BookingRow = Row[*tuple[Any, ...]]


def select_booking_columns(bookings: FromClause) -> BookingSelect:
    """Select the columns that both sides see, from the table or from an INSERT's result."""
    return (
        select(
            *bookings.c,
            Profile.display_name.label("guest_name"),
            Venue.name.label("venue_name"),
            Venue.address.label("venue_address"),
            Venue.district.label("venue_district"),
            Venue.photos[1].label("venue_photo_url"),
            Venue.status.label("venue_status"),
            Event.title.label("event_title"),
            Event.kind.label("event_kind"),
            Event.starts_at.label("event_current_starts_at"),
            Event.ends_at.label("event_ends_at"),
            Event.status.label("event_status"),
        )
        .select_from(bookings)
        .join(Profile, Profile.id == bookings.c.profile_id)
        .join(Venue, Venue.id == bookings.c.venue_id)
        .outerjoin(Event, Event.id == bookings.c.event_id)
    )


def build_unread_count(side: BookingSide) -> Label[int]:
    return (
        select(func.count())
        .where(Message.booking_id == Booking.id, Message.side != side, Message.read_at.is_(None))
        .label("unread_count")
    )


def build_saved_amount() -> Label[Any]:
    return (
        select(func.sum(Redemption.saved_amount))
        .where(
            Redemption.profile_id == Booking.profile_id,
            # Implied by the night; these bounds select a range of the profile's index.
            Redemption.redeemed_at > Booking.starts_at - NIGHT_DURATION,
            Redemption.redeemed_at < Booking.starts_at + NIGHT_DURATION,
            Redemption.venue_id == Booking.venue_id,
            Redemption.night == Booking.night,
            Redemption.status == RedemptionStatus.CONFIRMED,
        )
        .label("saved_amount")
    )


def build_nearby_guest_count() -> Label[Any]:
    other = aliased(Booking)
    guest_count = select(func.coalesce(func.sum(other.party_size), 0)).where(
        other.venue_id == Booking.venue_id,
        other.starts_at >= Booking.starts_at - NEARBY_INTERVAL,
        other.starts_at <= Booking.starts_at + NEARBY_INTERVAL,
        other.status.in_([BookingStatus.CONFIRMED, BookingStatus.ARRIVED]),
    )
    is_request = Booking.status == BookingStatus.REQUESTED
    return case((is_request, guest_count.scalar_subquery())).label("nearby_guest_count")


SELECT_BOOKINGS_BY_SIDE = {
    BookingSide.GUEST: select_booking_columns(Booking.__table__).add_columns(
        build_unread_count(BookingSide.GUEST), build_saved_amount()
    ),
    BookingSide.VENUE: select_booking_columns(Booking.__table__).add_columns(
        build_unread_count(BookingSide.VENUE), build_nearby_guest_count()
    ),
}


def get_notice(row: BookingRow) -> BookingNotice | None:
    if row.status not in OPEN_STATUSES:
        return None
    if row.venue_status != VenueStatus.ACTIVE:
        return BookingNotice.VENUE_SUSPENDED
    if row.event_status == EventStatus.CANCELLED:
        return BookingNotice.EVENT_CANCELLED
    if row.event_status == EventStatus.PUBLISHED and row.event_starts_at not in (
        None,
        row.event_current_starts_at,
    ):
        return BookingNotice.EVENT_MOVED
    return None


def build_booking_response(row: BookingRow) -> BookingResponse:
    venue = {
        "id": row.venue_id,
        "name": row.venue_name,
        "address": row.venue_address,
        "district": row.venue_district,
        "photo_url": row.venue_photo_url,
    }
    event = {
        "id": row.event_id,
        "title": row.event_title,
        "kind": row.event_kind,
        "starts_at": row.event_current_starts_at,
        "ends_at": row.event_ends_at,
    }
    return BookingResponse.model_validate(
        {
            **row._asdict(),
            "venue": venue,
            "event": None if row.event_id is None else event,
            "notice": get_notice(row),
        }
    )
