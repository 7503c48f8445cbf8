from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.venues.models import Venue, VenueMember
from sahra.venues.schemas import VenueUpdate


async def list_managed_venues(session: AsyncSession, profile_id: UUID) -> list[Venue]:
    statement = (
        select(Venue)
        .join(VenueMember)
        .where(VenueMember.profile_id == profile_id)
        .order_by(Venue.name, Venue.id)
    )
    return list(await session.scalars(statement))


def update_venue(venue: Venue, changes: VenueUpdate) -> None:
    for name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(venue, name, value)
