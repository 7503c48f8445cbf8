from sahra.core.errors import DomainError


class NotSignedInError(DomainError):
    status_code = 401
    code = "not_signed_in"
    user_message = "Sign in to continue."


class MfaRequiredError(DomainError):
    status_code = 403
    code = "mfa_required"
    user_message = "Confirm it's you with a security code to continue."


class FreshMfaRequiredError(DomainError):
    status_code = 403
    code = "fresh_mfa_required"
    user_message = "Confirm it's you with a new security code before you reset the PIN."


class MfaNotApplicableError(DomainError):
    status_code = 403
    code = "mfa_not_applicable"
    user_message = "Only venue managers need a security code."


class UnderAgeError(DomainError):
    status_code = 403
    code = "under_age"
    user_message = "Sahra is for guests aged 21 and over."
    field = "birthDate"


class ProfileRequiredError(DomainError):
    status_code = 422
    code = "profile_required"
    user_message = "Add your name and date of birth to finish signing up."


class WrongCodeError(DomainError):
    code = "wrong_code"
    user_message = "That code isn't right."
    field = "code"


class CodeExpiredError(DomainError):
    code = "code_expired"
    user_message = "That code has expired. Ask for a new one."
    field = "code"


class CodeUsedError(DomainError):
    code = "code_used"
    user_message = "That code has already been used. Ask for a new one."
    field = "code"


class TooManyAttemptsError(DomainError):
    status_code = 429
    code = "too_many_attempts"
    user_message = "Too many wrong tries for this code. Ask for a new one."
    field = "code"


class CodeRecentlySentError(DomainError):
    status_code = 429
    code = "code_recently_sent"
    user_message = "We've just sent you a code."
