from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from sahra.accounts.dependencies import CurrentAccount, CurrentProfile
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.pagination import PageQuery
from sahra.core.schemas import Page
from sahra.core.templates import render_page
from sahra.notifications import service
from sahra.notifications.push import DeviceToken, get_push_sender
from sahra.notifications.schemas import (
    DeviceRegistration,
    NotificationAcknowledgement,
    NotificationResponse,
)

router = APIRouter(tags=["notifications"])


@router.post("/devices", status_code=204)
async def register_device(
    registration: DeviceRegistration, account: CurrentAccount, session: DatabaseSession
) -> None:
    token = DeviceToken(
        push_token=registration.push_token,
        platform=registration.platform,
        profile_id=account.profile.id,
        session_id=account.session_id,
    )
    await get_push_sender(session).register(token, session=session)


@router.get("/notifications")
async def list_notifications(
    profile: CurrentProfile, page: PageQuery, session: DatabaseSession
) -> Page[NotificationResponse]:
    """The notifications that no phone has shown yet, oldest first."""
    return await service.list_pending_notifications(session, profile_id=profile.id, page=page)


@router.post("/notifications/ack", status_code=204)
async def acknowledge_notifications(
    acknowledgement: NotificationAcknowledgement,
    profile: CurrentProfile,
    session: DatabaseSession,
    now: Now,
) -> None:
    await service.acknowledge_notifications(
        session, profile_id=profile.id, notification_ids=acknowledgement.ids, now=now
    )


@router.get("/open", include_in_schema=False)
async def render_open_page(
    path: Annotated[str, Query(pattern=r"^(/[A-Za-z0-9_-]+)+$", max_length=200)],
) -> HTMLResponse:
    """The target of a digest's link, since mail clients remove links with the app's scheme."""
    return render_page("notifications/open.html", app_url=f"sahra:/{path}")
