"""Routes that a paired device calls with its device token and the PIN."""

from typing import Annotated

from fastapi import APIRouter, Header

from sahra.core.dependencies import AppSettings, DatabaseSession, Now
from sahra.door.schemas import DoorCredentials, DoorSessionResponse
from sahra.door.sessions import close_door_session, open_door_session

router = APIRouter(prefix="/door/sessions")


@router.post("")
async def create_door_session(
    body: DoorCredentials,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
    authorization: Annotated[str, Header(include_in_schema=False)] = "",
) -> DoorSessionResponse:
    """Enter door mode. An account token sent as the bearer loses its second-factor mark."""
    token = await open_door_session(
        session,
        settings,
        device_token=body.device_token,
        pin=body.pin,
        account_token=authorization.removeprefix("Bearer "),
        now=now,
    )
    return DoorSessionResponse(token=token)


@router.post("/close", status_code=204)
async def delete_door_session(
    body: DoorCredentials, session: DatabaseSession, settings: AppSettings, now: Now
) -> None:
    await close_door_session(
        session, settings, device_token=body.device_token, pin=body.pin, now=now
    )
