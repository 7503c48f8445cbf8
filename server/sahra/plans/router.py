from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from sahra.accounts.dependencies import CurrentProfile, OptionalProfile
from sahra.core.dependencies import AppSettings, DatabaseSession, Now
from sahra.core.pagination import PageQuery
from sahra.core.schemas import Page
from sahra.plans import closing, links, queries, service, voting
from sahra.plans.models import PlanStatus
from sahra.plans.queries import Viewer
from sahra.plans.schemas import (
    PlanBookingLink,
    PlanClose,
    PlanCreate,
    PlanOptionCreate,
    PlanResponse,
    PlanUpdate,
    PlanVoteCreate,
)

router = APIRouter(tags=["plans"])
router.include_router(links.router)


async def get_signed_in_viewer(profile: CurrentProfile, settings: AppSettings) -> Viewer:
    return Viewer(profile.id, settings.public_url)


SignedInViewer = Annotated[Viewer, Depends(get_signed_in_viewer)]


@router.post("/plans", status_code=201)
async def create_plan(
    body: PlanCreate,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
    now: Now,
) -> PlanResponse:
    token = await service.create_plan(session, request=body, creator_id=profile.id, now=now)
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.get("/plans")
async def list_plans(
    viewer: SignedInViewer,
    session: DatabaseSession,
    page: PageQuery,
    status: PlanStatus | None = None,
) -> Page[PlanResponse]:
    return await queries.list_plans(session, viewer=viewer, status=status, page=page)


@router.get("/plans/{token}")
async def get_plan(
    token: str, profile: OptionalProfile, session: DatabaseSession, settings: AppSettings
) -> PlanResponse:
    viewer = Viewer(profile.id if profile else None, settings.public_url)
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.patch("/plans/{token}")
async def rename_plan(
    token: str,
    body: PlanUpdate,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
) -> PlanResponse:
    await service.rename_plan(session, token=token, profile_id=profile.id, title=body.title)
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.post("/plans/{token}/options")
async def add_plan_option(
    token: str,
    body: PlanOptionCreate,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
    now: Now,
) -> PlanResponse:
    await service.add_option(
        session, token=token, profile_id=profile.id, event_id=body.event_id, now=now
    )
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.delete("/plans/{token}/options/{option_id}")
async def remove_plan_option(
    token: str,
    option_id: UUID,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
) -> PlanResponse:
    await service.remove_option(session, token=token, profile_id=profile.id, option_id=option_id)
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.post("/plans/{token}/members")
async def join_plan(
    token: str, profile: CurrentProfile, viewer: SignedInViewer, session: DatabaseSession, now: Now
) -> PlanResponse:
    await voting.join_plan(session, token=token, profile_id=profile.id, now=now)
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.delete("/plans/{token}/members/me", status_code=204)
async def leave_plan(token: str, profile: CurrentProfile, session: DatabaseSession) -> None:
    await voting.leave_plan(session, token=token, profile_id=profile.id)


@router.post("/plans/{token}/vote")
async def cast_plan_vote(
    token: str,
    body: PlanVoteCreate,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
    now: Now,
) -> PlanResponse:
    await voting.cast_vote(
        session, token=token, profile_id=profile.id, option_id=body.option_id, now=now
    )
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.post("/plans/{token}/close")
async def close_plan(
    token: str,
    body: PlanClose,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
    now: Now,
) -> PlanResponse:
    await closing.close_plan(
        session, token=token, profile_id=profile.id, winner_event_id=body.winner_event_id, now=now
    )
    return await queries.get_plan(session, token=token, viewer=viewer)


@router.put("/plans/{token}/booking")
async def link_plan_booking(
    token: str,
    body: PlanBookingLink,
    profile: CurrentProfile,
    viewer: SignedInViewer,
    session: DatabaseSession,
) -> PlanResponse:
    await closing.link_booking(
        session, token=token, profile_id=profile.id, booking_id=body.booking_id
    )
    return await queries.get_plan(session, token=token, viewer=viewer)
