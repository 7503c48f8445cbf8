"""A per-process cache of encoded listing responses."""

import asyncio
import gzip
import hashlib
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from pydantic_core import to_json

from sahra.core.context import AppContext
from sahra.listings.service import ListingFilter, list_events

# The API promises listings that are at most 2 seconds stale.
MAX_AGE = timedelta(seconds=1.8)
MAX_ENTRY_COUNT = 64
GZIP_LEVEL = 6


@dataclass(frozen=True)
class EncodedListings:
    body: bytes
    gzipped_body: bytes
    etag: str
    queried_at: datetime

    def is_fresh(self, now: datetime) -> bool:
        # The absolute value also expires an entry after the clock was set back.
        return abs(now - self.queried_at) < MAX_AGE


@dataclass
class CacheEntry:
    listings: EncodedListings | None = None
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


async def encode_listings(context: AppContext, listing_filter: ListingFilter) -> EncodedListings:
    now = context.clock.get_now()
    async with context.session_factory() as session:
        items = await list_events(session, listing_filter, now=now)
    body = to_json({"items": items, "nextCursor": None})
    return EncodedListings(
        body=body,
        gzipped_body=await asyncio.to_thread(gzip.compress, body, GZIP_LEVEL, mtime=0),
        # Weak, because the plain and gzipped bodies share it. Equal in every process.
        etag=f'W/"{hashlib.sha256(body).hexdigest()[:32]}"',
        queried_at=now,
    )


async def get_encoded_listings(
    context: AppContext, listing_filter: ListingFilter
) -> EncodedListings:
    """Return fresh listings. Concurrent requests for a stale entry share one query."""
    entries: dict[ListingFilter, CacheEntry] = context.caches.setdefault(
        "listings", defaultdict(CacheEntry)
    )
    entry = entries[listing_filter]
    if len(entries) > MAX_ENTRY_COUNT:
        del entries[next(iter(entries))]

    now = context.clock.get_now()
    async with entry.lock:
        if entry.listings is None or not entry.listings.is_fresh(now):
            entry.listings = await encode_listings(context, listing_filter)
        return entry.listings
