from sahra.core.errors import DomainError


class InvalidPinError(DomainError):
    status_code = 422
    code = "invalid_pin"
    user_message = "A PIN has exactly 6 digits."
    field = "pin"


class WeakPinError(DomainError):
    status_code = 422
    code = "weak_pin"
    user_message = "That PIN is too easy to guess."
    field = "pin"


class WrongPinError(DomainError):
    status_code = 403
    code = "wrong_pin"
    user_message = "That PIN is wrong."


class PinLockedError(DomainError):
    status_code = 429
    code = "pin_locked"
    user_message = "The PIN was wrong 5 times. Try again when the timer ends."


class PinNotSetError(DomainError):
    status_code = 409
    code = "pin_not_set"
    user_message = "Set a door PIN first."


class DeviceNotPairedError(DomainError):
    status_code = 403
    code = "device_not_paired"
    user_message = "This device is no longer paired. A manager can pair it again."


class DeviceLimitError(DomainError):
    status_code = 409
    code = "door_device_limit"
    user_message = "This venue has too many door devices. Unpair one in Settings first."


class DoorSessionEndedError(DomainError):
    status_code = 401
    code = "door_session_ended"
    user_message = "Enter the door PIN to carry on."
