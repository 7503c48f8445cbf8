from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sahra.core.pagination import MAX_PAGE_SIZE
from sahra.core.schemas import ApiModel, Text


class NotificationKind(StrEnum):
    BOOKING_REQUEST = "booking_request"
    BOOKING_STATUS = "booking_status"
    BOOKING_MESSAGE = "booking_message"
    PLAN = "plan"


class NotificationChannel(StrEnum):
    """The app plays the booking sound on BOOKING, and the system's sound on DEFAULT."""

    BOOKING = "booking"
    DEFAULT = "default"


@dataclass(frozen=True, kw_only=True)
class NotificationDraft:
    profile_id: UUID
    kind: NotificationKind
    title: str
    body: str
    # The app route that a tap opens.
    url: str
    booking_id: UUID | None = None
    # The profile whose action caused the notification, and whose name or text it may quote.
    actor_id: UUID | None = None


class NotificationResponse(ApiModel):
    id: UUID
    kind: NotificationKind
    channel: NotificationChannel
    title: str
    body: str
    url: str
    booking_id: UUID | None
    created_at: datetime


class NotificationAcknowledgement(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)]


class DeviceRegistration(ApiModel):
    push_token: Annotated[Text, Field(min_length=1, max_length=200)]
    platform: Literal["ios", "android", "web"]
