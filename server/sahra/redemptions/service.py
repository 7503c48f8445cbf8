"""Records door staff's attempts to redeem a code, each exactly once."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import and_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile
from sahra.core.dubai_time import get_night
from sahra.core.errors import RateLimitedError
from sahra.core.pubsub import Publication, publish
from sahra.core.rate_limits import RateLimit, check_rate_limit, count_attempt
from sahra.redemptions.errors import RedemptionIdConflictError
from sahra.redemptions.models import Redemption, RedemptionStatus, RejectionReason
from sahra.redemptions.schemas import QueuedRedemptionAttempt, RedemptionAttempt, RedemptionResult
from sahra.redemptions.verification import Verdict, verify_code

UNRECOGNIZED_CODE_LIMIT = RateLimit("unrecognized_code", max_count=20, window=timedelta(minutes=1))

logger = structlog.get_logger()


async def redeem_code(
    session: AsyncSession,
    attempt: RedemptionAttempt,
    *,
    venue_id: UUID,
    device_id: UUID,
    scanned_at: datetime,
    now: datetime,
) -> RedemptionResult:
    """Judge the attempt at scanned_at, or return the stored result of a repeated attempt."""
    redemption = await insert_pending_redemption(session, attempt, venue_id, min(scanned_at, now))
    if redemption is None:
        return await build_result(session, await get_stored_redemption(session, attempt, venue_id))

    await check_rate_limit(session, UNRECOGNIZED_CODE_LIMIT, str(device_id), now)
    verdict = await verify_code(session, redemption, now=now)
    apply_verdict(redemption, verdict)

    if verdict.reason is None:
        await publish_redemption(session, redemption)
    elif verdict.reason == RejectionReason.NOT_RECOGNIZED:
        await count_attempt(session, UNRECOGNIZED_CODE_LIMIT, str(device_id), now)
    return await build_result(session, redemption)


async def sync_redemptions(
    session: AsyncSession,
    attempts: list[QueuedRedemptionAttempt],
    *,
    venue_id: UUID,
    device_id: UUID,
    now: datetime,
) -> list[RedemptionResult]:
    """Judge attempts oldest first, and commit each on its own."""
    results = []
    for attempt in sorted(attempts, key=lambda attempt: attempt.scanned_at):
        try:
            result = await redeem_code(
                session,
                attempt,
                venue_id=venue_id,
                device_id=device_id,
                scanned_at=attempt.scanned_at,
                now=now,
            )
            await session.commit()
        except RateLimitedError:
            await session.rollback()
            result = RedemptionResult(id=attempt.id, status=RedemptionStatus.PENDING_SYNC)
        except RedemptionIdConflictError as error:
            logger.warning("redemption_id_conflict", detail=str(error))
            result = RedemptionResult(
                id=attempt.id,
                status=RedemptionStatus.REJECTED,
                reason=RejectionReason.NOT_RECOGNIZED,
            )
        results.append(result)
    return results


async def insert_pending_redemption(
    session: AsyncSession, attempt: RedemptionAttempt, venue_id: UUID, scanned_at: datetime
) -> Redemption | None:
    """Return None if the id has a final result. A concurrent insert of that id is awaited first.

    A live attempt that a slow network delayed past its windows is stored as expired. Its queued
    copy has the earlier scanned_at, and becomes pending again.
    """
    identity = {"venue_id": venue_id, "code": attempt.code, "secret_id": attempt.secret_id}
    pending_state = {
        "status": RedemptionStatus.PENDING_SYNC,
        "reason": None,
        "redeemed_at": scanned_at,
        "night": get_night(scanned_at),
    }
    was_delayed = and_(
        Redemption.reason == RejectionReason.EXPIRED,
        Redemption.redeemed_at > scanned_at,
        *(getattr(Redemption, name) == value for name, value in identity.items()),
    )
    redemption: Redemption | None = await session.scalar(
        insert(Redemption)
        .values(id=attempt.id, **identity, **pending_state)
        .on_conflict_do_update(
            index_elements=[Redemption.id], set_=pending_state, where=was_delayed
        )
        .returning(Redemption)
    )
    return redemption


async def get_stored_redemption(
    session: AsyncSession, attempt: RedemptionAttempt, venue_id: UUID
) -> Redemption:
    redemption = await session.scalar(
        select(Redemption).filter_by(
            id=attempt.id, venue_id=venue_id, code=attempt.code, secret_id=attempt.secret_id
        )
    )
    if redemption is None:
        raise RedemptionIdConflictError(
            f"redemption id={attempt.id} is stored with another venue_id, code or secret_id"
        )
    return redemption


def apply_verdict(redemption: Redemption, verdict: Verdict) -> None:
    is_valid = verdict.reason is None
    redemption.status = RedemptionStatus.CONFIRMED if is_valid else RedemptionStatus.REJECTED
    redemption.reason = verdict.reason
    redemption.profile_id = verdict.profile_id
    redemption.code_window = verdict.window
    redemption.previously_redeemed_at = verdict.previously_redeemed_at
    if verdict.offer is None:
        return
    redemption.offer_id = verdict.offer.id
    redemption.offer_title = verdict.offer.title
    redemption.offer_kind = verdict.offer.kind
    redemption.offer_terms = verdict.offer.terms
    if is_valid:
        redemption.saved_amount = verdict.offer.saving_amount


async def publish_redemption(session: AsyncSession, redemption: Redemption) -> None:
    frame = {
        "type": "redemption",
        "id": redemption.id,
        "offerId": redemption.offer_id,
        "venueId": redemption.venue_id,
    }
    rooms = [f"profile:{redemption.profile_id}", f"venue:{redemption.venue_id}"]
    await publish(session, Publication(rooms=rooms, frame=frame))


async def build_result(session: AsyncSession, redemption: Redemption) -> RedemptionResult:
    result = RedemptionResult.model_validate(redemption)
    display_name = await session.scalar(
        select(Profile.display_name).where(
            Profile.id == redemption.profile_id, Profile.deleted_requested_at.is_(None)
        )
    )
    if display_name is not None:
        result.guest_name = abbreviate_name(display_name)
    return result


def abbreviate_name(display_name: str) -> str:
    """Return "Nadia H." for "Nadia Halabi"."""
    words = display_name.split()
    return f"{words[0]} {words[-1][0]}." if len(words) > 1 else display_name
