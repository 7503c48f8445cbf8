"""The declaration of a periodic job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from sahra.core.context import AppContext


@dataclass(frozen=True)
class Job:
    """Every process runs every job, so `run` must claim its rows with FOR UPDATE SKIP LOCKED."""

    run: Callable[[AppContext], Awaitable[None]]
    interval: timedelta
