import re
from uuid import UUID

from fastapi import APIRouter, Request, Response

from sahra.core.dependencies import DatabaseSession, Now, read_context
from sahra.core.schemas import Page
from sahra.listings.cache import EncodedListings, get_encoded_listings
from sahra.listings.query_string import build_openapi_parameters, parse_listing_filter
from sahra.listings.schemas import EventDetail, Listing, OfferDetail, VenueDetail
from sahra.listings.service import (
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
    openapi_extra={"parameters": build_openapi_parameters()},
)
async def list_public_events(request: Request) -> Response:
    """All listings of a slot (tonight by default) or a night, by venue and start, in one page.

    `includeLive` adds the events that are running now.
    """
    listing_filter = parse_listing_filter(request.scope["query_string"])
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
