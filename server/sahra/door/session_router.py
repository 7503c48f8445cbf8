"""Routes that a paired device calls with its device token and the PIN."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header

from sahra.accounts.errors import NotSignedInError
from sahra.accounts.sessions import decode_session_id
from sahra.core.dependencies import AppSettings, DatabaseSession, Now
from sahra.door.schemas import DoorCredentials, DoorSessionResponse
from sahra.door.sessions import close_door_session, open_door_session

router = APIRouter(prefix="/door/sessions")


async def find_account_session_id(
    settings: AppSettings, authorization: Annotated[str, Header(include_in_schema=False)] = ""
) -> UUID | None:
    """Return None without a valid account token: a paired device need not be signed in."""
    try:
        return decode_session_id(authorization.removeprefix("Bearer "), settings.secret_key)
    except NotSignedInError:
        return None


@router.post("")
async def create_door_session(
    body: DoorCredentials,
    account_session_id: Annotated[UUID | None, Depends(find_account_session_id)],
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> DoorSessionResponse:
    """Enter door mode. An account token sent as the bearer loses its second-factor mark."""
    token = await open_door_session(
        session,
        settings,
        device_token=body.device_token,
        pin=body.pin,
        account_session_id=account_session_id,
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
