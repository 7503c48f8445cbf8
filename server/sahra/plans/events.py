"""Where plans meet events: which events can be added or voted for, and changes to them."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.dubai_time import get_night
from sahra.events.models import MAX_ADVANCE, Event
from sahra.events.queries import IS_EVENT_LISTED
from sahra.plans.errors import EventTooFarAheadError, EventUnavailableError
from sahra.plans.models import PlanOption
from sahra.plans.publications import publish_plan_changes
from sahra.venues.models import Venue


async def require_addable_events(
    session: AsyncSession, event_ids: Collection[UUID], now: datetime
) -> None:
    # The key-share lock keeps a concurrent deletion from removing an event before the insert.
    result = await session.scalars(
        select(Event.starts_at)
        .join(Venue, Venue.id == Event.venue_id)
        .where(Event.id.in_(event_ids), IS_EVENT_LISTED, Event.ends_at > now)
        .with_for_update(read=True, key_share=True, of=Event)
    )
    start_times = result.all()
    if len(start_times) < len(event_ids):
        raise EventUnavailableError(f"one of event_ids={event_ids} is not listed or has ended")
    last_night = get_night(now) + MAX_ADVANCE
    if any(get_night(starts_at) > last_night for starts_at in start_times):
        raise EventTooFarAheadError(f"one of event_ids={event_ids} is after night={last_night}")


async def publish_event_change(session: AsyncSession, *, event_ids: Collection[UUID]) -> None:
    """Tell the members of every plan that offers one of `event_ids` to refetch it."""
    plan_ids = await session.scalars(
        select(PlanOption.plan_id).where(PlanOption.event_id.in_(event_ids)).distinct()
    )
    await publish_plan_changes(session, plan_ids.all())
