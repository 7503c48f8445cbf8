"""In-memory implementations of EmailSender and PushSender."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.email import Email, EmailUnavailableError
from sahra.notifications.push import DeviceToken, OutboxPushSender
from sahra.notifications.schemas import NotificationChannel, NotificationDraft


class InMemoryEmailSender:
    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.is_unavailable = False

    async def send(self, email: Email) -> None:
        if self.is_unavailable:
            raise EmailUnavailableError("is_unavailable=True on the in-memory sender")
        self.emails.append(email)

    def reset(self) -> None:
        self.emails.clear()
        self.is_unavailable = False


class PrintingEmailSender(InMemoryEmailSender):
    async def send(self, email: Email) -> None:
        await super().send(email)
        print(f"\nEmail to {email.to}: {email.subject}\n{email.text}\n", flush=True)


class Push(NamedTuple):
    profile_id: UUID
    payload: NotificationDraft
    channel: NotificationChannel


class InMemoryPushSender:
    """Records each call, then forwards it to the outbox so that open apps receive it."""

    def __init__(self) -> None:
        self.tokens: list[DeviceToken] = []
        self.pushes: list[Push] = []
        self._outbox = OutboxPushSender()

    async def register(self, token: DeviceToken, *, session: AsyncSession) -> None:
        self.tokens.append(token)
        await self._outbox.register(token, session=session)

    async def send(
        self,
        profile_id: UUID,
        payload: NotificationDraft,
        channel: NotificationChannel,
        *,
        session: AsyncSession,
        now: datetime,
    ) -> None:
        self.pushes.append(Push(profile_id, payload, channel))
        await self._outbox.send(profile_id, payload, channel, session=session, now=now)

    def reset(self) -> None:
        self.tokens.clear()
        self.pushes.clear()
