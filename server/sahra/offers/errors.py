from sahra.core.errors import DomainError


class OfferNotFoundError(DomainError):
    status_code = 404
    code = "offer_not_found"
    user_message = "This offer has been deleted."


class OfferNotListedError(OfferNotFoundError):
    user_message = "This offer is no longer available."


class OfferIdConflictError(DomainError):
    status_code = 409
    code = "offer_id_conflict"
    user_message = "This offer has already been saved. Open it from your offers to change it."
