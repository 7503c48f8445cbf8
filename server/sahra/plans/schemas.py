from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from sahra.bookings.models import BookingStatus
from sahra.core.schemas import ApiModel, Text
from sahra.events.models import EventKind
from sahra.plans.models import MAX_OPTION_COUNT, MAX_TITLE_LENGTH, PlanStatus

PlanTitle = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]


class PlanCreate(ApiModel):
    id: UUID
    title: PlanTitle
    event_ids: list[UUID] = Field(max_length=MAX_OPTION_COUNT)

    @field_validator("event_ids")
    @classmethod
    def remove_duplicates(cls, event_ids: list[UUID]) -> list[UUID]:
        return list(dict.fromkeys(event_ids))


class PlanUpdate(ApiModel):
    title: PlanTitle


class PlanOptionCreate(ApiModel):
    event_id: UUID


class PlanVoteCreate(ApiModel):
    option_id: UUID


class PlanClose(ApiModel):
    winner_event_id: UUID | None = Field(description="null ends the plan without a winner.")


class PlanBookingLink(ApiModel):
    booking_id: UUID


class PlanEvent(ApiModel):
    id: UUID
    title: str
    kind: EventKind
    starts_at: datetime
    ends_at: datetime
    venue_id: UUID
    venue_name: str
    district: str
    photo_url: str | None
    is_cancelled: bool = Field(description="The event is not published or its venue is not active.")


class PlanOptionResponse(ApiModel):
    id: UUID
    event_id: UUID
    event: PlanEvent
    vote_count: int


class PlanBooking(ApiModel):
    """What members see of the creator's booking. It has no note and no chat."""

    id: UUID
    status: BookingStatus
    starts_at: datetime
    party_size: int


class PlanResponse(ApiModel):
    id: UUID
    title: str
    share_token: str
    share_url: str
    status: PlanStatus
    winner_event_id: UUID | None
    revision: int
    member_count: int
    is_creator: bool
    is_member: bool
    voted_option_id: UUID | None
    options: list[PlanOptionResponse]
    booking: PlanBooking | None


class OptionCount(ApiModel):
    option_id: UUID
    vote_count: int


class PlanCounts(ApiModel):
    """The body of a `plan.counts` frame."""

    plan_id: UUID
    revision: int
    member_count: int
    counts: list[OptionCount]
