"""What email codes, offer codes and PINs share: how people type them, and how tries are worded."""

import unicodedata

from sahra.core.schemas import normalize_digits


def remove_format_characters(text: str) -> str:
    """Remove the invisible direction and zero-width marks that pasted text carries."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_typed_code(text: str) -> str:
    """Return `text` with ASCII digits, and without whitespace, dashes or format characters."""
    return "".join(
        character
        for character in normalize_digits(remove_format_characters(text))
        if not character.isspace() and unicodedata.category(character) != "Pd"
    )


def format_attempt_count(attempt_count: int) -> str:
    return "1 try" if attempt_count == 1 else f"{attempt_count} tries"
