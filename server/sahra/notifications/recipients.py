"""Who accepts which notifications. The same toggles govern pushes and emails."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.notifications.schemas import NotificationKind

SELECT_RECIPIENTS = select(
    Profile.id, Profile.email, Profile.notify_booking_updates, Profile.notify_messages
).where(Profile.id == any_(bindparam("profile_ids", type_=ARRAY(Uuid))))


@dataclass(frozen=True)
class Recipient:
    email: str
    notify_booking_updates: bool
    notify_messages: bool

    def accepts_kind(self, kind: NotificationKind) -> bool:
        match kind:
            case NotificationKind.BOOKING_REQUEST | NotificationKind.BOOKING_STATUS:
                return self.notify_booking_updates
            case NotificationKind.BOOKING_MESSAGE:
                return self.notify_messages
            case NotificationKind.PLAN:
                return True


async def load_recipients(
    session: AsyncSession, profile_ids: Collection[UUID]
) -> dict[UUID, Recipient]:
    """Return the recipients by profile id. A deleted profile has no email and is left out."""
    rows = await session.execute(SELECT_RECIPIENTS, {"profile_ids": list(profile_ids)})
    return {
        profile_id: Recipient(email, notify_booking_updates, notify_messages)
        for profile_id, email, notify_booking_updates, notify_messages in rows
        if email is not None
    }
