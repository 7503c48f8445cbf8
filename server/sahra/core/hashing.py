"""Keyed hashes for values that must be comparable but not recoverable from the database."""

import hmac

from sahra.core.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return the hex HMAC-SHA256 of `value`. `purpose` separates the uses of the one key."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}\0{value}".encode(), "sha256").hex()
