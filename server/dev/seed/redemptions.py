"""Thirty nights of redemptions at Copper Heron, and Nadia's savings."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import GUEST_IDS, NADIA_ID
from dev.seed.listings import (
    COPPER_HERON_ID,
    FEATURED_VENUE_NAMES,
    Row,
    derive_id,
    get_venue_id,
    insert_missing,
)
from sahra.core.dubai_time import get_night, get_night_start
from sahra.offers.models import Offer
from sahra.redemptions.codes import compute_code, get_code_window
from sahra.redemptions.models import Redemption, RedemptionStatus

HISTORY_DURATION = timedelta(days=30)
# Typical redemptions of one offer, Monday first.
REDEMPTION_COUNT_BY_WEEKDAY = (2, 6, 4, 8, 11, 10, 4)
NADIA_REDEMPTION_PROBABILITY = 0.07
# Her arrived bookings, as the event's venue and the number of nights ago.
NADIA_VISITS = {(get_venue_id("Saltwind Terrace"), 3), (get_venue_id("Pearl Static"), 7)}


def build_redemption(offer: Offer, profile_id: UUID) -> Row:
    redemption_id = derive_id("redemption", offer.id, profile_id)
    duration = offer.valid_to - offer.valid_from
    redeemed_at = offer.valid_from + duration * Random(redemption_id.int).random() ** 2
    window = get_code_window(redeemed_at)
    return {
        "id": redemption_id,
        "venue_id": offer.venue_id,
        "offer_id": offer.id,
        "profile_id": profile_id,
        "code": compute_code(redemption_id.bytes, window),
        "code_window": window,
        "status": RedemptionStatus.CONFIRMED,
        "saved_amount": offer.saving_amount,
        "redeemed_at": redeemed_at,
        "night": get_night(redeemed_at),
        "offer_title": offer.title,
        "offer_kind": offer.kind,
        "offer_terms": offer.terms,
    }


def select_guest_ids(offer: Offer, now: datetime) -> list[UUID]:
    random = Random(offer.id.int)
    night = get_night(offer.valid_from)
    nights_ago = (get_night(now) - night).days
    guest_ids = []
    # Tonight's offers stay unused, so that a developer can redeem them as Nadia.
    is_sampled = random.random() < NADIA_REDEMPTION_PROBABILITY and nights_ago > 0
    if is_sampled or (offer.venue_id, nights_ago) in NADIA_VISITS:
        guest_ids.append(NADIA_ID)
    if offer.venue_id == COPPER_HERON_ID:
        guest_count = REDEMPTION_COUNT_BY_WEEKDAY[night.weekday()] + random.randint(-1, 3)
        guest_ids += random.sample(GUEST_IDS, guest_count)
    return guest_ids


async def seed_redemptions(session: AsyncSession, now: datetime) -> None:
    offers = await session.scalars(
        select(Offer).where(
            Offer.venue_id.in_([get_venue_id(name) for name in FEATURED_VENUE_NAMES]),
            Offer.valid_from.between(get_night_start(get_night(now - HISTORY_DURATION)), now),
            Offer.event_id.is_not(None),
        )
    )
    # Seeded ids are name-based (version 5); a developer's own offers get no history.
    rows = [
        build_redemption(offer, profile_id)
        for offer in offers
        if offer.id.version == 5
        for profile_id in select_guest_ids(offer, now)
    ]
    await insert_missing(session, Redemption, [row for row in rows if row["redeemed_at"] <= now])
