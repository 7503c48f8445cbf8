"""The 21+ rule. lib/domain/age.js applies the same rule in the app."""

from datetime import date, datetime

from sahra.accounts.errors import UnderAgeError
from sahra.core.dubai_time import get_dubai_date
from sahra.core.errors import InvalidInputError

MINIMUM_AGE = 21
MAXIMUM_AGE = 120


def calculate_age(birth_date: date, today: date) -> int:
    """Count completed years. A 29 February birthday completes on 1 March in common years."""
    is_before_birthday = (today.month, today.day) < (birth_date.month, birth_date.day)
    return today.year - birth_date.year - is_before_birthday


def check_birth_date(birth_date: date, now: datetime) -> None:
    """Raise InvalidInputError for an implausible birth_date, or UnderAgeError under 21."""
    today = get_dubai_date(now)
    if birth_date > today:
        raise InvalidInputError(fields={"birthDate": "That date is in the future. Check the year."})
    age = calculate_age(birth_date, today)
    if age > MAXIMUM_AGE:
        raise InvalidInputError(fields={"birthDate": "That's over 120 years ago. Check the year."})
    if age < MINIMUM_AGE:
        raise UnderAgeError(f"birth_date gives an age below MINIMUM_AGE={MINIMUM_AGE}")
