from sahra.core.errors import NotFoundError


class EventCancelledError(NotFoundError):
    code = "event_cancelled"
    user_message = "This night has been cancelled."


class VenueNotListedError(NotFoundError):
    code = "venue_not_found"
    user_message = "This venue is no longer listed."
