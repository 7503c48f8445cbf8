import asyncio
from hashlib import sha256
from uuid import UUID, uuid5

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.venues.errors import PhotoLimitError, PhotoNotFoundError, PhotosChangedError
from sahra.venues.images import create_renditions
from sahra.venues.models import MAX_PHOTO_COUNT, Venue, VenuePhoto
from sahra.venues.schemas import PhotoSize


def build_photo_url(photo_id: UUID) -> str:
    return f"/photos/{photo_id}"


async def lock_photo_list(session: AsyncSession, venue: Venue) -> None:
    """Reload venue.photos under a row lock, so concurrent changes of the list are serialized."""
    await session.refresh(venue, ["photos"], with_for_update={"key_share": True})


async def add_photo(session: AsyncSession, venue: Venue, content: bytes) -> str:
    """Append the photo to the venue's list and return its URL path."""
    renditions = await asyncio.to_thread(create_renditions, content)
    # An id derived from the content makes a repeated upload idempotent.
    photo_id = uuid5(venue.id, sha256(renditions.hero_image).hexdigest())
    url = build_photo_url(photo_id)

    await lock_photo_list(session, venue)
    if url in venue.photos:
        return url
    if len(venue.photos) >= MAX_PHOTO_COUNT:
        raise PhotoLimitError(f"venue_id={venue.id} has {MAX_PHOTO_COUNT} photos")
    session.add(
        VenuePhoto(
            id=photo_id,
            venue_id=venue.id,
            list_image=renditions.list_image,
            hero_image=renditions.hero_image,
        )
    )
    venue.photos = [*venue.photos, url]
    return url


async def reorder_photos(session: AsyncSession, venue: Venue, urls: list[str]) -> None:
    await lock_photo_list(session, venue)
    if sorted(urls) != sorted(venue.photos):
        raise PhotosChangedError(f"urls is not a permutation of the photos of venue_id={venue.id}")
    venue.photos = urls


async def remove_photo(session: AsyncSession, venue: Venue, photo_id: UUID) -> None:
    await lock_photo_list(session, venue)
    await session.execute(
        delete(VenuePhoto).where(VenuePhoto.id == photo_id, VenuePhoto.venue_id == venue.id)
    )
    venue.photos = [url for url in venue.photos if url != build_photo_url(photo_id)]


async def get_photo_content(session: AsyncSession, photo_id: UUID, size: PhotoSize) -> bytes:
    column = VenuePhoto.list_image if size == PhotoSize.LIST else VenuePhoto.hero_image
    content = await session.scalar(select(column).where(VenuePhoto.id == photo_id))
    if content is None:
        raise PhotoNotFoundError(f"photo_id={photo_id} does not exist")
    return content
