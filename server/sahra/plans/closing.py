"""Closing a plan, and linking the table booked for its winner."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.bookings.models import Booking
from sahra.core.dubai_time import format_day_and_time
from sahra.events.models import Event
from sahra.notifications.schemas import NotificationDraft, NotificationKind
from sahra.notifications.service import send_notifications
from sahra.plans.access import lock_own_plan, require_open
from sahra.plans.errors import BookingMismatchError, OptionNotFoundError
from sahra.plans.models import Plan, PlanMember, PlanOption, PlanStatus
from sahra.plans.publications import publish_plan_changes
from sahra.venues.models import Venue


async def describe_winner(session: AsyncSession, plan: Plan, event_id: UUID) -> str:
    result = await session.execute(
        select(Event.title, Event.starts_at, Venue.name)
        .join(PlanOption, PlanOption.event_id == Event.id)
        .join(Venue, Venue.id == Event.venue_id)
        .where(PlanOption.plan_id == plan.id, Event.id == event_id)
    )
    winner = result.one_or_none()
    if winner is None:
        raise OptionNotFoundError(f"event_id={event_id} is not an option of plan_id={plan.id}")
    return f"It's {winner.title} at {winner.name}, {format_day_and_time(winner.starts_at)}."


async def notify_members(session: AsyncSession, plan: Plan, body: str, now: datetime) -> None:
    member_ids = await session.scalars(
        select(PlanMember.profile_id).where(PlanMember.plan_id == plan.id)
    )
    drafts = [
        NotificationDraft(
            profile_id=member_id,
            kind=NotificationKind.PLAN,
            title=plan.title,
            body=body,
            url=f"/plan/{plan.share_token}",
            actor_id=plan.creator_id,
        )
        for member_id in member_ids
    ]
    await send_notifications(session, drafts, now=now)


async def close_plan(
    session: AsyncSession,
    *,
    token: str,
    profile_id: UUID,
    winner_event_id: UUID | None,
    now: datetime,
) -> None:
    """Repeating the call with the same `winner_event_id` changes nothing."""
    plan = await lock_own_plan(session, token, profile_id)
    if plan.status is PlanStatus.CLOSED and plan.winner_event_id == winner_event_id:
        return
    require_open(plan)
    if winner_event_id is None:
        body = "This plan ended without a winner."
    else:
        body = await describe_winner(session, plan, winner_event_id)

    plan.status = PlanStatus.CLOSED
    plan.winner_event_id = winner_event_id
    plan.closed_at = now
    await notify_members(session, plan, body, now)
    await publish_plan_changes(session, [plan.id])


async def link_booking(
    session: AsyncSession, *, token: str, profile_id: UUID, booking_id: UUID
) -> None:
    """Show the creator's booking at the winner's venue to members, replacing an earlier one."""
    plan = await lock_own_plan(session, token, profile_id)
    matching_id = await session.scalar(
        select(Booking.id)
        .join(Event, Event.venue_id == Booking.venue_id)
        .where(
            Booking.id == booking_id,
            Booking.profile_id == profile_id,
            Event.id == plan.winner_event_id,
        )
    )
    if matching_id is None:
        raise BookingMismatchError(
            f"booking_id={booking_id} is not the creator's booking at the venue of "
            f"winner_event_id={plan.winner_event_id}"
        )
    plan.booking_id = booking_id
    await publish_plan_changes(session, [plan.id])
