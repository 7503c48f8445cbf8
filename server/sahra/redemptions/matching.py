"""Finds the secret and the window that produced a code."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import LargeBinary, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.dubai_time import get_night_end, get_night_start
from sahra.offers.models import Offer
from sahra.redemptions.codes import (
    CODE_PATTERN,
    compute_code,
    encode_window,
    get_code_window,
    list_digest_prefixes,
)
from sahra.redemptions.models import OfferSecret, Redemption

TYPED_LOOKBACK_WINDOW_COUNT = 6
SCANNED_LOOKBACK_WINDOW_COUNT = 60
# An offline scan is timed by the door phone, whose corrected clock can trail the guest's.
DOOR_CLOCK_TOLERANCE = timedelta(seconds=2)


@dataclass(frozen=True)
class CodeMatch:
    secret_id: UUID
    window: int
    is_expired: bool


async def find_code_matches(
    session: AsyncSession, redemption: Redemption, *, now: datetime
) -> list[CodeMatch]:
    """Return the matches in the accepted windows or, if there are none, in the expired ones."""
    if not CODE_PATTERN.fullmatch(redemption.code):
        return []

    scan_window = get_code_window(redemption.redeemed_at)
    latest_window = get_code_window(min(redemption.redeemed_at + DOOR_CLOCK_TOLERANCE, now))
    accepted_windows = range(scan_window - 1, latest_window + 1)

    if redemption.secret_id is not None:
        windows = range(scan_window - SCANNED_LOOKBACK_WINDOW_COUNT, latest_window + 1)
        secrets = await load_secret(session, redemption.secret_id)
    else:
        windows = range(scan_window - TYPED_LOOKBACK_WINDOW_COUNT, latest_window + 1)
        expired_windows = range(windows.start, accepted_windows.start)
        offer_ids = await list_night_offer_ids(session, redemption.venue_id, redemption.night)
        secrets = await search_secrets(session, offer_ids, redemption.code, accepted_windows)
        if not secrets:
            secrets = await search_secrets(session, offer_ids, redemption.code, expired_windows)

    return [
        CodeMatch(secret_id, window, is_expired=window not in accepted_windows)
        for secret_id, secret in secrets.items()
        if (window := find_latest_window(secret, redemption.code, windows)) is not None
    ]


def find_latest_window(secret: bytes, code: str, windows: range) -> int | None:
    return next(
        (window for window in reversed(windows) if compute_code(secret, window) == code), None
    )


async def load_secret(session: AsyncSession, secret_id: UUID) -> dict[UUID, bytes]:
    rows = await session.execute(
        select(OfferSecret.id, OfferSecret.secret).where(OfferSecret.id == secret_id)
    )
    return {row.id: row.secret for row in rows}


async def list_night_offer_ids(session: AsyncSession, venue_id: UUID, night: date) -> list[UUID]:
    # A separate query: joined to offer_secrets, the planner may hash every secret in the table.
    offer_ids = await session.scalars(
        select(Offer.id).where(
            Offer.venue_id == venue_id,
            Offer.valid_to > get_night_start(night),
            Offer.valid_from < get_night_end(night),
        )
    )
    return list(offer_ids)


async def search_secrets(
    session: AsyncSession, offer_ids: list[UUID], code: str, windows: range
) -> dict[UUID, bytes]:
    """Return the secrets that produce code in one of windows. PostgreSQL computes the HMACs."""
    digest_prefixes = list_digest_prefixes(code)
    digests = [func.hmac(encode_window(window), OfferSecret.secret, "sha256") for window in windows]
    matches_code = or_(
        *(func.substr(digest, 1, 4, type_=LargeBinary).in_(digest_prefixes) for digest in digests)
    )
    rows = await session.execute(
        select(OfferSecret.id, OfferSecret.secret).where(
            OfferSecret.offer_id.in_(offer_ids), matches_code
        )
    )
    return {row.id: row.secret for row in rows}
