"""Device and door tokens are random strings, of which only a hash is stored."""

import hashlib
import secrets

DEVICE_TOKEN_PREFIX = "device_"
DOOR_TOKEN_PREFIX = "door_"


def generate_token(prefix: str) -> str:
    return prefix + secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
