from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.errors import InvalidInputError
from sahra.core.pagination import PageRequest, fetch_page
from sahra.events.queries import get_venue_event, lock_events
from sahra.events.schemas import SeriesScope
from sahra.offers.errors import OfferIdConflictError, OfferNotFoundError
from sahra.offers.event_offers import list_event_offers
from sahra.offers.models import Offer
from sahra.offers.schemas import MAX_OFFERS_PER_EVENT, OfferCreate, OfferUpdate
from sahra.offers.values import get_offer_values, set_offer_values, validate_offer_values


async def get_offer(session: AsyncSession, offer_id: UUID) -> Offer:
    """Return the offer, also a deleted one."""
    offer = await session.get(Offer, offer_id)
    if offer is None:
        raise OfferNotFoundError(f"offer_id={offer_id} does not exist")
    return offer


async def get_venue_offer(session: AsyncSession, *, venue_id: UUID, offer_id: UUID) -> Offer:
    offer = await get_offer(session, offer_id)
    if offer.venue_id != venue_id or offer.deleted_at is not None:
        raise OfferNotFoundError(f"offer_id={offer_id} is not an offer of venue_id={venue_id}")
    return offer


async def fetch_venue_wide_offer_page(
    session: AsyncSession, *, venue_id: UUID, page: PageRequest
) -> tuple[list[Offer], str | None]:
    """Return the offers without an event, latest valid_to first, so ended offers come last."""
    statement = select(Offer).where(
        Offer.venue_id == venue_id, Offer.event_id.is_(None), Offer.deleted_at.is_(None)
    )
    rows, next_cursor = await fetch_page(
        session, statement, page, order_by=(Offer.valid_to, Offer.id), descending=True
    )
    return [row[0] for row in rows], next_cursor


async def create_offer(session: AsyncSession, *, venue_id: UUID, body: OfferCreate) -> Offer:
    values = validate_offer_values(get_offer_values(body))
    if body.event_id is not None:
        await check_event_capacity(
            session, venue_id=venue_id, event_id=body.event_id, offer_id=body.id
        )
    columns = values | {"id": body.id, "venue_id": venue_id, "event_id": body.event_id}
    await session.execute(insert(Offer).values(columns).on_conflict_do_nothing())

    offer = await get_offer(session, body.id)
    if any(getattr(offer, name) != value for name, value in columns.items()):
        raise OfferIdConflictError(f"offer_id={body.id} exists with different values")
    return offer


async def check_event_capacity(
    session: AsyncSession, *, venue_id: UUID, event_id: UUID, offer_id: UUID
) -> None:
    event = await get_venue_event(session, venue_id=venue_id, event_id=event_id)
    await lock_events(session, event, SeriesScope.SINGLE)
    offers = await list_event_offers(session, [event_id])
    if sum(offer.id != offer_id for offer in offers) >= MAX_OFFERS_PER_EVENT:
        message = f"An event can have up to {MAX_OFFERS_PER_EVENT} offers."
        raise InvalidInputError(fields={"eventId": message})


async def lock_offer(session: AsyncSession, offer_id: UUID) -> Offer | None:
    """Lock and reload the offer. Return None if it is deleted."""
    offer: Offer | None = await session.scalar(
        select(Offer)
        .where(Offer.id == offer_id, Offer.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return offer


async def update_offer(
    session: AsyncSession, *, offer_id: UUID, changes: OfferUpdate, now: datetime
) -> Offer:
    # The lock keeps the merged values valid against a concurrent edit.
    offer = await lock_offer(session, offer_id)
    if offer is None:
        raise OfferNotFoundError(f"offer_id={offer_id} is deleted")
    values = get_offer_values(offer) | changes.model_dump(exclude_none=True, by_alias=False)
    set_offer_values(offer, validate_offer_values(values), now)
    await session.flush()
    return offer


async def delete_offer(session: AsyncSession, *, offer_id: UUID, now: datetime) -> None:
    if offer := await lock_offer(session, offer_id):
        offer.mark_deleted(now)
