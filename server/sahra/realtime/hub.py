"""Routes the publications of all processes to the sockets of this one."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from starlette.status import WS_1013_TRY_AGAIN_LATER

from sahra.core.context import AppContext
from sahra.core.database import CONNECT_TIMEOUT_SECONDS
from sahra.core.errors import ForbiddenError
from sahra.core.pubsub import Publication, listen
from sahra.realtime.access import Room, load_identity
from sahra.realtime.connection import Connection, build_error_frame
from sahra.realtime.delivery import prepare_delivery

MAX_PENDING_PUBLICATIONS = 1000


class Hub:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._connections_by_room: dict[str, set[Connection]] = {}

    @asynccontextmanager
    async def receive_publications(self) -> AsyncIterator[None]:
        """Listen for the duration of the block. Starts even while the database is down."""
        connected = asyncio.get_running_loop().create_future()

        def handle_connect() -> None:
            if not connected.done():
                connected.set_result(None)
            self._request_refetch()

        database_url = self._context.settings.database_url
        listener = asyncio.create_task(listen(database_url, self._dispatch, handle_connect))
        await asyncio.wait([connected], timeout=CONNECT_TIMEOUT_SECONDS)
        try:
            yield
        finally:
            listener.cancel()
            await asyncio.wait([listener])

    def join_room(self, connection: Connection, room: Room) -> None:
        connection.rooms[room.name] = room
        self._connections_by_room.setdefault(room.name, set()).add(connection)

    def leave_room(self, connection: Connection, room: Room) -> None:
        if connection.rooms.pop(room.name, None):
            connections = self._connections_by_room[room.name]
            connections.remove(connection)
            if not connections:
                del self._connections_by_room[room.name]

    async def remove_connection(self, connection: Connection) -> None:
        for room in list(connection.rooms.values()):
            self.leave_room(connection, room)
        connection.pending_publications.clear()
        if connection.delivery_task:
            await connection.delivery_task

    def _request_refetch(self) -> None:
        """Tell every client that publications may have been missed while LISTEN was down."""
        for connection in set().union(*self._connections_by_room.values()):
            self._enqueue(connection, Publication(list(connection.rooms), {"type": "refetch"}))

    def _dispatch(self, publication: Publication) -> None:
        subscribers = (self._connections_by_room.get(name, ()) for name in publication.rooms)
        for connection in set().union(*subscribers):
            self._enqueue(connection, publication)

    def _enqueue(self, connection: Connection, publication: Publication) -> None:
        if len(connection.pending_publications) < MAX_PENDING_PUBLICATIONS:
            connection.pending_publications.append(publication)
        if connection.delivery_task is None:
            connection.delivery_task = asyncio.create_task(self._deliver_pending(connection))

    async def _deliver_pending(self, connection: Connection) -> None:
        """Deliver in order. Each connection has its own task, so a slow client delays no other."""
        try:
            while connection.pending_publications and connection.is_open:
                publications, connection.pending_publications = connection.pending_publications, []
                if len(publications) < MAX_PENDING_PUBLICATIONS:
                    await self._deliver_batch(connection, publications)
                else:
                    # Some were dropped. The client refetches when it reconnects.
                    await connection.close(WS_1013_TRY_AGAIN_LATER)
        except Exception as exception:
            await connection.report_exception(exception, {})
        finally:
            connection.delivery_task = None

    async def _deliver_batch(self, connection: Connection, publications: list[Publication]) -> None:
        assert connection.token is not None, "only an authenticated connection joins rooms"
        async with self._context.session_factory() as session:
            identity = await load_identity(session, self._context, connection.token)
            delivery = await prepare_delivery(
                session, identity, dict(connection.rooms), publications
            )
        for room in delivery.revoked_rooms:
            self.leave_room(connection, room)
            reference = {"room": room.kind, "id": room.id}
            await connection.send_frame(build_error_frame(ForbiddenError(), reference))
        for frame in delivery.frames:
            await connection.send_frame(frame)
