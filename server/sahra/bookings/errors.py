from sahra.core.errors import DomainError


class BookingNotFoundError(DomainError):
    """Also raised for another person's booking, so that an id reveals nothing."""

    status_code = 404
    code = "booking_not_found"
    user_message = "We couldn’t find that booking on your account."


class IdConflictError(DomainError):
    status_code = 409
    code = "id_conflict"
    user_message = "This was already sent with different details."


class VenueNotBookableError(DomainError):
    status_code = 404
    code = "venue_not_found"
    user_message = "This venue isn’t taking bookings right now."


class EventCancelledError(DomainError):
    status_code = 409
    code = "event_cancelled"
    user_message = "The venue has cancelled this night."


class BookingStatusConflictError(DomainError):
    status_code = 409
    code = "booking_status_conflict"
    user_message = "This booking can’t be changed that way."


class RequestExpiredError(DomainError):
    status_code = 409
    code = "request_expired"
    user_message = "The time of this request has passed."


class ArrivalTooEarlyError(DomainError):
    status_code = 409
    code = "arrival_too_early"
    user_message = "This booking is for another night."


class ArrivalTooLateError(DomainError):
    status_code = 409
    code = "arrival_too_late"
    user_message = "This booking became a no-show 3 hours after its time."


class ChatClosedError(DomainError):
    status_code = 409
    code = "chat_closed"
    user_message = "This chat is closed."
