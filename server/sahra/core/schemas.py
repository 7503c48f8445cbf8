"""The base class and the constrained types of every request and response."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

# PostgreSQL's text type cannot store NUL. Pydantic refuses lone surrogates in a constrained string.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"
ARABIC_INDIC_DIGITS = "".join(map(chr, [*range(0x0660, 0x066A), *range(0x06F0, 0x06FA)]))
DIGIT_TRANSLATION = str.maketrans(ARABIC_INDIC_DIGITS, "0123456789" * 2)

ItemT = TypeVar("ItemT")


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic and Eastern Arabic-Indic digits with ASCII digits."""
    return text.translate(DIGIT_TRANSLATION)


def normalize_instant(instant: datetime) -> datetime:
    if not 2000 <= instant.year <= 2099:
        raise ValueError("Check the year.")
    return instant.astimezone(UTC)


def validate_calendar_date(calendar_date: date) -> date:
    if not 1900 <= calendar_date.year <= 2099:
        raise ValueError("Check the year.")
    return calendar_date


def format_money(amount: Decimal) -> str:
    return f"{amount:.2f}"


Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=WITHOUT_NUL_PATTERN)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
CalendarDate = Annotated[date, AfterValidator(validate_calendar_date)]
Money = Annotated[
    Decimal,
    Field(ge=0, decimal_places=2),
    PlainSerializer(format_money, when_used="json"),
]


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


class Refusal(ApiModel):
    """The body of every 4xx and 5xx response. Some codes add properties."""

    model_config = ConfigDict(extra="allow")

    code: str
    detail: str
    fields: dict[str, str]
