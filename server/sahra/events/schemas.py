from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sahra.core.schemas import ApiModel, Instant, Text
from sahra.events.models import EventKind, EventStatus

EventTitle = Annotated[Text, Field(min_length=1, max_length=80)]
Performer = Annotated[Text, Field(max_length=80)]
Description = Annotated[Text, Field(max_length=1000)]


class EventView(StrEnum):
    UPCOMING = "upcoming"
    DRAFTS = "drafts"
    PAST = "past"


class SeriesScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class EventFields(ApiModel):
    title: EventTitle
    kind: EventKind
    performer: Performer | None = None
    starts_at: Instant
    ends_at: Instant
    description: Description = ""
    status: EventStatus = EventStatus.DRAFT


class EventChanges(ApiModel):
    """An omitted field stays unchanged. null clears performer and leaves any other field."""

    title: EventTitle | None = None
    kind: EventKind | None = None
    performer: Performer | None = None
    starts_at: Instant | None = None
    ends_at: Instant | None = None
    description: Description | None = None
    status: EventStatus | None = None


class EventResponse(ApiModel):
    id: UUID
    venue_id: UUID
    title: str
    kind: EventKind
    performer: str | None
    starts_at: datetime
    ends_at: datetime
    description: str
    status: EventStatus
