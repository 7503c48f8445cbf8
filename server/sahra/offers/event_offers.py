"""The offers that are saved together with an event, and their copies along a weekly series."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.events.models import Event
from sahra.events.service import EventTimes
from sahra.offers.errors import OfferNotFoundError
from sahra.offers.models import Offer
from sahra.offers.schemas import EventOfferInput
from sahra.offers.values import (
    OfferValues,
    get_offer_values,
    set_offer_values,
    validate_offer_values,
)


def select_event_offers(event_ids: list[UUID]) -> Select[Offer]:
    return (
        select(Offer)
        .where(Offer.event_id.in_(event_ids), Offer.deleted_at.is_(None))
        .order_by(Offer.valid_from, Offer.title, Offer.id)
    )


async def list_event_offers(session: AsyncSession, event_ids: list[UUID]) -> list[Offer]:
    return list(await session.scalars(select_event_offers(event_ids)))


async def lock_event_offers(session: AsyncSession, event_ids: list[UUID]) -> list[Offer]:
    statement = select_event_offers(event_ids).with_for_update(key_share=True)
    return list(await session.scalars(statement))


def move_offer(offer: Offer, previous: EventTimes, current: EventTimes) -> None:
    """Shift the validity with the event's start. One that ended with the event still does."""
    offset = current.starts_at - previous.starts_at
    offer.valid_from += offset
    if offer.valid_to == previous.ends_at and current.ends_at > offer.valid_from:
        offer.valid_to = current.ends_at
    else:
        offer.valid_to += offset


def shift_validity(values: OfferValues, offset: timedelta) -> OfferValues:
    return values | {name: values[name] + offset for name in ("valid_from", "valid_to")}


def replace_event_offers(
    session: AsyncSession,
    *,
    events: list[Event],
    stored_offers: list[Offer],
    inputs: list[EventOfferInput],
    now: datetime,
) -> None:
    """Make inputs the offers of events[0], and repeat only the differences on the other events.

    An offer that was added, paused or deleted on one of the other events alone stays so.
    """
    offsets = {event.id: event.starts_at - events[0].starts_at for event in events}
    remaining_offers = {
        offer.id: offer for offer in stored_offers if offer.event_id == events[0].id
    }
    for index, offer_input in enumerate(inputs):
        values = validate_offer_values(
            get_offer_values(offer_input), field_prefix=f"offers.{index}."
        )
        if offer_input.id is None:
            session.add_all(build_copies(values, events[0].venue_id, offsets))
        elif offer := remaining_offers.pop(offer_input.id, None):
            update_copies(offer, values, stored_offers, offsets, now)
        else:
            raise OfferNotFoundError(
                f"offer_id={offer_input.id} is not an offer of event_id={events[0].id}",
                user_message="One of this event's offers has been deleted. Reopen the event.",
            )
    for offer in remaining_offers.values():
        for copy in find_copies(offer, stored_offers):
            copy.mark_deleted(now)


def build_copies(
    values: OfferValues, venue_id: UUID, offsets: dict[UUID, timedelta]
) -> list[Offer]:
    series_id = uuid4()
    return [
        Offer(
            **shift_validity(values, offset),
            venue_id=venue_id,
            event_id=event_id,
            series_id=series_id,
        )
        for event_id, offset in offsets.items()
    ]


def find_copies(offer: Offer, stored_offers: list[Offer]) -> list[Offer]:
    """Return offer and the stored offers that share its series_id."""
    if offer.series_id is None:
        return [offer]
    return [copy for copy in stored_offers if copy.series_id == offer.series_id]


def update_copies(
    offer: Offer,
    values: OfferValues,
    stored_offers: list[Offer],
    offsets: dict[UUID, timedelta],
    now: datetime,
) -> None:
    changed_names = {name for name, value in values.items() if getattr(offer, name) != value}
    # Columns that are validated against each other are copied together.
    for group in ({"kind", "reference_price", "set_price", "percent"}, {"valid_from", "valid_to"}):
        if changed_names & group:
            changed_names |= group
    copies = {copy.event_id: copy for copy in find_copies(offer, stored_offers)}
    for event_id, offset in offsets.items():
        if event_id in copies:
            shifted_values = shift_validity(values, offset)
            set_offer_values(
                copies[event_id], {name: shifted_values[name] for name in changed_names}, now
            )
