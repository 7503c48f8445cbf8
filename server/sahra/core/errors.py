"""Refusals that services raise and that HTTP and WebSocket handlers report."""

import math
from collections.abc import Mapping
from datetime import timedelta


class DomainError(Exception):
    """A refusal. The exception message goes to the log, `user_message` to the user."""

    status_code: int = 400
    code: str = "bad_request"
    user_message: str = "We couldn't do that."
    # When set, `user_message` is repeated under this key of `fields`.
    field: str | None = None

    def __init__(
        self,
        log_message: str = "",
        *,
        user_message: str | None = None,
        fields: Mapping[str, str] | None = None,
        extra: Mapping[str, object] | None = None,
        retry_after: timedelta | None = None,
    ) -> None:
        super().__init__(log_message)
        self.user_message = user_message or self.user_message
        self.fields = dict(fields or ({self.field: self.user_message} if self.field else {}))
        self.extra = dict(extra or {})
        self.retry_after_seconds = (
            None if retry_after is None else max(1, math.ceil(retry_after.total_seconds()))
        )

    def build_body(self) -> dict[str, object]:
        body = {"code": self.code, "detail": self.user_message, "fields": self.fields, **self.extra}
        if self.retry_after_seconds is not None:
            body["retryAfterSeconds"] = self.retry_after_seconds
        return body


class UnauthorizedError(DomainError):
    status_code = 401
    code = "unauthorized"
    user_message = "Sign in to continue."


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    user_message = "You don't have access to this."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    user_message = "We couldn't find that."


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    user_message = "This has changed in the meantime. Refresh and try again."


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"
    user_message = "Check what you entered and try again."


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"
    user_message = "Too many attempts. Try again later."


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    user_message = "Sahra is having trouble right now. Try again in a moment."


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    user_message = "Something went wrong on our side. Try again in a moment."
