"""Email composition, the EmailSender interface and its SMTP implementation."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from sahra.core.errors import DomainError
from sahra.core.settings import Settings
from sahra.core.templates import render_template

SMTP_TIMEOUT_SECONDS = 8
DEFAULT_SMTP_PORTS = {"starttls": 587, "tls": 465, "none": 25}


class EmailUnavailableError(DomainError):
    status_code = 503
    code = "email_unavailable"
    user_message = "We couldn't send the email. Try again in a moment."


class EmailRecipientRefusedError(EmailUnavailableError):
    """The SMTP server refused the address permanently, so a retry cannot succeed."""

    status_code = 422
    code = "email_refused"
    user_message = "We can't send email to this address. Check it for typos."
    field = "email"


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str
    html: str


@dataclass(frozen=True)
class Link:
    label: str
    url: str


class EmailSender(Protocol):
    async def send(self, email: Email) -> None:
        """Deliver `email`, or raise EmailUnavailableError."""


def sanitize_header(text: str) -> str:
    """Make users' text safe in a header.

    The email package decodes an RFC 2047 encoded word ("=?...?="), which can hide a line break.
    """
    return " ".join(text.split()).replace("=?", "= ?")


def build_email(
    *,
    to: str,
    subject: str,
    heading: str,
    paragraphs: Sequence[str],
    code: str | None = None,
    action: Link | None = None,
) -> Email:
    values = {"heading": heading, "paragraphs": paragraphs, "code": code, "action": action}
    return Email(
        to=to,
        subject=sanitize_header(subject),
        text=render_template("email.txt", **values),
        html=render_template("email.html", **values),
    )


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(email),
                recipients=[email.to],
                hostname=settings.smtp_host,
                port=settings.smtp_port or DEFAULT_SMTP_PORTS[settings.smtp_security],
                username=settings.smtp_username,
                password=(
                    settings.smtp_password.get_secret_value() if settings.smtp_password else None
                ),
                start_tls=settings.smtp_security == "starttls",
                use_tls=settings.smtp_security == "tls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            error_class = EmailRecipientRefusedError if reply_code >= 500 else EmailUnavailableError
            raise error_class(f"SMTP refused the recipient with code={reply_code}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailUnavailableError(f"SMTP delivery failed: {error!r}") from error

    def _build_message(self, email: Email) -> EmailMessage:
        sender_domain = parseaddr(self._settings.smtp_from)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        return message
