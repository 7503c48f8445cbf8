from datetime import timedelta

from sqlalchemy import select

from sahra.bookings.models import Booking, ChatReport, Message
from sahra.bookings.purge import cancel_open_bookings, purge_profile_data


async def test_cancels_upcoming_bookings_and_notifies_their_venue(
    session, create_booking, guest, manager, clock, push_sender
):
    now = clock.get_now()
    bookings = [
        await create_booking(manager.venue, guest),
        await create_booking(manager.venue, guest, status="confirmed"),
        await create_booking(manager.venue, guest, starts_at=now - timedelta(days=1)),
        await create_booking(manager.venue),
    ]

    await cancel_open_bookings(session, guest.id, now)
    await session.commit()

    statuses = [booking.status for booking in bookings]
    assert statuses == ["cancelled", "cancelled", "requested", "requested"]
    assert [profile_id for profile_id, _, _ in push_sender.pushes] == [manager.profile.id] * 2


async def test_purge_erases_the_text_and_keeps_the_booking(
    session, create_booking, create_message, guest, clock
):
    booking = await create_booking(
        profile=guest, status="declined", note="Maya’s birthday", decline_reason="Sorry, Nadia"
    )
    await create_message(booking, side="guest")
    await create_message(booking, side="venue")
    session.add(
        ChatReport(
            booking_id=booking.id, reporter_id=guest.id, reason="Spam", reported_at=clock.get_now()
        )
    )

    await purge_profile_data(session, guest.id)

    rows = await session.execute(select(Booking.status, Booking.note, Booking.decline_reason))
    assert rows.all() == [("declined", "", None)]
    assert (await session.scalars(select(Message))).all() == []
    assert (await session.scalars(select(ChatReport))).all() == []


async def test_purge_of_a_manager_keeps_the_messages_of_the_guest(
    session, booking, create_message, manager
):
    await create_message(booking, side="guest")
    await create_message(booking, side="venue", sender=manager.profile)

    await purge_profile_data(session, manager.profile.id)

    assert (await session.scalars(select(Message.side))).all() == ["guest"]
