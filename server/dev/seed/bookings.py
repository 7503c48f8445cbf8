"""Copper Heron's bookings from 30 nights ago to next week, and Nadia's bookings and chats."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import GUEST_IDS, MANAGER_ID, NADIA_ID
from dev.seed.listings import (
    COPPER_HERON_EVENT_TITLE,
    NIGHT_ROWS,
    Row,
    build_event,
    derive_id,
    insert_missing,
)
from sahra.bookings.models import Booking, BookingSide, BookingStatus, Message
from sahra.bookings.transitions import NO_SHOW_DELAY
from sahra.core.dubai_time import combine_dubai, get_night, get_night_start, to_dubai

MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)
TABLE_TIMES = ("21:00", "21:00", "21:30", "22:00", "22:00", "22:30", "23:00", "23:30", "00:00")
# Typical bookings of one night, Monday first.
BOOKING_COUNT_BY_WEEKDAY = (8, 17, 13, 22, 26, 31, 14)
PAST_STATUS_WEIGHTS = {
    BookingStatus.ARRIVED: 80,
    BookingStatus.CANCELLED: 9,
    BookingStatus.NO_SHOW: 6,
    BookingStatus.DECLINED: 5,
}
# (time, party size, minutes from that time to the arrival), in the order of GUEST_IDS.
CURRENT_NIGHT_TABLES = (
    *[("21:30", 2, 25), ("22:00", 5, 4), ("22:00", 3, 9), ("21:30", 4, 6), ("21:00", 6, 8)],
    *[("21:00", 2, -3), ("21:00", 4, 2), ("21:00", 3, 12), ("21:00", 5, 5), ("21:30", 2, -4)],
    *[("21:30", 4, 1), ("21:30", 4, 3), ("23:00", 2, 5), ("23:00", 6, 0), ("23:00", 4, 11)],
    *[("23:30", 2, 7), ("23:30", 3, -2), ("00:00", 4, 6), ("00:30", 2, 3)],
)
# (time, party size, minutes since the request, note)
WAITING_REQUESTS = (
    ("22:30", 6, 12, "Somewhere quiet if possible. One of us uses a wheelchair."),
    ("23:00", 2, 4, ""),
    ("23:30", 8, 1, ""),
)


def build_booking(
    event_title: str, night: date, table_time: str, profile_id: UUID, party_size: int, now: datetime
) -> Row:
    """Return a request that was made six hours before its time or before now."""
    event = build_event(NIGHT_ROWS[event_title], night)
    starts_at = combine_dubai(night, time.fromisoformat(table_time))
    if starts_at < get_night_start(night):
        starts_at += DAY
    created_at = min(starts_at, now) - timedelta(hours=6)
    return {
        "id": derive_id("booking", event_title, night, profile_id),
        "venue_id": event["venue_id"],
        "event_id": event["id"],
        "event_starts_at": event["starts_at"],
        "profile_id": profile_id,
        "date": to_dubai(starts_at).date(),
        "time": to_dubai(starts_at).time(),
        "party_size": party_size,
        "note": "",
        "status": BookingStatus.REQUESTED,
        "decline_reason": None,
        "created_at": created_at,
        "updated_at": created_at,
        "confirmed_at": None,
        "arrived_at": None,
    }


def get_starts_at(booking: Row) -> datetime:
    return combine_dubai(booking["date"], booking["time"])


def apply_status(booking: Row, status: BookingStatus, arrival_delay: timedelta = 5 * MINUTE) -> Row:
    answered_at = booking["created_at"] + 3 * MINUTE
    updated_at = {
        BookingStatus.CANCELLED: answered_at + 90 * MINUTE,
        BookingStatus.ARRIVED: get_starts_at(booking) + arrival_delay,
        BookingStatus.NO_SHOW: get_starts_at(booking) + NO_SHOW_DELAY,
    }.get(status, answered_at)
    is_declined = status == BookingStatus.DECLINED
    return booking | {
        "status": status,
        "updated_at": updated_at,
        "confirmed_at": None if is_declined else answered_at,
        "decline_reason": "Fully booked" if is_declined else None,
        "arrived_at": updated_at if status == BookingStatus.ARRIVED else None,
    }


def build_other_night(night: date, now: datetime) -> Iterator[Row]:
    random = Random(night.toordinal())
    is_past = night < get_night(now)
    typical_count = BOOKING_COUNT_BY_WEEKDAY[night.weekday()]
    booking_count = typical_count + random.randint(-3, 3) if is_past else typical_count // 6
    # The first guests are left for the tables and requests that the night gets when it is current.
    guest_ids = GUEST_IDS if is_past else GUEST_IDS[30:]
    for profile_id in random.sample(guest_ids, booking_count):
        party_size = random.choice((2, 2, 2, 3, 4, 4, 5, 6, 8))
        booking = build_booking(
            COPPER_HERON_EVENT_TITLE, night, random.choice(TABLE_TIMES), profile_id, party_size, now
        )
        [status] = random.choices(list(PAST_STATUS_WEIGHTS), list(PAST_STATUS_WEIGHTS.values()))
        yield apply_status(booking, status if is_past else BookingStatus.CONFIRMED)


def build_current_night(now: datetime) -> Iterator[Row]:
    night = get_night(now)
    for profile_id, table in zip(GUEST_IDS, CURRENT_NIGHT_TABLES, strict=False):
        table_time, party_size, delay_minutes = table
        booking = build_booking(
            COPPER_HERON_EVENT_TITLE, night, table_time, profile_id, party_size, now
        )
        arrived = apply_status(booking, BookingStatus.ARRIVED, delay_minutes * MINUTE)
        has_arrived = arrived["arrived_at"] <= now
        yield arrived if has_arrived else apply_status(booking, BookingStatus.CONFIRMED)
    booking = build_booking(COPPER_HERON_EVENT_TITLE, night, "22:00", GUEST_IDS[19], 2, now)
    yield apply_status(booking, BookingStatus.CANCELLED)
    # Every other table has arrived by then, and the door needs one to mark.
    if now >= combine_dubai(night + DAY, time(0, 30)):
        booking = build_booking(COPPER_HERON_EVENT_TITLE, night, "05:30", GUEST_IDS[23], 2, now)
        yield apply_status(booking, BookingStatus.CONFIRMED)


def build_waiting_requests(night: date, now: datetime) -> Iterator[Row]:
    for profile_id, request in zip(GUEST_IDS[20:], WAITING_REQUESTS, strict=False):
        table_time, party_size, age_minutes, note = request
        created_at = now - age_minutes * MINUTE
        booking = build_booking(
            COPPER_HERON_EVENT_TITLE, night, table_time, profile_id, party_size, now
        )
        yield booking | {"note": note, "created_at": created_at, "updated_at": created_at}


def build_message(booking: Row, side: BookingSide, body: str, sent_at: datetime) -> Row:
    return {
        "id": derive_id("message", booking["id"], body),
        "booking_id": booking["id"],
        "sender_id": booking["profile_id"] if side == BookingSide.GUEST else MANAGER_ID,
        "side": side,
        "body": body,
        "sent_at": sent_at,
        "read_at": sent_at + MINUTE,
    }


async def mark_overdue_tables_arrived(session: AsyncSession, now: datetime) -> None:
    """Keep an earlier run's invented guests from becoming no-shows, each with an email."""
    await session.execute(
        update(Booking)
        .where(
            Booking.profile_id.in_(GUEST_IDS),
            Booking.status == BookingStatus.CONFIRMED,
            Booking.starts_at <= now - NO_SHOW_DELAY,
        )
        .values(
            status=BookingStatus.ARRIVED, arrived_at=Booking.starts_at, updated_at=Booking.starts_at
        )
    )


