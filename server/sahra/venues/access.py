from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.dependencies import CurrentProfile
from sahra.core.dependencies import DatabaseSession
from sahra.venues.errors import NotVenueManagerError, VenueNotActiveError
from sahra.venues.models import Venue, VenueMember, VenueStatus


async def get_managed_venue(session: AsyncSession, *, venue_id: UUID, profile_id: UUID) -> Venue:
    """Return the venue if it is active and profile_id is one of its managers."""
    venue = await session.scalar(
        select(Venue)
        .join(VenueMember)
        .where(Venue.id == venue_id, VenueMember.profile_id == profile_id)
    )
    if venue is None:
        raise NotVenueManagerError(f"profile_id={profile_id} does not manage venue_id={venue_id}")
    if venue.status != VenueStatus.ACTIVE:
        raise VenueNotActiveError(f"venue_id={venue_id} has status={venue.status}")
    return venue


async def resolve_managed_venue(
    venue_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> Venue:
    # Every member has role=manager, so CurrentProfile has required the second factor.
    return await get_managed_venue(session, venue_id=venue_id, profile_id=profile.id)


ManagedVenue = Annotated[Venue, Depends(resolve_managed_venue)]
