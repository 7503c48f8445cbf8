"""A guest's confirmed redemptions and their totals."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.dubai_time import get_month_start
from sahra.core.pagination import PageRequest, fetch_page
from sahra.core.schemas import Page
from sahra.redemptions.models import IS_CONFIRMED, Redemption
from sahra.redemptions.schemas import RedemptionResponse, SavingsResponse
from sahra.venues.models import Venue

CONFIRMED_REDEMPTIONS = (
    select(
        Redemption.id,
        Redemption.offer_id,
        Redemption.offer_title,
        Redemption.offer_kind,
        Redemption.venue_id,
        Venue.name.label("venue_name"),
        Redemption.saved_amount,
        Redemption.redeemed_at,
        Redemption.night,
    )
    .join(Venue)
    .where(IS_CONFIRMED)
)


async def get_savings(session: AsyncSession, *, profile_id: UUID, now: datetime) -> SavingsResponse:
    saved_amount = func.sum(Redemption.saved_amount)
    month_saved_amount = saved_amount.filter(Redemption.redeemed_at >= get_month_start(now))
    result = await session.execute(
        select(
            func.coalesce(month_saved_amount, 0).label("month_saved_amount"),
            func.coalesce(saved_amount, 0).label("total_saved_amount"),
            func.count().label("redemption_count"),
        ).where(Redemption.profile_id == profile_id, IS_CONFIRMED)
    )
    return SavingsResponse.model_validate(result.one())


async def list_redemptions(
    session: AsyncSession, *, profile_id: UUID, page: PageRequest
) -> Page[RedemptionResponse]:
    rows, next_cursor = await fetch_page(
        session,
        CONFIRMED_REDEMPTIONS.where(Redemption.profile_id == profile_id),
        page,
        order_by=(Redemption.redeemed_at, Redemption.id),
        descending=True,
    )
    items = [RedemptionResponse.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def list_night_redemptions(
    session: AsyncSession, *, offer_id: UUID, profile_id: UUID, night: date
) -> list[RedemptionResponse]:
    rows = await session.execute(
        CONFIRMED_REDEMPTIONS.where(
            Redemption.offer_id == offer_id,
            Redemption.profile_id == profile_id,
            Redemption.night == night,
        ).order_by(Redemption.redeemed_at.desc())
    )
    return [RedemptionResponse.model_validate(row) for row in rows]
