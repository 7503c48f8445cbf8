"""The manager's event calls. They span events, offers, bookings and plans."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.dependencies import CurrentProfile
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.pagination import PageQuery
from sahra.core.schemas import Page
from sahra.events.errors import EventNotFoundError
from sahra.events.models import Event, EventStatus
from sahra.events.queries import fetch_event_page, get_event, get_venue_event
from sahra.events.schemas import EventView, SeriesScope
from sahra.venues.access import ManagedVenue, get_managed_venue
from sahra.workflows.cancel_event import cancel_event
from sahra.workflows.create_event import create_event
from sahra.workflows.delete_event import delete_event
from sahra.workflows.event_responses import build_event_responses
from sahra.workflows.event_schemas import (
    EventCreate,
    EventDeletionResponse,
    EventUpdate,
    ManagedEventResponse,
)
from sahra.workflows.update_event import update_event

router = APIRouter(tags=["events"])


async def resolve_managed_event(
    event_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> Event:
    event = await get_event(session, event_id)
    await get_managed_venue(session, venue_id=event.venue_id, profile_id=profile.id)
    return event


ManagedEvent = Annotated[Event, Depends(resolve_managed_event)]


async def build_event_response(session: AsyncSession, event: Event) -> ManagedEventResponse:
    responses = await build_event_responses(session, [event])
    if not responses:
        raise EventNotFoundError(f"event_id={event.id} was deleted concurrently")
    return responses[0]


@router.get("/venues/{venue_id}/events")
async def list_managed_events(
    venue: ManagedVenue,
    page: PageQuery,
    session: DatabaseSession,
    now: Now,
    view: EventView = EventView.UPCOMING,
) -> Page[ManagedEventResponse]:
    events, next_cursor = await fetch_event_page(
        session, venue_id=venue.id, view=view, page=page, now=now
    )
    return Page(items=await build_event_responses(session, events), next_cursor=next_cursor)


@router.get("/venues/{venue_id}/events/{event_id}")
async def get_managed_event(
    venue: ManagedVenue, event_id: UUID, session: DatabaseSession
) -> ManagedEventResponse:
    event = await get_venue_event(session, venue_id=venue.id, event_id=event_id)
    return await build_event_response(session, event)


@router.post("/venues/{venue_id}/events", status_code=201)
async def create_managed_event(
    venue: ManagedVenue, body: EventCreate, session: DatabaseSession, now: Now
) -> ManagedEventResponse:
    event = await create_event(session, venue_id=venue.id, body=body, now=now)
    return await build_event_response(session, event)


@router.patch("/events/{event_id}")
async def update_managed_event(
    event: ManagedEvent,
    profile: CurrentProfile,
    changes: EventUpdate,
    session: DatabaseSession,
    now: Now,
    scope: SeriesScope = SeriesScope.SINGLE,
) -> ManagedEventResponse:
    """Edit or publish the event. status=cancelled cancels it and ignores the other fields."""
    if changes.status == EventStatus.CANCELLED:
        await cancel_event(session, event, scope=scope, actor_id=profile.id, now=now)
    else:
        await update_event(
            session, event, changes=changes, scope=scope, actor_id=profile.id, now=now
        )
    return await build_event_response(session, event)


@router.delete("/events/{event_id}")
async def delete_managed_event(
    event: ManagedEvent,
    profile: CurrentProfile,
    session: DatabaseSession,
    now: Now,
    scope: SeriesScope = SeriesScope.SINGLE,
) -> EventDeletionResponse:
    return await delete_event(session, event, scope=scope, actor_id=profile.id, now=now)
