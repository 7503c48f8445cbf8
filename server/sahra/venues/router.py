from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from sahra.accounts.dependencies import CurrentProfile
from sahra.core.dependencies import DatabaseSession
from sahra.core.schemas import Page
from sahra.venues import photos, service
from sahra.venues.access import ManagedVenue
from sahra.venues.models import Venue
from sahra.venues.schemas import (
    ManagedVenueResponse,
    PhotoOrder,
    PhotoResponse,
    PhotoSize,
    VenueUpdate,
)

router = APIRouter(tags=["venues"])


class PhotoContentResponse(Response):
    media_type = "image/webp"


@router.get("/me/venues")
async def list_managed_venues(
    profile: CurrentProfile, session: DatabaseSession
) -> Page[ManagedVenueResponse]:
    venues = await service.list_managed_venues(session, profile.id)
    items = [ManagedVenueResponse.model_validate(venue) for venue in venues]
    return Page(items=items, next_cursor=None)


@router.patch("/venues/{venue_id}", response_model=ManagedVenueResponse)
async def update_venue(venue: ManagedVenue, changes: VenueUpdate) -> Venue:
    service.update_venue(venue, changes)
    return venue


@router.post("/venues/{venue_id}/photos", status_code=201)
async def upload_photo(
    venue: ManagedVenue, file: UploadFile, session: DatabaseSession
) -> PhotoResponse:
    # Returns the connection to the pool while the photo is being resized.
    await session.commit()
    return PhotoResponse(url=await photos.add_photo(session, venue, await file.read()))


@router.put("/venues/{venue_id}/photo-order", response_model=ManagedVenueResponse)
async def reorder_photos(venue: ManagedVenue, order: PhotoOrder, session: DatabaseSession) -> Venue:
    await photos.reorder_photos(session, venue, order.photos)
    return venue


@router.delete("/venues/{venue_id}/photos/{photo_id}", response_model=ManagedVenueResponse)
async def delete_photo(venue: ManagedVenue, photo_id: UUID, session: DatabaseSession) -> Venue:
    await photos.remove_photo(session, venue, photo_id)
    return venue


@router.get("/photos/{photo_id}", response_class=PhotoContentResponse)
async def get_photo(
    photo_id: UUID, session: DatabaseSession, size: PhotoSize = PhotoSize.HERO
) -> PhotoContentResponse:
    return PhotoContentResponse(
        await photos.get_photo_content(session, photo_id, size),
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )
