from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal_column, not_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.access import get_booking_record
from sahra.bookings.models import Booking, BookingSide, BookingStatus
from sahra.bookings.responses import SELECT_BOOKINGS_BY_SIDE, build_booking_response
from sahra.bookings.schemas import BookingPeriod, BookingResponse, RequestCount, VenueBookingView
from sahra.bookings.transitions import NO_SHOW_DELAY
from sahra.core.pagination import PageRequest, fetch_page
from sahra.core.schemas import Page
from sahra.venues.models import Venue, VenueMember, VenueStatus


def has_status(status: BookingStatus) -> ColumnElement[bool]:
    # A literal, because a generic plan with a bound parameter cannot use a partial index.
    return Booking.status == literal_column(f"'{status}'")


def is_waiting_request(now: datetime) -> ColumnElement[bool]:
    return and_(has_status(BookingStatus.REQUESTED), Booking.starts_at > now)


def is_expected(now: datetime) -> ColumnElement[bool]:
    return and_(has_status(BookingStatus.CONFIRMED), Booking.starts_at > now - NO_SHOW_DELAY)


def is_upcoming(now: datetime) -> ColumnElement[bool]:
    # The first condition is redundant; it gives the index scan a lower bound.
    return and_(
        Booking.starts_at > now - NO_SHOW_DELAY, or_(is_waiting_request(now), is_expected(now))
    )


async def load_booking_response(
    session: AsyncSession, booking_id: UUID, side: BookingSide
) -> BookingResponse:
    rows = await session.execute(SELECT_BOOKINGS_BY_SIDE[side].where(Booking.id == booking_id))
    return build_booking_response(rows.one())


async def get_booking(
    session: AsyncSession, *, booking_id: UUID, profile_id: UUID, side: BookingSide | None
) -> BookingResponse:
    record = await get_booking_record(session, booking_id)
    return await load_booking_response(session, booking_id, record.resolve_side(profile_id, side))


async def fetch_booking_page(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    side: BookingSide,
    page: PageRequest,
    descending: bool,
) -> Page[BookingResponse]:
    rows, next_cursor = await fetch_page(
        session,
        SELECT_BOOKINGS_BY_SIDE[side].where(*conditions),
        page,
        order_by=(Booking.starts_at, Booking.id),
        descending=descending,
    )
    return Page(items=[build_booking_response(row) for row in rows], next_cursor=next_cursor)


async def list_guest_bookings(
    session: AsyncSession,
    *,
    profile_id: UUID,
    period: BookingPeriod,
    venue_id: UUID | None,
    night: date | None,
    page: PageRequest,
    now: datetime,
) -> Page[BookingResponse]:
    is_past = period == BookingPeriod.PAST
    conditions = [
        Booking.profile_id == profile_id,
        not_(is_upcoming(now)) if is_past else is_upcoming(now),
    ]
    if venue_id is not None:
        conditions.append(Booking.venue_id == venue_id)
    if night is not None:
        conditions.append(Booking.night == night)
    return await fetch_booking_page(
        session, *conditions, side=BookingSide.GUEST, page=page, descending=is_past
    )


async def list_venue_bookings(
    session: AsyncSession,
    *,
    venue_id: UUID,
    view: VenueBookingView,
    page: PageRequest,
    now: datetime,
) -> Page[BookingResponse]:
    conditions_by_view = {
        VenueBookingView.REQUESTS: is_waiting_request(now),
        VenueBookingView.CONFIRMED: is_expected(now),
        VenueBookingView.PAST: not_(is_upcoming(now)),
    }
    return await fetch_booking_page(
        session,
        Booking.venue_id == venue_id,
        conditions_by_view[view],
        side=BookingSide.VENUE,
        page=page,
        descending=view == VenueBookingView.PAST,
    )


async def count_waiting_requests(
    session: AsyncSession, *, profile_id: UUID, now: datetime
) -> list[RequestCount]:
    """Return one count for each active venue that the profile manages."""
    request_count = (
        select(func.count())
        .where(Booking.venue_id == VenueMember.venue_id, is_waiting_request(now))
        .label("request_count")
    )
    rows = await session.execute(
        select(VenueMember.venue_id, request_count)
        .join(Venue, Venue.id == VenueMember.venue_id)
        .where(VenueMember.profile_id == profile_id, Venue.status == VenueStatus.ACTIVE)
    )
    return [RequestCount.model_validate(row) for row in rows]
