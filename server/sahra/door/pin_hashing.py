"""Argon2id over a keyed hash: without SECRET_KEY, a database dump cannot be searched for PINs."""

import asyncio

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from sahra.core.hashing import compute_keyed_hash
from sahra.core.settings import Settings

# OWASP's minimum parameters for Argon2id.
password_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


async def hash_pin(settings: Settings, pin: str) -> str:
    keyed_hash = compute_keyed_hash(settings, "door_pin", pin)
    return await asyncio.to_thread(password_hasher.hash, keyed_hash)


async def is_pin_correct(settings: Settings, pin: str, pin_hash: str) -> bool:
    keyed_hash = compute_keyed_hash(settings, "door_pin", pin)
    try:
        return await asyncio.to_thread(password_hasher.verify, pin_hash, keyed_hash)
    except VerifyMismatchError:
        return False
