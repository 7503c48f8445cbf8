"""Loads bookings with their participants, and decides on which side a profile acts."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.bookings.errors import BookingNotFoundError
from sahra.bookings.models import Booking, BookingSide
from sahra.venues.models import Venue, VenueMember, VenueStatus

# A suspended venue's managers neither reach its bookings nor are notified of them.
ACTIVE_MANAGER_IDS = func.array(
    select(VenueMember.profile_id)
    .where(VenueMember.venue_id == Venue.id, Venue.status == VenueStatus.ACTIVE)
    .correlate(Venue)
    .scalar_subquery()
).label("manager_ids")

SELECT_BOOKING_RECORDS = (
    select(Booking, Profile.display_name, Venue.name, ACTIVE_MANAGER_IDS)
    .join(Profile, Profile.id == Booking.profile_id)
    .join(Venue, Venue.id == Booking.venue_id)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class BookingRecord:
    booking: Booking
    guest_name: str
    venue_name: str
    manager_ids: list[UUID]

    def list_profile_ids(self, side: BookingSide) -> list[UUID]:
        return [self.booking.profile_id] if side == BookingSide.GUEST else self.manager_ids

    def list_sides(self, profile_id: UUID) -> list[BookingSide]:
        """Return both sides, guest first, for a manager who booked their own venue."""
        return [side for side in BookingSide if profile_id in self.list_profile_ids(side)]

    def resolve_side(self, profile_id: UUID, side: BookingSide | None = None) -> BookingSide:
        """Return side, by default the profile's first; raise unless the profile is on it."""
        for permitted_side in self.list_sides(profile_id):
            if side in (None, permitted_side):
                return permitted_side
        raise BookingNotFoundError(
            f"profile_id={profile_id} is not a participant of booking_id={self.booking.id} "
            f"on side={side}"
        )


async def lock_booking_records(
    session: AsyncSession,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
    skip_locked: bool = False,
) -> list[BookingRecord]:
    """Lock the matching bookings, in one global order so that two callers cannot deadlock."""
    rows = await session.execute(
        SELECT_BOOKING_RECORDS.where(*conditions)
        .order_by(Booking.starts_at, Booking.id)
        .limit(limit)
        .with_for_update(of=Booking, key_share=True, skip_locked=skip_locked)
    )
    return [BookingRecord(*row) for row in rows]


async def lock_booking_record(
    session: AsyncSession, booking_id: UUID, *conditions: ColumnElement[bool]
) -> BookingRecord:
    records = await lock_booking_records(session, Booking.id == booking_id, *conditions)
    if not records:
        raise BookingNotFoundError(f"No matching booking has booking_id={booking_id}")
    return records[0]


async def get_booking_record(session: AsyncSession, booking_id: UUID) -> BookingRecord:
    rows = await session.execute(SELECT_BOOKING_RECORDS.where(Booking.id == booking_id))
    row = rows.first()
    if row is None:
        raise BookingNotFoundError(f"No booking has booking_id={booking_id}")
    return BookingRecord(*row)


async def can_access_booking(session: AsyncSession, *, booking_id: UUID, profile_id: UUID) -> bool:
    rows = await session.execute(SELECT_BOOKING_RECORDS.where(Booking.id == booking_id))
    return any(BookingRecord(*row).list_sides(profile_id) for row in rows)
