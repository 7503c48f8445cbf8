"""Messages between server processes, over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

import asyncpg
import structlog
from pydantic import TypeAdapter
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.database import open_connection
from sahra.core.errors import ServiceUnavailableError

CHANNEL = "sahra_realtime"
HEARTBEAT_INTERVAL_SECONDS = 10
HEARTBEAT_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 0.5
NOTIFY_STATEMENT = text(
    f"SELECT pg_notify('{CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Publication:
    """A frame for the sockets in `rooms`. NOTIFY carries under 8,000 bytes: send ids, no text."""

    rooms: Sequence[str]
    frame: Mapping[str, Any]


PUBLICATION_ADAPTER = TypeAdapter(Publication)


async def publish(session: AsyncSession, *publications: Publication) -> None:
    """Send `publications` to every process when the transaction of `session` commits."""
    if publications:
        payloads = [PUBLICATION_ADAPTER.dump_json(item).decode() for item in publications]
        await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})


async def listen_until_disconnected(
    database_url: str, on_publication: Callable[[Publication], None], on_connect: Callable[[], None]
) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        on_publication(PUBLICATION_ADAPTER.validate_json(str(payload)))

    connection = await open_connection(database_url)
    terminated = asyncio.get_running_loop().create_future()
    connection.add_termination_listener(terminated.set_result)
    try:
        await connection.add_listener(CHANNEL, handle_notification)
        on_connect()
        while not terminated.done():
            # A dropped network path raises no termination event; only a query detects it.
            await connection.execute("SELECT 1", timeout=HEARTBEAT_TIMEOUT_SECONDS)
            await asyncio.wait([terminated], timeout=HEARTBEAT_INTERVAL_SECONDS)
    finally:
        connection.terminate()


async def listen(
    database_url: str, on_publication: Callable[[Publication], None], on_connect: Callable[[], None]
) -> None:
    """Receive publications until cancelled. Those sent before an `on_connect` call may be lost."""
    while True:
        try:
            await listen_until_disconnected(database_url, on_publication, on_connect)
        except (
            OSError,
            ServiceUnavailableError,
            asyncpg.PostgresError,
            asyncpg.InterfaceError,
            asyncpg.InternalClientError,
        ) as error:
            logger.warning("listener_disconnected", reason=repr(error))
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
