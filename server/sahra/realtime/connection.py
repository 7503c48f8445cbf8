"""One client's WebSocket and its state."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass, field

from pydantic_core import to_json
from starlette.status import WS_1011_INTERNAL_ERROR
from starlette.websockets import WebSocket, WebSocketDisconnect, WebSocketState

from sahra.core.error_handlers import convert_exception
from sahra.core.errors import DomainError
from sahra.core.pubsub import Publication
from sahra.realtime.access import Room
from sahra.realtime.errors import TokenRefusedError

# The client must not reconnect with the same token after this close code.
TOKEN_REFUSED_CLOSE_CODE = 4401


def build_error_frame(error: DomainError, reference: Mapping[str, object]) -> dict[str, object]:
    return {**error.build_body(), **reference, "type": "error"}


@dataclass(eq=False, slots=True)
class Connection:
    websocket: WebSocket
    token: str | None = None
    rooms: dict[str, Room] = field(default_factory=dict)
    pending_publications: list[Publication] = field(default_factory=list)
    # Exists only while there is something to deliver, which keeps an idle socket small.
    delivery_task: asyncio.Task[None] | None = None

    @property
    def is_open(self) -> bool:
        websocket = self.websocket
        return websocket.application_state == websocket.client_state == WebSocketState.CONNECTED

    async def send_frame(self, frame: Mapping[str, object]) -> None:
        await self._send_message({"type": "websocket.send", "text": to_json(frame).decode()})

    async def close(self, close_code: int) -> None:
        await self._send_message({"type": "websocket.close", "code": close_code})

    async def report_exception(self, exception: Exception, reference: Mapping[str, object]) -> None:
        """Send an error frame. After a server fault, close: the client reconnects and refetches."""
        error = convert_exception(exception)
        await self.send_frame(build_error_frame(error, reference))
        if isinstance(error, TokenRefusedError):
            await self.close(TOKEN_REFUSED_CLOSE_CODE)
        elif error.status_code >= 500:
            await self.close(WS_1011_INTERNAL_ERROR)

    async def _send_message(self, message: dict[str, object]) -> None:
        if not self.is_open:
            return
        try:
            await self.websocket.send(message)
        except WebSocketDisconnect:
            # The peer is gone. `is_open` is now False, which ends the receive loop.
            self.pending_publications.clear()
