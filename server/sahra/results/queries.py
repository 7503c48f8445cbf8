"""The aggregates behind the dashboard. Each reads one venue's nights through an index."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.models import Booking, BookingStatus
from sahra.events.models import Event
from sahra.redemptions.models import IS_CONFIRMED, Redemption
from sahra.results.schemas import TopNight, TopOffer

TOP_ITEM_COUNT = 3


@dataclass(frozen=True)
class ResultScope:
    """A venue and an inclusive range of nights."""

    venue_id: UUID
    first_night: date
    last_night: date

    def match_bookings(self) -> ColumnElement[bool]:
        return and_(
            Booking.venue_id == self.venue_id,
            Booking.night.between(self.first_night, self.last_night),
        )

    def match_redemptions(self) -> ColumnElement[bool]:
        return and_(
            Redemption.venue_id == self.venue_id,
            Redemption.night.between(self.first_night, self.last_night),
            IS_CONFIRMED,
        )


async def count_bookings(
    session: AsyncSession, scope: ResultScope
) -> list[tuple[date, BookingStatus, int, int]]:
    """Return (night, status, booking count, sum of party sizes) for each pair that occurs."""
    statement = (
        select(Booking.night, Booking.status, func.count(), func.sum(Booking.party_size))
        .where(scope.match_bookings())
        .group_by(Booking.night, Booking.status)
    )
    return list(await session.execute(statement))


async def count_redemptions(
    session: AsyncSession, scope: ResultScope
) -> list[tuple[date, int, Decimal]]:
    """Return (night, redemption count, saved amount) for each night that has a redemption."""
    statement = (
        select(Redemption.night, func.count(), func.sum(Redemption.saved_amount))
        .where(scope.match_redemptions())
        .group_by(Redemption.night)
    )
    return list(await session.execute(statement))


async def list_top_nights(session: AsyncSession, scope: ResultScope) -> list[TopNight]:
    """Rank event titles by bookings, so that the events of a weekly night count together."""
    is_arrived = Booking.status == BookingStatus.ARRIVED
    booking_count = func.count().label("booking_count")
    guest_count = func.coalesce(func.sum(Booking.party_size).filter(is_arrived), 0).label(
        "guest_count"
    )
    statement = (
        select(Event.title, booking_count, guest_count)
        .join(Booking, Booking.event_id == Event.id)
        .where(scope.match_bookings(), Event.venue_id == scope.venue_id)
        .group_by(Event.title)
        .order_by(booking_count.desc(), guest_count.desc(), Event.title)
        .limit(TOP_ITEM_COUNT)
    )
    return [TopNight.model_validate(row) for row in await session.execute(statement)]


async def list_top_offers(session: AsyncSession, scope: ResultScope) -> list[TopOffer]:
    """Rank offers by the title that they had when redeemed, which later edits do not change."""
    title = Redemption.offer_title.label("title")
    redemption_count = func.count().label("redemption_count")
    saved_amount = func.sum(Redemption.saved_amount).label("saved_amount")
    statement = (
        select(title, redemption_count, saved_amount)
        .where(scope.match_redemptions())
        .group_by(title)
        .order_by(redemption_count.desc(), saved_amount.desc(), title)
        .limit(TOP_ITEM_COUNT)
    )
    return [TopOffer.model_validate(row) for row in await session.execute(statement)]
