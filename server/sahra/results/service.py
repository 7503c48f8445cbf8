from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.models import BookingStatus
from sahra.core.dubai_time import get_night
from sahra.results.queries import (
    ResultScope,
    count_bookings,
    count_redemptions,
    list_top_nights,
    list_top_offers,
)
from sahra.results.schemas import (
    BookingStatusCounts,
    NightResult,
    ResultFigures,
    ResultPeriod,
    TonightResult,
    VenueResults,
)


def sum_figures(nights: Collection[NightResult]) -> ResultFigures:
    return ResultFigures.model_validate(
        {name: sum(getattr(night, name) for night in nights) for name in ResultFigures.model_fields}
    )


async def get_venue_results(
    session: AsyncSession, *, venue_id: UUID, period: ResultPeriod, now: datetime
) -> VenueResults:
    current_night = get_night(now)
    night_dates = [current_night - timedelta(days=age) for age in reversed(range(period))]
    scope = ResultScope(venue_id, first_night=night_dates[0], last_night=current_night)
    results_by_night = {night: NightResult(night=night) for night in night_dates}
    status_counts: dict[str, int] = {}

    for night, status, booking_count, party_size_sum in await count_bookings(session, scope):
        result = results_by_night[night]
        result.booking_count += booking_count
        if status == BookingStatus.ARRIVED:
            result.arrival_count = booking_count
            result.guest_count = party_size_sum
        elif status == BookingStatus.NO_SHOW:
            result.no_show_count = booking_count
        if night == current_night:
            status_counts[status] = booking_count

    for night, redemption_count, saved_amount in await count_redemptions(session, scope):
        results_by_night[night].redemption_count = redemption_count
        results_by_night[night].saved_amount = saved_amount

    return VenueResults(
        tonight=TonightResult(
            **dict(results_by_night[current_night]),
            status_counts=BookingStatusCounts.model_validate(status_counts),
        ),
        totals=sum_figures(results_by_night.values()),
        nights=list(results_by_night.values()),
        top_nights=await list_top_nights(session, scope),
        top_offers=await list_top_offers(session, scope),
    )
