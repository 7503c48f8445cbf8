"""Compares an entered PIN and counts the wrong ones."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.settings import Settings
from sahra.core.typed_codes import format_attempt_count
from sahra.door.errors import DeviceNotPairedError, PinLockedError, PinNotSetError, WrongPinError
from sahra.door.models import DoorDevice, PinChangeCounter
from sahra.door.pin_hashing import is_pin_correct

ATTEMPTS_PER_LOCKOUT = 5
LOCKOUT_DURATION = timedelta(minutes=5)
MAX_DEVICE_FAILURE_COUNT = 30


async def verify_pin(
    session: AsyncSession,
    settings: Settings,
    *,
    counter: DoorDevice | PinChangeCounter,
    pin: str,
    pin_hash: str | None,
    now: datetime,
) -> None:
    """Raise unless pin is correct. The caller holds counter's row lock; a failure is committed."""
    if pin_hash is None:
        raise PinNotSetError(f"venue_id={counter.venue_id} has no door_pin_hash")
    if counter.locked_until is not None and now < counter.locked_until:
        raise PinLockedError(
            f"locked_until={counter.locked_until}", retry_after=counter.locked_until - now
        )

    if await is_pin_correct(settings, pin, pin_hash):
        counter.failure_count = 0
        counter.locked_until = None
        return

    counter.failure_count += 1
    log_message = (
        f"wrong PIN for venue_id={counter.venue_id}; failure_count={counter.failure_count}"
    )

    if isinstance(counter, DoorDevice) and counter.failure_count >= MAX_DEVICE_FAILURE_COUNT:
        await session.delete(counter)
        await session.commit()
        raise DeviceNotPairedError(log_message)

    remaining_count = -counter.failure_count % ATTEMPTS_PER_LOCKOUT
    if remaining_count == 0:
        counter.locked_until = now + LOCKOUT_DURATION
        await session.commit()
        raise PinLockedError(log_message, retry_after=LOCKOUT_DURATION)

    await session.commit()
    remaining_text = format_attempt_count(remaining_count)
    raise WrongPinError(log_message, user_message=f"Wrong PIN. {remaining_text} left.")
