"""Reads of plans. One plan and a page of plans both take two queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sahra.bookings.models import Booking
from sahra.core.pagination import PageRequest, fetch_page
from sahra.core.schemas import Page
from sahra.events.models import Event
from sahra.events.queries import IS_EVENT_LISTED
from sahra.plans.access import build_token_condition
from sahra.plans.errors import PlanEndedError
from sahra.plans.models import Plan, PlanMember, PlanOption, PlanStatus, PlanVote
from sahra.plans.schemas import (
    OptionCount,
    PlanBooking,
    PlanCounts,
    PlanEvent,
    PlanOptionResponse,
    PlanResponse,
)
from sahra.venues.models import Venue

AnyMember = aliased(PlanMember)
MEMBER_COUNT = (
    select(func.count()).where(AnyMember.plan_id == Plan.id).scalar_subquery().label("member_count")
)
VOTE_COUNT = (
    select(func.count())
    .where(PlanVote.option_id == PlanOption.id)
    .scalar_subquery()
    .label("vote_count")
)


@dataclass(frozen=True)
class Viewer:
    """Who a response is built for. `profile_id` is None for a signed-out holder of the link."""

    profile_id: UUID | None
    public_url: str


def select_plans(viewer: Viewer) -> Select[*tuple[Any, ...]]:
    is_own_membership = and_(
        PlanMember.plan_id == Plan.id, PlanMember.profile_id == viewer.profile_id
    )
    is_own_vote = and_(PlanVote.plan_id == Plan.id, PlanVote.profile_id == viewer.profile_id)
    return (
        select(Plan, Booking, MEMBER_COUNT, PlanMember.joined_at, PlanVote.option_id)
        .select_from(Plan)
        .outerjoin(PlanMember, is_own_membership)
        .outerjoin(PlanVote, is_own_vote)
        .outerjoin(Booking, Booking.id == Plan.booking_id)
    )


async def load_options(
    session: AsyncSession, plan_ids: Sequence[UUID]
) -> dict[UUID, list[PlanOptionResponse]]:
    rows = await session.execute(
        select(
            PlanOption.plan_id,
            PlanOption.id.label("option_id"),
            VOTE_COUNT,
            Event.id,
            Event.title,
            Event.kind,
            Event.starts_at,
            Event.ends_at,
            Event.venue_id,
            Venue.name.label("venue_name"),
            Venue.district,
            Venue.photos[1].label("photo_url"),
            (~IS_EVENT_LISTED).label("is_cancelled"),
        )
        .select_from(PlanOption)
        .join(Event, Event.id == PlanOption.event_id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(PlanOption.plan_id.in_(plan_ids))
        .order_by(PlanOption.position)
    )
    options_by_plan_id = defaultdict(list)
    for row in rows:
        event = PlanEvent.model_validate(row)
        options_by_plan_id[row.plan_id].append(
            PlanOptionResponse(
                id=row.option_id, event_id=event.id, event=event, vote_count=row.vote_count
            )
        )
    return options_by_plan_id


async def build_responses(
    session: AsyncSession, rows: Sequence[Row[*tuple[Any, ...]]], viewer: Viewer
) -> list[PlanResponse]:
    options_by_plan_id = await load_options(session, [row.Plan.id for row in rows])
    return [
        PlanResponse(
            id=row.Plan.id,
            title=row.Plan.title,
            share_token=row.Plan.share_token,
            share_url=build_share_url(viewer.public_url, row.Plan.share_token),
            status=row.Plan.status,
            winner_event_id=row.Plan.winner_event_id,
            revision=row.Plan.revision,
            member_count=row.member_count,
            is_creator=row.Plan.creator_id == viewer.profile_id,
            is_member=row.joined_at is not None,
            voted_option_id=row.option_id,
            options=options_by_plan_id[row.Plan.id],
            booking=row.Booking and PlanBooking.model_validate(row.Booking),
        )
        for row in rows
    ]


def build_share_url(public_url: str, token: str) -> str:
    return f"{public_url}/plan/{token}"


async def get_plan(session: AsyncSession, *, token: str, viewer: Viewer) -> PlanResponse:
    """An open plan is visible to any holder of `token`, a closed one to its members only."""
    result = await session.execute(select_plans(viewer).where(build_token_condition(token)))
    row = result.one_or_none()
    if row is None or (row.Plan.status is PlanStatus.CLOSED and row.joined_at is None):
        raise PlanEndedError(f"token matches no plan visible to profile_id={viewer.profile_id}")
    [response] = await build_responses(session, [row], viewer)
    return response


async def list_plans(
    session: AsyncSession, *, viewer: Viewer, status: PlanStatus | None, page: PageRequest
) -> Page[PlanResponse]:
    """Return the plans that the viewer is a member of, most recently joined first."""
    statement = select_plans(viewer).where(PlanMember.profile_id == viewer.profile_id)
    if status is not None:
        statement = statement.where(Plan.status == status)
    rows, next_cursor = await fetch_page(
        session,
        statement,
        page,
        order_by=(PlanMember.joined_at, PlanMember.plan_id),
        descending=True,
    )
    return Page(items=await build_responses(session, rows, viewer), next_cursor=next_cursor)


async def get_plan_counts(session: AsyncSession, *, plan_id: UUID) -> PlanCounts:
    """One statement, so that `revision` and the counts come from the same snapshot."""
    result = await session.execute(
        select(Plan.revision, MEMBER_COUNT, PlanOption.id.label("option_id"), VOTE_COUNT)
        .select_from(Plan)
        .outerjoin(PlanOption, PlanOption.plan_id == Plan.id)
        .where(Plan.id == plan_id)
        .order_by(PlanOption.position)
    )
    rows = result.all()
    if not rows:
        raise PlanEndedError(f"plan_id={plan_id} does not exist")
    return PlanCounts(
        plan_id=plan_id,
        revision=rows[0].revision,
        member_count=rows[0].member_count,
        counts=[OptionCount.model_validate(row) for row in rows if row.option_id is not None],
    )
