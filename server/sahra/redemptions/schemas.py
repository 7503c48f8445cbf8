from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sahra.core.schemas import ApiModel, Instant, Money, Page, Text
from sahra.offers.models import OfferKind
from sahra.redemptions.codes import normalize_code
from sahra.redemptions.models import RedemptionStatus, RejectionReason

MAX_SYNC_ITEM_COUNT = 20


class OfferSecretResponse(ApiModel):
    id: UUID
    secret: str = Field(description="32 bytes in base64.")


class RedemptionResponse(ApiModel):
    """A confirmed redemption as its guest sees it."""

    id: UUID
    offer_id: UUID | None
    offer_title: str
    offer_kind: OfferKind
    venue_id: UUID
    venue_name: str
    saved_amount: Money
    redeemed_at: datetime
    night: date


class NightRedemptionsResponse(Page[RedemptionResponse]):
    night: date


class SavingsResponse(ApiModel):
    month_saved_amount: Money
    total_saved_amount: Money
    redemption_count: int


class RedemptionAttempt(ApiModel):
    id: UUID
    code: Annotated[Text, Field(min_length=1, max_length=32), AfterValidator(normalize_code)]
    secret_id: UUID | None = None


class QueuedRedemptionAttempt(RedemptionAttempt):
    scanned_at: Instant


class RedemptionSyncRequest(ApiModel):
    items: list[QueuedRedemptionAttempt] = Field(max_length=MAX_SYNC_ITEM_COUNT)


class RedemptionResult(ApiModel):
    """The result of an attempt as door staff see it."""

    id: UUID
    status: RedemptionStatus
    reason: RejectionReason | None = None
    offer_title: str | None = None
    offer_terms: str | None = None
    guest_name: str | None = None
    redeemed_at: datetime | None = None
    previously_redeemed_at: datetime | None = None


class RedemptionSyncResponse(ApiModel):
    items: list[RedemptionResult]