async def seed_bookings(session: AsyncSession, now: datetime) -> None:
    await mark_overdue_tables_arrived(session, now)
    current_night = get_night(now)
    # Requests wait only while their time is ahead, so late in the night they are for the next.
    is_late = now >= combine_dubai(current_night, time(22, 30))
    open_night = current_night + DAY if is_late else current_night

    requests = list(build_waiting_requests(open_night, now))
    nadia_table = apply_status(
        build_booking(COPPER_HERON_EVENT_TITLE, open_night, "22:30", NADIA_ID, 4, now)
        | {
            "created_at": now - 9 * MINUTE,
            "note": "It’s Maya’s birthday. Near the band if you can.",
        },
        BookingStatus.CONFIRMED,
    )
    bookings = [
        *requests,
        *build_current_night(now),
        nadia_table,
        build_booking("Citrus Table", current_night + DAY, "13:00", NADIA_ID, 6, now),
    ]
    for event_title, day_count in (("Rosé Hour", 3), ("Side B Sessions", 7)):
        night = current_night - day_count * DAY
        booking = build_booking(event_title, night, "21:30", NADIA_ID, 3, now)
        bookings.append(apply_status(booking, BookingStatus.ARRIVED))
    for offset in (*range(-30, 0), *range(1, 7)):
        bookings += build_other_night(current_night + offset * DAY, now)

    offer = (
        "You’re on the terrace, two tables from the stage. Shall we bring a candle with dessert?"
    )
    question = "Could we be nine if a friend lands in time?"
    messages = [
        build_message(nadia_table, BookingSide.VENUE, offer, now - 5 * MINUTE),
        build_message(
            nadia_table, BookingSide.GUEST, "Yes please. See you at 22:30.", now - 3 * MINUTE
        ),
        build_message(requests[-1], BookingSide.GUEST, question, now) | {"read_at": None},
    ]
    await insert_missing(session, Booking, bookings)
    await insert_missing(session, Message, messages)
