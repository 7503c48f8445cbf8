from sahra.core.errors import DomainError


class EventNotFoundError(DomainError):
    status_code = 404
    code = "event_not_found"
    user_message = "This event has been deleted."


class EventNotListedError(EventNotFoundError):
    user_message = "This night is no longer listed."


class EventCancelledError(DomainError):
    status_code = 409
    code = "event_cancelled"
    user_message = "This event has been cancelled. Duplicate it to run it again."


class EventStatusConflictError(DomainError):
    status_code = 409
    code = "event_status_conflict"
    user_message = "A draft can be published or deleted, and a published event can be cancelled."


class EventEndedError(DomainError):
    status_code = 409
    code = "event_ended"
    user_message = "This event has already happened, so it stays in your guests' history."


class EventIdConflictError(DomainError):
    status_code = 409
    code = "event_id_conflict"
    user_message = "This event has already been saved. Open it from your events to change it."
