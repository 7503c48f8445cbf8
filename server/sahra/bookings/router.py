from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sahra.accounts.dependencies import CurrentProfile
from sahra.bookings import chat_router, creation, queries
from sahra.bookings.models import BookingSide
from sahra.bookings.schemas import (
    BookingCreate,
    BookingPeriod,
    BookingResponse,
    BookingUpdate,
    RequestCount,
    VenueBookingView,
)
from sahra.bookings.status_changes import update_booking_status
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.pagination import PageQuery
from sahra.core.schemas import CalendarDate, Page
from sahra.venues.access import ManagedVenue

router = APIRouter(tags=["bookings"])


@router.post("/bookings", status_code=201)
async def create_booking(
    body: BookingCreate, profile: CurrentProfile, session: DatabaseSession, now: Now
) -> BookingResponse:
    return await creation.create_booking(session, profile_id=profile.id, request=body, now=now)


@router.get("/bookings")
async def list_guest_bookings(
    profile: CurrentProfile,
    page: PageQuery,
    session: DatabaseSession,
    now: Now,
    period: BookingPeriod = BookingPeriod.UPCOMING,
    venue_id: Annotated[UUID | None, Query(alias="venueId")] = None,
    night: CalendarDate | None = None,
) -> Page[BookingResponse]:
    return await queries.list_guest_bookings(
        session,
        profile_id=profile.id,
        period=period,
        venue_id=venue_id,
        night=night,
        page=page,
        now=now,
    )


@router.get("/bookings/{booking_id}")
async def get_booking(
    booking_id: UUID,
    profile: CurrentProfile,
    session: DatabaseSession,
    side: BookingSide | None = None,
) -> BookingResponse:
    """`side` defaults to the caller's; only a manager who booked their own venue has two."""
    return await queries.get_booking(
        session, booking_id=booking_id, profile_id=profile.id, side=side
    )


@router.patch("/bookings/{booking_id}")
async def update_booking(
    booking_id: UUID,
    body: BookingUpdate,
    profile: CurrentProfile,
    session: DatabaseSession,
    now: Now,
) -> BookingResponse:
    return await update_booking_status(
        session, booking_id=booking_id, profile_id=profile.id, update=body, now=now
    )


@router.get("/venues/{venue_id}/bookings")
async def list_venue_bookings(
    venue: ManagedVenue,
    page: PageQuery,
    session: DatabaseSession,
    now: Now,
    view: VenueBookingView = VenueBookingView.REQUESTS,
) -> Page[BookingResponse]:
    return await queries.list_venue_bookings(
        session, venue_id=venue.id, view=view, page=page, now=now
    )


@router.get("/me/booking-request-counts")
async def list_request_counts(
    profile: CurrentProfile, session: DatabaseSession, now: Now
) -> Page[RequestCount]:
    counts = await queries.count_waiting_requests(session, profile_id=profile.id, now=now)
    return Page(items=counts, next_cursor=None)


router.include_router(chat_router.router)
