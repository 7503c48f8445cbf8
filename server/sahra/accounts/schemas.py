import re
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, ConfigDict, Field

from sahra.accounts.models import MAX_DISPLAY_NAME_LENGTH, ProfileRole
from sahra.accounts.sessions import Account
from sahra.core.schemas import ApiModel, CalendarDate, Text, normalize_digits
from sahra.core.typed_codes import normalize_typed_code, remove_format_characters

CODE_PATTERN = re.compile(r"[0-9]{6}")


class MfaPurpose(StrEnum):
    SIGN_IN = "sign_in"
    PIN_RESET = "pin_reset"


def normalize_email(value: str) -> str:
    address = normalize_digits(remove_format_characters(value)).strip()
    try:
        email = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ValueError("Enter an email address like name@example.com.") from error
    return f"{email.local_part}@{email.ascii_domain}".lower()


def normalize_code(value: str) -> str:
    code = normalize_typed_code(value)
    if not CODE_PATTERN.fullmatch(code):
        raise ValueError("Enter the 6 digits from the email.")
    return code


def normalize_display_name(value: str) -> str:
    name = " ".join(value.split())
    if not any(character.isalpha() for character in name):
        raise ValueError("Enter your name, so venues know who to expect.")
    return name


EmailAddress = Annotated[Text, Field(max_length=254), AfterValidator(normalize_email)]
OneTimeCode = Annotated[Text, Field(max_length=32), AfterValidator(normalize_code)]
DisplayName = Annotated[
    Text, Field(max_length=MAX_DISPLAY_NAME_LENGTH), AfterValidator(normalize_display_name)
]


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInCodeResponse(ApiModel):
    resend_after_seconds: int


class SignInRequest(ApiModel):
    email: EmailAddress
    code: OneTimeCode
    birth_date: CalendarDate | None = None
    display_name: DisplayName | None = None


class ProfileResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    birth_date: date | None
    role: ProfileRole
    notify_booking_updates: bool
    notify_messages: bool
    created_at: datetime
    mfa_required: bool

    @classmethod
    def from_account(cls, account: Account) -> Self:
        profile = account.profile
        return cls(
            id=profile.id,
            email=account.email,
            display_name=profile.display_name,
            birth_date=profile.birth_date,
            role=profile.role,
            notify_booking_updates=profile.notify_booking_updates,
            notify_messages=profile.notify_messages,
            created_at=profile.created_at,
            mfa_required=account.is_mfa_required,
        )


class SignInResponse(ApiModel):
    token: str
    profile: ProfileResponse
    mfa_required: bool


class MfaChallengeRequest(ApiModel):
    purpose: MfaPurpose


class MfaChallengeResponse(ApiModel):
    sent_to: str
    resend_after_seconds: int


class MfaRequest(ApiModel):
    code: OneTimeCode
    purpose: MfaPurpose | None = None


class TokenResponse(ApiModel):
    token: str


class ProfileUpdateRequest(ApiModel):
    """The editable fields. Any other field, such as birthDate or role, is refused."""

    model_config = ConfigDict(extra="forbid")

    display_name: DisplayName | None = None
    notify_booking_updates: bool | None = None
    notify_messages: bool | None = None
