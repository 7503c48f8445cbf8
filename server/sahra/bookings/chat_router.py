from uuid import UUID

from fastapi import APIRouter

from sahra.accounts.dependencies import CurrentProfile
from sahra.bookings import chat
from sahra.bookings.schemas import ChatReportCreate, MessageCreate, MessageResponse, ReadMark
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.pagination import PageQuery
from sahra.core.schemas import Page

router = APIRouter(prefix="/bookings/{booking_id}")


@router.get("/messages")
async def list_messages(
    booking_id: UUID, profile: CurrentProfile, page: PageQuery, session: DatabaseSession
) -> Page[MessageResponse]:
    return await chat.list_messages(
        session, booking_id=booking_id, profile_id=profile.id, page=page
    )


@router.post("/messages", status_code=201)
async def send_message(
    booking_id: UUID,
    body: MessageCreate,
    profile: CurrentProfile,
    session: DatabaseSession,
    now: Now,
) -> MessageResponse:
    return await chat.send_message(
        session, booking_id=booking_id, profile_id=profile.id, message=body, now=now
    )


@router.post("/messages/read", status_code=204)
async def mark_messages_read(
    booking_id: UUID, body: ReadMark, profile: CurrentProfile, session: DatabaseSession, now: Now
) -> None:
    await chat.mark_messages_read(
        session, booking_id=booking_id, profile_id=profile.id, mark=body, now=now
    )


@router.post("/reports", status_code=204)
async def report_chat(
    booking_id: UUID,
    body: ChatReportCreate,
    profile: CurrentProfile,
    session: DatabaseSession,
    now: Now,
) -> None:
    await chat.report_chat(
        session, booking_id=booking_id, profile_id=profile.id, reason=body.reason, now=now
    )
