"""Clocks that tests and end-to-end runs control."""

from datetime import UTC, datetime, timedelta


class FrozenClock:
    def __init__(self, now: datetime) -> None:
        self.set_now(now)

    def get_now(self) -> datetime:
        return self._now

    def set_now(self, now: datetime) -> None:
        self._now = now.astimezone(UTC)

    def advance(self, duration: timedelta) -> None:
        self._now += duration


class OffsetClock:
    """Runs at normal speed from the instant that it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
