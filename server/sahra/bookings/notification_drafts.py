"""Who is notified of each booking change, and in which words."""

from uuid import UUID

from sahra.bookings.access import BookingRecord
from sahra.bookings.models import Booking, BookingSide, BookingStatus, Message
from sahra.core.dubai_time import format_day_and_time, to_dubai
from sahra.events.models import Event
from sahra.notifications.schemas import NotificationDraft, NotificationKind

MAX_EXCERPT_LENGTH = 140
URL_PREFIXES = {BookingSide.GUEST: "/booking", BookingSide.VENUE: "/venue/booking"}

# The side that is notified of each status, and the title.
STATUS_TITLES = {
    BookingStatus.REQUESTED: (BookingSide.VENUE, "{guest} asked for a table at {venue}"),
    BookingStatus.CONFIRMED: (BookingSide.GUEST, "{venue} confirmed your table"),
    BookingStatus.DECLINED: (BookingSide.GUEST, "{venue} couldn’t take your booking"),
    BookingStatus.CANCELLED: (BookingSide.VENUE, "{guest} cancelled at {venue}"),
    BookingStatus.ARRIVED: (BookingSide.GUEST, "Welcome to {venue}"),
    BookingStatus.NO_SHOW: (BookingSide.GUEST, "{venue} missed you"),
}


def format_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"


def format_booking_time(booking: Booking) -> str:
    """Return an absolute time, because a notification may be read on a later day."""
    if booking.night == booking.date:
        return format_day_and_time(booking.starts_at)
    night = booking.night
    return f"{night:%a} {night.day} {night:%b} night, {to_dubai(booking.starts_at):%a %H:%M}"


def describe_table(booking: Booking) -> str:
    return f"Table for {booking.party_size}, {format_booking_time(booking)}."


def build_drafts(
    record: BookingRecord,
    *,
    side: BookingSide,
    kind: NotificationKind,
    title: str,
    body: str,
    actor_id: UUID | None,
) -> list[NotificationDraft]:
    return [
        NotificationDraft(
            profile_id=profile_id,
            kind=kind,
            title=title,
            body=body,
            url=f"{URL_PREFIXES[side]}/{record.booking.id}",
            booking_id=record.booking.id,
            actor_id=actor_id,
        )
        for profile_id in record.list_profile_ids(side)
    ]


def build_status_drafts(record: BookingRecord, actor_id: UUID | None) -> list[NotificationDraft]:
    booking = record.booking
    is_request = booking.status == BookingStatus.REQUESTED
    side, title = STATUS_TITLES[booking.status]
    body = describe_table(booking)
    if quoted_text := booking.note if is_request else booking.decline_reason:
        body += f" “{format_excerpt(quoted_text)}”"
    if booking.status == BookingStatus.NO_SHOW:
        body += " It’s now marked as a no-show."
    return build_drafts(
        record,
        side=side,
        kind=NotificationKind.BOOKING_REQUEST if is_request else NotificationKind.BOOKING_STATUS,
        title=title.format(guest=record.guest_name, venue=record.venue_name),
        body=body,
        actor_id=actor_id,
    )


def build_message_drafts(record: BookingRecord, message: Message) -> list[NotificationDraft]:
    is_from_guest = message.side == BookingSide.GUEST
    return build_drafts(
        record,
        side=BookingSide.VENUE if is_from_guest else BookingSide.GUEST,
        kind=NotificationKind.BOOKING_MESSAGE,
        title=f"Message from {record.guest_name if is_from_guest else record.venue_name}",
        body=format_excerpt(message.body),
        actor_id=message.sender_id,
    )


def build_event_change_drafts(
    record: BookingRecord, event: Event, *, is_cancelled: bool, actor_id: UUID | None
) -> list[NotificationDraft]:
    body = f"{describe_table(record.booking)} Keep it, or cancel in one tap."
    if not is_cancelled:
        body = f"It now starts {format_day_and_time(event.starts_at)}. {body}"
    return build_drafts(
        record,
        side=BookingSide.GUEST,
        kind=NotificationKind.BOOKING_STATUS,
        title=f"{record.venue_name} {'cancelled' if is_cancelled else 'moved'} {event.title}",
        body=body,
        actor_id=actor_id,
    )
