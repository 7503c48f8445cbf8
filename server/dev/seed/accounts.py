"""The test logins of dev/README.md, and invented guests for the other seeds."""

from datetime import date, datetime, timedelta
from uuid import NAMESPACE_DNS, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.accounts.models import Profile

LOGIN_NAMES = {
    "nadia@example.com": "Nadia Halabi",
    "omar@example.com": "Omar Castellan",
    "manager@example.com": "Rania Belmont",
    "pending@example.com": "Yusuf Tremayne",
}
FIRST_NAMES = [
    "Hana",
    "Karim",
    "Sofia",
    "Tariq",
    "Lena",
    "Dev",
    "Maya",
    "Idris",
    "Priya",
    "Marco",
    "Leila",
    "Theo",
    "Anika",
    "Samir",
    "Chloe",
    "Rohan",
    "Dalia",
    "Felix",
    "Noor",
    "Mateo",
]
LAST_NAMES = [
    "Belcourt",
    "Odell",
    "Renwick",
    "Ansel",
    "Marwick",
    "Corrin",
    "Farrant",
    "Halloway",
    "Kestner",
    "Lindqvist",
    "Merrow",
    "Navarre",
    "Oakhurst",
    "Pellerin",
    "Quill",
    "Rosander",
    "Sarraf",
    "Thorne",
    "Varma",
    "Westlake",
]
GUEST_COUNT = 60


def build_guest_name(index: int) -> str:
    cycle, first_name_index = divmod(index, len(FIRST_NAMES))
    last_name_index = (first_name_index + 7 * cycle) % len(LAST_NAMES)
    return f"{FIRST_NAMES[first_name_index]} {LAST_NAMES[last_name_index]}"


def build_profile_id(email: str) -> UUID:
    return uuid5(NAMESPACE_DNS, email)


GUEST_NAMES = {
    f"{name.lower().replace(' ', '.')}@example.com": name
    for name in map(build_guest_name, range(GUEST_COUNT))
}
NADIA_ID = build_profile_id("nadia@example.com")
OMAR_ID = build_profile_id("omar@example.com")
MANAGER_ID = build_profile_id("manager@example.com")
PENDING_MANAGER_ID = build_profile_id("pending@example.com")
GUEST_IDS = [build_profile_id(email) for email in GUEST_NAMES]


async def seed_accounts(session: AsyncSession, now: datetime) -> None:
    """Insert the missing profiles. An existing profile keeps its edits, and stays deleted."""
    rows = [
        {
            "id": build_profile_id(email),
            "email": email,
            "display_name": name,
            "birth_date": date(1994, 3, 14) - timedelta(days=97 * index),
            "created_at": now - timedelta(days=180),
        }
        for index, (email, name) in enumerate((LOGIN_NAMES | GUEST_NAMES).items())
    ]
    await session.execute(insert(Profile).values(rows).on_conflict_do_nothing())
