"""Runs each domain's seed, in dependency order."""

from importlib import import_module
from importlib.util import find_spec

from sahra.core.context import AppContext

SEED_FUNCTIONS = [
    getattr(import_module(f"dev.seed.{domain}"), f"seed_{domain}")
    for domain in ("accounts", "listings", "bookings", "redemptions", "plans", "door")
    if find_spec(f"dev.seed.{domain}")
]


async def seed_database(context: AppContext) -> None:
    now = context.clock.get_now()
    async with context.session_factory.begin() as session:
        for seed_function in SEED_FUNCTIONS:
            await seed_function(session, now)
            await session.flush()
