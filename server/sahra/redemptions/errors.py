from sahra.core.errors import DomainError


class RedemptionIdConflictError(DomainError):
    status_code = 409
    code = "redemption_id_conflict"
    user_message = "That check was already sent with another code. Scan the code again."
