"""Decides whether a pending redemption is confirmed or rejected."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.offers.models import Offer
from sahra.offers.queries import is_offer_available
from sahra.redemptions.matching import CodeMatch, find_code_matches
from sahra.redemptions.models import IS_CONFIRMED, OfferSecret, Redemption, RejectionReason


@dataclass(frozen=True)
class Verdict:
    """reason is None for a valid code. offer and profile_id are set only for the venue's own."""

    reason: RejectionReason | None
    offer: Offer | None = None
    profile_id: UUID | None = None
    window: int | None = None
    previously_redeemed_at: datetime | None = None


async def verify_code(session: AsyncSession, redemption: Redemption, *, now: datetime) -> Verdict:
    if verdict := await check_stored_codes(session, redemption):
        return verdict

    matches = await find_code_matches(session, redemption, now=now)
    if not matches:
        return Verdict(RejectionReason.NOT_RECOGNIZED)
    if len(matches) > 1:
        return Verdict(RejectionReason.AMBIGUOUS_CODE)
    if matches[0].is_expired:
        return Verdict(RejectionReason.EXPIRED)
    return await verify_match(session, redemption, matches[0])


async def check_stored_codes(session: AsyncSession, redemption: Redemption) -> Verdict | None:
    """Return already_used if the venue has confirmed this code before, however long ago."""
    statement = (
        select(Offer, Redemption.profile_id, Redemption.redeemed_at)
        .select_from(Redemption)
        .outerjoin(Offer)
        .where(
            Redemption.venue_id == redemption.venue_id,
            Redemption.code == redemption.code,
            IS_CONFIRMED,
        )
        .limit(1)
    )
    if redemption.secret_id is not None:
        is_same_guest_and_offer = and_(
            OfferSecret.offer_id == Redemption.offer_id,
            OfferSecret.profile_id == Redemption.profile_id,
        )
        statement = statement.join(OfferSecret, is_same_guest_and_offer).where(
            OfferSecret.id == redemption.secret_id
        )

    row = (await session.execute(statement)).first()
    if row is None:
        return None
    offer, profile_id, redeemed_at = row
    return Verdict(
        RejectionReason.ALREADY_USED, offer, profile_id, previously_redeemed_at=redeemed_at
    )


async def verify_match(session: AsyncSession, redemption: Redemption, match: CodeMatch) -> Verdict:
    # The secret's row lock serializes a guest's redemptions of one offer across all doors.
    result = await session.execute(
        select(Offer, OfferSecret.profile_id, is_offer_available(redemption.redeemed_at))
        .select_from(OfferSecret)
        .join(Offer)
        .join(Profile, Profile.id == OfferSecret.profile_id)
        .where(OfferSecret.id == match.secret_id, Profile.deleted_requested_at.is_(None))
        .with_for_update(of=OfferSecret)
    )
    row = result.first()
    if row is None:
        return Verdict(RejectionReason.NOT_RECOGNIZED)
    offer, profile_id, is_available = row
    if offer.venue_id != redemption.venue_id:
        return Verdict(RejectionReason.WRONG_VENUE)

    def build_verdict(
        reason: RejectionReason | None, previously_redeemed_at: datetime | None = None
    ) -> Verdict:
        return Verdict(reason, offer, profile_id, match.window, previously_redeemed_at)

    previous_rows = await session.execute(
        select(Redemption.code_window, Redemption.redeemed_at).where(
            Redemption.offer_id == offer.id,
            Redemption.profile_id == profile_id,
            or_(Redemption.night == redemption.night, Redemption.code_window == match.window),
            IS_CONFIRMED,
        )
    )
    redeemed_at_by_window = {row.code_window: row.redeemed_at for row in previous_rows}

    # Another door may have confirmed this code while this transaction waited for the lock.
    if match.window in redeemed_at_by_window:
        return build_verdict(RejectionReason.ALREADY_USED, redeemed_at_by_window[match.window])
    if not (is_available and offer.valid_from <= redemption.redeemed_at < offer.valid_to):
        return build_verdict(RejectionReason.OFFER_NOT_VALID)
    if len(redeemed_at_by_window) >= offer.max_per_guest_per_night:
        return build_verdict(RejectionReason.LIMIT_REACHED, max(redeemed_at_by_window.values()))
    return build_verdict(None)
