from sahra.core.errors import ConflictError, ForbiddenError, NotFoundError
from sahra.plans.models import MAX_MEMBER_COUNT, MAX_OPTION_COUNT


class PlanEndedError(NotFoundError):
    """The token is unknown, or the plan is closed and the caller is not a member."""

    code = "plan_ended"
    user_message = "Plan ended"


class PlanClosedError(ConflictError):
    code = "plan_closed"
    user_message = "This plan has ended, so it can't be changed."


class NotPlanCreatorError(ForbiddenError):
    code = "not_plan_creator"
    user_message = "Only the person who made this plan can do that."


class CreatorCannotLeaveError(ConflictError):
    code = "creator_cannot_leave"
    user_message = "You made this plan, so you can end it but not leave it."


class PlanIdConflictError(ConflictError):
    code = "plan_id_conflict"
    user_message = "This plan was already created. You'll find it in My nights."


class MemberLimitError(ConflictError):
    code = "plan_full"
    user_message = f"This plan is full. A plan holds up to {MAX_MEMBER_COUNT} people."


class OptionLimitError(ConflictError):
    code = "too_many_options"
    user_message = f"A plan holds up to {MAX_OPTION_COUNT} options. Remove one to add another."


class OptionNotFoundError(NotFoundError):
    code = "option_not_found"
    user_message = "That night is no longer in this plan."


class EventUnavailableError(ConflictError):
    code = "event_unavailable"
    user_message = "That night has ended or was cancelled. Pick another."


class EventTooFarAheadError(ConflictError):
    code = "event_too_far_ahead"
    user_message = "Pick a night in the next 30 days."


class BookingMismatchError(ConflictError):
    code = "booking_mismatch"
    user_message = "Only your own table at the winning venue can be added to this plan."
