from sahra.core.errors import ConflictError, DomainError, UnauthorizedError


class InvalidFrameError(DomainError):
    code = "invalid_frame"
    user_message = "Send a JSON object with a known type, as text."


class FrameTooLargeError(DomainError):
    status_code = 413
    code = "frame_too_large"
    user_message = "This frame is too large. The limit is 16 KB."
    field = "frame"


class AuthRequiredError(DomainError):
    code = "auth_required"
    user_message = "Send an auth frame first."


class AlreadyAuthenticatedError(ConflictError):
    code = "already_authenticated"
    user_message = "Open a new connection to use another token."


class TooManyRoomsError(DomainError):
    code = "too_many_rooms"
    user_message = "Leave a room before joining another."


class TokenRefusedError(UnauthorizedError):
    """Reports why authentication failed, and tells the connection to close."""

    def __init__(self, reason: DomainError) -> None:
        super().__init__(str(reason), user_message=reason.user_message)
        self.code = reason.code
