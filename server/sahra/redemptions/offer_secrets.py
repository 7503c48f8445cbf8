import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.offers.errors import OfferNotListedError
from sahra.offers.models import Offer
from sahra.offers.queries import is_offer_available
from sahra.redemptions.models import OfferSecret
from sahra.venues.models import Venue, VenueStatus

SECRET_BYTE_COUNT = 32


async def issue_offer_secret(
    session: AsyncSession, *, offer_id: UUID, profile_id: UUID
) -> OfferSecret:
    """Return the guest's secret for the offer, creating it on the first call."""
    # The lock waits for a concurrent deletion, which would otherwise violate the foreign key.
    listed_offer_id = await session.scalar(
        select(Offer.id)
        .join(Venue, Venue.id == Offer.venue_id)
        .where(Offer.id == offer_id, is_offer_available(), Venue.status == VenueStatus.ACTIVE)
        .with_for_update(of=Offer, read=True, key_share=True)
    )
    if listed_offer_id is None:
        raise OfferNotListedError(f"offer_id={offer_id} is unknown or not listed")

    await session.execute(
        insert(OfferSecret)
        .values(
            offer_id=offer_id, profile_id=profile_id, secret=secrets.token_bytes(SECRET_BYTE_COUNT)
        )
        .on_conflict_do_nothing()
    )
    offer_secrets = await session.scalars(
        select(OfferSecret).filter_by(offer_id=offer_id, profile_id=profile_id)
    )
    return offer_secrets.one()
