"""The services that one server process shares among its requests, sockets and jobs."""

from dataclasses import dataclass, field
from typing import Any

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from sahra.core.clock import Clock
from sahra.core.email import EmailSender
from sahra.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    clock: Clock
    email_sender: EmailSender
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    # Short-lived copies of database state, keyed by the owning package. Safe to clear at any time.
    caches: dict[str, Any] = field(default_factory=dict)
