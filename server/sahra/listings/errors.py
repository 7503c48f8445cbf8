from sahra.core.errors import NotFoundError


class EventNotListedError(NotFoundError):
    code = "event_not_found"
    user_message = "This night is no longer listed."


class EventCancelledError(NotFoundError):
    code = "event_cancelled"
    user_message = "This night has been cancelled."


class VenueNotListedError(NotFoundError):
    code = "venue_not_found"
    user_message = "This venue is no longer listed."


class OfferNotListedError(NotFoundError):
    code = "offer_not_found"
    user_message = "This offer is no longer available."
