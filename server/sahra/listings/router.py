import re
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from sahra.core.dependencies import DatabaseSession, Now, read_context
from sahra.core.errors import InvalidInputError
from sahra.core.schemas import CalendarDate, Page
from sahra.events.models import EventKind
from sahra.listings.cache import EncodedListings, get_encoded_listings
from sahra.listings.schemas import EventDetail, EventSlot, Listing, OfferDetail, VenueDetail
from sahra.listings.service import (
    ListingFilter,
    get_event_detail,
    get_offer_detail,
    get_venue_detail,
)

# Matches gzip in Accept-Encoding unless its quality value is 0.
ACCEPTS_GZIP = re.compile(r"gzip(?!\s*;\s*q=0(\.0*)?\s*(,|$))")

router = APIRouter(tags=["listings"])


def build_listings_response(request: Request, listings: EncodedListings) -> Response:
    # no-cache makes clients revalidate, so the Date header can correct their clocks.
    headers = {"ETag": listings.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
    if listings.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)

    body = listings.body
    if ACCEPTS_GZIP.search(request.headers.get("Accept-Encoding", "")):
        body = listings.gzipped_body
        headers["Content-Encoding"] = "gzip"
    return Response(body, media_type="application/json", headers=headers)


@router.get(
    "/events",
    response_model=Page[Listing],
    responses={304: {"description": "The listings match If-None-Match."}},
)
async def list_public_events(
    request: Request,
    slot: EventSlot | None = None,
    night: CalendarDate | None = None,
    kind: EventKind | None = None,
    include_live: Annotated[bool, Query(alias="includeLive")] = False,
) -> Response:
    """All listings of a slot (tonight by default) or a night, by venue and start, in one page.

    `includeLive` adds the events that are running now.
    """
    if slot and night:
        raise InvalidInputError(
            f"slot={slot} and night={night} are mutually exclusive",
            fields={"night": "Choose a slot or a night, not both."},
        )
    listing_filter = ListingFilter(night or slot or EventSlot.TONIGHT, kind, include_live)
    listings = await get_encoded_listings(read_context(request), listing_filter)
    return build_listings_response(request, listings)


@router.get("/events/{event_id}")
async def read_public_event(event_id: UUID, session: DatabaseSession, now: Now) -> EventDetail:
    return await get_event_detail(session, event_id=event_id, now=now)


@router.get("/venues/{venue_id}")
async def read_public_venue(venue_id: UUID, session: DatabaseSession, now: Now) -> VenueDetail:
    return await get_venue_detail(session, venue_id=venue_id, now=now)


@router.get("/offers/{offer_id}")
async def read_public_offer(offer_id: UUID, session: DatabaseSession) -> OfferDetail:
    return await get_offer_detail(session, offer_id=offer_id)
