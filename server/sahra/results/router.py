from fastapi import APIRouter

from sahra.core.dependencies import DatabaseSession, Now
from sahra.results.schemas import ResultPeriod, VenueResults
from sahra.results.service import get_venue_results
from sahra.venues.access import ManagedVenue

router = APIRouter(tags=["results"])


@router.get("/venues/{venue_id}/results")
async def read_venue_results(
    venue: ManagedVenue, session: DatabaseSession, now: Now, days: ResultPeriod = ResultPeriod.WEEK
) -> VenueResults:
    return await get_venue_results(session, venue_id=venue.id, period=days, now=now)
