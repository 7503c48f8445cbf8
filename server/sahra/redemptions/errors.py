from sahra.core.errors import DomainError


class OfferUnavailableError(DomainError):
    status_code = 404
    code = "offer_not_found"
    user_message = "This offer is no longer available."


class RedemptionIdConflictError(DomainError):
    status_code = 409
    code = "redemption_id_conflict"
    user_message = "That check was already sent with another code. Scan the code again."
