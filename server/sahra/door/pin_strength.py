"""Which PINs are too easy to guess. lib/domain/doorPin.js gives the same reasons in the form."""

import re

from sahra.door.errors import InvalidPinError, WeakPinError

PIN_PATTERN = re.compile("[0-9]{6}")
REPEATED_DIGIT_PATTERN = re.compile(r"(.)\1{5}")
REPEATED_GROUP_PATTERN = re.compile(r"(..)\1\1|(...)\2|(.)\3\3(.)\4\4")
DOUBLED_DIGITS_PATTERN = re.compile(r"(.)\1(.)\2(.)\3")
# Both directions, twice over, so that runs which wrap (890123) are substrings.
RUNS = ("0123456789" * 2, "9876543210" * 2)
KEYPAD_LINES = ("123", "456", "789", "147", "258", "369", "159", "357", "580")
COMMON_PINS = frozenset(
    {"102030", "112358", "123450", "123455", "123457", "131420", "135790", "246810", "314159"}
)


def is_run(digits: str) -> bool:
    return any(digits in run for run in RUNS)


def is_keypad_line(digits: str) -> bool:
    return digits in KEYPAD_LINES or digits[::-1] in KEYPAD_LINES


def find_pin_weakness(pin: str) -> str | None:
    """Return the advice for a weak 6-digit pin, or None for an acceptable one."""
    if REPEATED_DIGIT_PATTERN.fullmatch(pin):
        return "Avoid using one digit six times."
    if is_run(pin):
        return "Avoid runs like 123456."
    if REPEATED_GROUP_PATTERN.fullmatch(pin):
        return "Avoid repeats like 121212 or 123123."
    if DOUBLED_DIGITS_PATTERN.fullmatch(pin) and is_run(pin[::2]):
        return "Avoid doubled runs like 112233."
    if is_keypad_line(pin[:3]) and is_keypad_line(pin[3:]):
        return "Avoid straight lines on the keypad."
    if pin in COMMON_PINS:
        return "It’s one of the most common PINs."
    return None


def validate_new_pin(pin: str) -> None:
    if not PIN_PATTERN.fullmatch(pin):
        raise InvalidPinError(f"pin has length={len(pin)}; expected 6 ASCII digits")
    if advice := find_pin_weakness(pin):
        raise WeakPinError(
            "pin matches a weak pattern", user_message=f"{WeakPinError.user_message} {advice}"
        )
