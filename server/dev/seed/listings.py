"""Invented venues, events and offers. Ids derive from names and nights, so seeding repeats."""

import csv
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from pathlib import Path
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import MANAGER_ID, PENDING_MANAGER_ID
from dev.seed.offer_templates import OFFER_TEMPLATES, VENUE_WIDE_OFFER
from sahra.core.database import Base
from sahra.core.dubai_time import combine_dubai, get_night, get_night_start
from sahra.events.models import Event, EventStatus
from sahra.offers.models import Offer
from sahra.venues.models import Venue, VenueMember, VenueStatus

Row = dict[str, Any]

WEEKDAY_NAMES = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")
NIGHT_OFFSETS = range(-1, 15)
# These venues also have a history for results, and nights to the end of the booking period.
FEATURED_NIGHT_OFFSETS = range(-30, 31)
FEATURED_VENUE_NAMES = {
    "Copper Heron",
    "Saltwind Terrace",
    "Pearl Static",
    "Ninth Dune",
    "Tamr & Tonic",
    "Shamal & Salt",
}
VENUE_WIDE_OFFER_VENUE_NAMES = ("Tamr & Tonic", "Lantern Room", "Sable Oryx", "Paper Dhow")
PENDING_VENUE_NAME = "Ivory Compass"
COPPER_HERON_EVENT_TITLE = "Oud After Dark"


def read_csv(file_name: str) -> list[Row]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as csv_file:
        return list(csv.DictReader(csv_file))


VENUE_ROWS = read_csv("venues.csv")
NIGHT_ROWS = {row["title"]: row for row in read_csv("nights.csv")}


def derive_id(*parts: object) -> UUID:
    return uuid5(NAMESPACE_URL, "/".join(["sahra-seed", *map(str, parts)]))


def get_venue_id(name: str) -> UUID:
    return derive_id("venue", name)


def get_event_id(title: str, night: date) -> UUID:
    # The app picks the poster by the id's last hexadecimal digit.
    poster_index = int(NIGHT_ROWS[title]["poster"]) - 1
    return UUID(f"{derive_id('event', title, night).hex[:-1]}{poster_index:x}")


def get_offer_id(event_title: str, night: date, offer_title: str) -> UUID:
    return derive_id("offer", event_title, night, offer_title)


COPPER_HERON_ID = get_venue_id("Copper Heron")
PENDING_VENUE_ID = get_venue_id(PENDING_VENUE_NAME)


def build_venue(row: Row) -> Row:
    is_pending = row["name"] == PENDING_VENUE_NAME
    return row | {
        "id": get_venue_id(row["name"]),
        "lat": float(row["lat"]),
        "lng": float(row["lng"]),
        "status": VenueStatus.PENDING if is_pending else VenueStatus.ACTIVE,
    }


def list_nights(row: Row, current_night: date) -> Iterator[date]:
    offsets = FEATURED_NIGHT_OFFSETS if row["venue"] in FEATURED_VENUE_NAMES else NIGHT_OFFSETS
    for offset in offsets:
        night = current_night + timedelta(days=offset)
        if row["days"] == "daily" or WEEKDAY_NAMES[night.weekday()] in row["days"]:
            yield night


def build_event(row: Row, night: date) -> Row:
    starts_at = combine_dubai(night, time.fromisoformat(row["start"]))
    if starts_at < get_night_start(night):
        starts_at += timedelta(days=1)
    return {
        "id": get_event_id(row["title"], night),
        "venue_id": get_venue_id(row["venue"]),
        "title": row["title"],
        "kind": row["kind"],
        "performer": row["performer"] or None,
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=float(row["hours"])),
        "description": row["description"],
        "status": EventStatus.PUBLISHED,
    }


def build_event_offer(template_key: str, event: Row, night: date) -> Row:
    template = OFFER_TEMPLATES[template_key]
    duration = template.duration or event["ends_at"] - event["starts_at"]
    return template.build_columns() | {
        "id": get_offer_id(event["title"], night, template.title),
        "venue_id": event["venue_id"],
        "event_id": event["id"],
        "valid_from": event["starts_at"],
        "valid_to": event["starts_at"] + duration,
    }


def build_venue_wide_offer(venue_name: str, current_night: date) -> Row:
    """Return an offer for the current week, Monday to Sunday."""
    monday = current_night - timedelta(days=current_night.weekday())
    return VENUE_WIDE_OFFER.build_columns() | {
        "id": derive_id("offer", venue_name, monday),
        "venue_id": get_venue_id(venue_name),
        "event_id": None,
        "valid_from": get_night_start(monday),
        "valid_to": get_night_start(monday + timedelta(weeks=1)),
    }


def build_off_hours_offers(now: datetime) -> Iterator[Row]:
    """Give Copper Heron, whose door has a login, a valid offer while its night is not running."""
    night = get_night(now)
    events = [
        build_event(NIGHT_ROWS[COPPER_HERON_EVENT_TITLE], night + timedelta(days=offset))
        for offset in (-1, 0, 1)
    ]
    for previous_event, next_event in pairwise(events):
        if previous_event["ends_at"] <= now < next_event["starts_at"]:
            yield VENUE_WIDE_OFFER.build_columns() | {
                "id": derive_id("offer", "off-hours", next_event["id"]),
                "venue_id": COPPER_HERON_ID,
                "event_id": None,
                "valid_from": previous_event["ends_at"],
                "valid_to": next_event["starts_at"],
            }


async def insert_missing(session: AsyncSession, model: type[Base], rows: list[Row]) -> None:
    # render_nulls keeps rows with different NULL columns in one batch.
    statement = insert(model).on_conflict_do_nothing().execution_options(render_nulls=True)
    await session.execute(statement, rows)


async def seed_listings(session: AsyncSession, now: datetime) -> None:
    current_night = get_night(now)
    events = []
    offers = [build_venue_wide_offer(name, current_night) for name in VENUE_WIDE_OFFER_VENUE_NAMES]
    offers += build_off_hours_offers(now)
    for row in NIGHT_ROWS.values():
        for night in list_nights(row, current_night):
            event = build_event(row, night)
            events.append(event)
            offers += [build_event_offer(key, event, night) for key in row["offers"].split()]
    members = [
        {"venue_id": COPPER_HERON_ID, "profile_id": MANAGER_ID},
        {"venue_id": PENDING_VENUE_ID, "profile_id": PENDING_MANAGER_ID},
    ]

    await insert_missing(session, Venue, [build_venue(row) for row in VENUE_ROWS])
    await insert_missing(session, VenueMember, members)
    await insert_missing(session, Event, events)
    await insert_missing(session, Offer, offers)
