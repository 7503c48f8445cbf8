from dataclasses import dataclass
from datetime import timedelta

from sahra.accounts.models import CodePurpose
from sahra.core.email import Email, build_email


@dataclass(frozen=True)
class CodeEmailCopy:
    code_name: str
    instruction: str
    warning: str


CODE_EMAIL_COPY = {
    CodePurpose.SIGN_IN: CodeEmailCopy(
        code_name="sign-in code",
        instruction="Enter this code in Sahra to sign in.",
        warning="If you didn't ask for it, you can ignore this email.",
    ),
    CodePurpose.MFA_SIGN_IN: CodeEmailCopy(
        code_name="security code",
        instruction="Enter this code in Sahra to finish signing in as a venue manager.",
        warning="If this wasn't you, someone has access to your account. Tell us straight away.",
    ),
    CodePurpose.MFA_PIN_RESET: CodeEmailCopy(
        code_name="PIN reset code",
        instruction="Enter this code in Sahra to set a new door PIN.",
        warning="If this wasn't you, someone has access to your account. Tell us straight away.",
    ),
}


def build_code_email(
    *, recipient: str, purpose: CodePurpose, code: str, lifetime: timedelta
) -> Email:
    copy = CODE_EMAIL_COPY[purpose]
    minute_count = lifetime // timedelta(minutes=1)
    return build_email(
        to=recipient,
        subject=f"{code} is your Sahra {copy.code_name}",
        heading=f"Your {copy.code_name}",
        paragraphs=[
            f"{copy.instruction} It works once, for the next {minute_count} minutes.",
            f"Don't share it with anyone. {copy.warning}",
        ],
        code=code,
    )


def mask_email(email: str) -> str:
    """Hide all but the first character of the local part: r•••@example.com."""
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[:1]}•••@{domain}"
