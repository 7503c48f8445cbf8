"""Runs each domain's seed, in dependency order."""

from dev.seed.accounts import seed_accounts
from dev.seed.bookings import seed_bookings
from dev.seed.door import seed_door
from dev.seed.listings import seed_listings
from dev.seed.plans import seed_plans
from dev.seed.redemptions import seed_redemptions
from sahra.core.context import AppContext

SEED_FUNCTIONS = [
    seed_accounts,
    seed_listings,
    seed_bookings,
    seed_redemptions,
    seed_plans,
    seed_door,
]


async def seed_database(context: AppContext) -> None:
    now = context.clock.get_now()
    async with context.session_factory.begin() as session:
        for seed_function in SEED_FUNCTIONS:
            await seed_function(session, now)
            await session.flush()
