from sahra.core.errors import DomainError
from sahra.core.middleware import PhotoTooLargeError


class NotVenueManagerError(DomainError):
    status_code = 403
    code = "not_venue_manager"
    user_message = "Only this venue's managers can do that."


class VenueNotActiveError(DomainError):
    status_code = 403
    code = "venue_not_active"
    user_message = "This venue is waiting for approval or has been suspended."


class PhotoNotFoundError(DomainError):
    status_code = 404
    code = "photo_not_found"
    user_message = "That photo has been removed."


class PhotoLimitError(DomainError):
    status_code = 409
    code = "photo_limit_reached"
    field = "file"
    user_message = "A venue can have 8 photos. Remove one to add another."


class PhotosChangedError(DomainError):
    status_code = 409
    code = "photos_changed"
    user_message = "The photos have changed since you opened them. Check them and try again."


class UnsupportedPhotoError(DomainError):
    status_code = 415
    code = "unsupported_photo"
    field = "file"
    user_message = "We couldn't read that file. Choose a JPEG, PNG or WebP photo."


class PhotoResolutionError(PhotoTooLargeError):
    user_message = "This photo is too large. The limit is 50 megapixels."
