"""The socket frames of bookings, and the rooms that receive them."""

from datetime import datetime
from uuid import UUID

from sahra.bookings.models import Booking, BookingSide
from sahra.core.pubsub import Publication


def list_participant_rooms(booking: Booking) -> list[str]:
    return [f"booking:{booking.id}", f"venue:{booking.venue_id}", f"profile:{booking.profile_id}"]


def build_status_publication(booking: Booking) -> Publication:
    return Publication(
        rooms=[*list_participant_rooms(booking), f"door:{booking.venue_id}"],
        frame={
            "type": "booking.status",
            "bookingId": booking.id,
            "venueId": booking.venue_id,
            "status": booking.status,
        },
    )


def build_message_publication(booking: Booking, message_id: UUID) -> Publication:
    return Publication(
        rooms=list_participant_rooms(booking),
        frame={"type": "message", "bookingId": booking.id, "messageId": message_id},
    )


def build_read_publication(
    booking: Booking, *, reader_side: BookingSide, sequence: int, read_at: datetime
) -> Publication:
    return Publication(
        rooms=list_participant_rooms(booking),
        frame={
            "type": "message.read",
            "bookingId": booking.id,
            "readerSide": reader_side,
            "sequence": sequence,
            "readAt": read_at.isoformat(),
        },
    )
