from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from sahra.accounts.dependencies import CurrentProfile
from sahra.core.dependencies import DatabaseSession, Now
from sahra.core.pagination import PageQuery
from sahra.core.schemas import Page
from sahra.offers import service
from sahra.offers.models import Offer
from sahra.offers.schemas import ManagedOfferResponse, OfferCreate, OfferUpdate
from sahra.venues.access import ManagedVenue, get_managed_venue

router = APIRouter(tags=["offers"])


async def resolve_managed_offer(
    offer_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> Offer:
    offer = await service.get_offer(session, offer_id)
    await get_managed_venue(session, venue_id=offer.venue_id, profile_id=profile.id)
    return offer


ManagedOffer = Annotated[Offer, Depends(resolve_managed_offer)]


@router.get("/venues/{venue_id}/offers")
async def list_venue_wide_offers(
    venue: ManagedVenue, page: PageQuery, session: DatabaseSession
) -> Page[ManagedOfferResponse]:
    offers, next_cursor = await service.fetch_venue_wide_offer_page(
        session, venue_id=venue.id, page=page
    )
    items = [ManagedOfferResponse.model_validate(offer) for offer in offers]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/venues/{venue_id}/offers", status_code=201, response_model=ManagedOfferResponse)
async def create_offer(venue: ManagedVenue, body: OfferCreate, session: DatabaseSession) -> Offer:
    return await service.create_offer(session, venue_id=venue.id, body=body)


@router.get("/venues/{venue_id}/offers/{offer_id}", response_model=ManagedOfferResponse)
async def get_managed_offer(venue: ManagedVenue, offer_id: UUID, session: DatabaseSession) -> Offer:
    return await service.get_venue_offer(session, venue_id=venue.id, offer_id=offer_id)


@router.patch("/offers/{offer_id}", response_model=ManagedOfferResponse)
async def update_offer(
    offer: ManagedOffer, changes: OfferUpdate, session: DatabaseSession, now: Now
) -> Offer:
    return await service.update_offer(session, offer_id=offer.id, changes=changes, now=now)


@router.delete("/offers/{offer_id}", status_code=204)
async def delete_offer(offer: ManagedOffer, session: DatabaseSession, now: Now) -> None:
    await service.delete_offer(session, offer_id=offer.id, now=now)
