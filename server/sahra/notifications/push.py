"""The PushSender interface, and its production implementation: an outbox in PostgreSQL."""

from dataclasses import asdict, dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.notifications.models import Device, Notification
from sahra.notifications.schemas import NotificationChannel, NotificationDraft

# The application's session factory stores its PushSender under this key of `session.info`.
PUSH_SENDER_KEY = "push_sender"


@dataclass(frozen=True, kw_only=True)
class DeviceToken:
    push_token: str
    platform: str
    profile_id: UUID
    session_id: UUID


class PushSender(Protocol):
    """Both methods join the transaction of `session`, and take effect when it commits."""

    async def register(self, token: DeviceToken, *, session: AsyncSession) -> None: ...

    async def send(
        self,
        profile_id: UUID,
        payload: NotificationDraft,
        channel: NotificationChannel,
        *,
        session: AsyncSession,
        now: datetime,
    ) -> None: ...


def get_push_sender(session: AsyncSession) -> PushSender:
    push_sender: PushSender = session.info[PUSH_SENDER_KEY]
    return push_sender


class OutboxPushSender:
    """Stores each notification until a phone acknowledges it, over the socket or by polling."""

    async def register(self, token: DeviceToken, *, session: AsyncSession) -> None:
        # A session has one installation, and an installation has one account: the latest.
        await session.execute(delete(Device).where(Device.session_id == token.session_id))
        values = asdict(token)
        await session.execute(
            insert(Device)
            .values(values)
            .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
        )

    async def send(
        self,
        profile_id: UUID,
        payload: NotificationDraft,
        channel: NotificationChannel,
        *,
        session: AsyncSession,
        now: datetime,
    ) -> None:
        # The flush writes all of a transaction's notifications in one INSERT.
        session.add(
            Notification(
                profile_id=profile_id,
                actor_id=payload.actor_id,
                booking_id=payload.booking_id,
                kind=payload.kind,
                channel=channel,
                title=payload.title,
                body=payload.body,
                url=payload.url,
                created_at=now,
            )
        )
