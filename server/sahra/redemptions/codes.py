"""The rotating offer code: base32 of HMAC-SHA256(secret, window), cut to 6 characters."""

import base64
import hmac
import re
from datetime import datetime

from sahra.core.typed_codes import normalize_typed_code

CODE_LENGTH = 6
WINDOW_SECONDS = 10
CODE_PATTERN = re.compile(f"[A-Z2-7]{{{CODE_LENGTH}}}")
# Base32 has no 0, 1 or 8, so each stands for the letter that it resembles.
HOMOGLYPHS = str.maketrans("018", "OIB")


def get_code_window(instant: datetime) -> int:
    return int(instant.timestamp()) // WINDOW_SECONDS


def encode_window(window: int) -> bytes:
    return window.to_bytes(8, "big")


def compute_code(secret: bytes, window: int) -> str:
    digest = hmac.digest(secret, encode_window(window), "sha256")
    return base64.b32encode(digest)[:CODE_LENGTH].decode()


def normalize_code(typed_code: str) -> str:
    return normalize_typed_code(typed_code).upper().translate(HOMOGLYPHS)


def list_digest_prefixes(code: str) -> list[bytes]:
    """Return the four 4-byte digest prefixes whose first 30 bits encode to code."""
    lowest_prefix = int.from_bytes(base64.b32decode(code + "AA")[:4], "big")
    return [(lowest_prefix + low_bits).to_bytes(4, "big") for low_bits in range(4)]
