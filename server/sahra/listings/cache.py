"""A per-process cache of encoded listing responses."""

import asyncio
import gzip
import hashlib
from dataclasses import dataclass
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


@dataclass(frozen=True)
class CacheEntry:
    """Concurrent requests await one task, so they share its query and also its failure."""

    task: asyncio.Task[EncodedListings]
    created_at: datetime

    def is_usable(self, now: datetime) -> bool:
        has_failed = self.task.done() and (self.task.cancelled() or self.task.exception())
        # The absolute value also expires an entry after the clock was set back.
        return abs(now - self.created_at) < MAX_AGE and not has_failed


async def encode_listings(
    context: AppContext, listing_filter: ListingFilter, now: datetime
) -> EncodedListings:
    async with context.session_factory() as session:
        items = await list_events(session, listing_filter, now=now)
    body = to_json({"items": items, "nextCursor": None})
    return EncodedListings(
        body=body,
        gzipped_body=await asyncio.to_thread(gzip.compress, body, GZIP_LEVEL, mtime=0),
        # Weak, because the plain and gzipped bodies share it. Equal in every process.
        etag=f'W/"{hashlib.sha256(body).hexdigest()[:32]}"',
    )


async def get_encoded_listings(
    context: AppContext, listing_filter: ListingFilter
) -> EncodedListings:
    entries: dict[ListingFilter, CacheEntry] = context.caches.setdefault("listings", {})
    now = context.clock.get_now()

    # Reinserting keeps the dictionary ordered from least to most recently used.
    entry = entries.pop(listing_filter, None)
    if entry is None or not entry.is_usable(now):
        entry = CacheEntry(asyncio.create_task(encode_listings(context, listing_filter, now)), now)
    entries[listing_filter] = entry
    if len(entries) > MAX_ENTRY_COUNT:
        del entries[next(iter(entries))]

    # A cancelled request must not cancel the task for the others.
    return await asyncio.shield(entry.task)
