"""The guest's routes. Door staff redeem codes through sahra.door."""

import base64
from uuid import UUID

from fastapi import APIRouter

from sahra.accounts.dependencies import CurrentProfile
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.dubai_time import get_night
from sahra.core.pagination import PageQuery
from sahra.core.schemas import Page
from sahra.redemptions.offer_secrets import issue_offer_secret
from sahra.redemptions.savings import get_savings, list_night_redemptions, list_redemptions
from sahra.redemptions.schemas import (
    NightRedemptionsResponse,
    OfferSecretResponse,
    RedemptionResponse,
    SavingsResponse,
)

router = APIRouter(tags=["redemptions"])


@router.post("/offers/{offer_id}/secret")
async def create_offer_secret(
    offer_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> OfferSecretResponse:
    offer_secret = await issue_offer_secret(session, offer_id=offer_id, profile_id=profile.id)
    return OfferSecretResponse(
        id=offer_secret.id, secret=base64.b64encode(offer_secret.secret).decode()
    )


@router.get("/offers/{offer_id}/redemptions")
async def read_night_redemptions(
    offer_id: UUID, profile: CurrentProfile, session: DatabaseSession, now: Now
) -> NightRedemptionsResponse:
    night = get_night(now)
    items = await list_night_redemptions(
        session, offer_id=offer_id, profile_id=profile.id, night=night
    )
    return NightRedemptionsResponse(night=night, items=items, next_cursor=None)


@router.get("/me/savings")
async def read_savings(
    profile: CurrentProfile, session: DatabaseSession, now: Now
) -> SavingsResponse:
    return await get_savings(session, profile_id=profile.id, now=now)


@router.get("/me/redemptions")
async def read_redemptions(
    profile: CurrentProfile, page: PageQuery, session: DatabaseSession
) -> Page[RedemptionResponse]:
    return await list_redemptions(session, profile_id=profile.id, page=page)
