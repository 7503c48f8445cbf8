import asyncio

from fastapi import APIRouter, WebSocket
from starlette.status import WS_1008_POLICY_VIOLATION

from sahra.core.context import AppContext
from sahra.core.dependencies import read_context
from sahra.realtime.commands import execute_frame
from sahra.realtime.connection import Connection
from sahra.realtime.frames import get_frame_reference, parse_frame
from sahra.realtime.hub import Hub

AUTH_TIMEOUT_SECONDS = 10

router = APIRouter()


async def answer_frame(
    context: AppContext, hub: Hub, connection: Connection, text: str | None
) -> None:
    reference: dict[str, object] = {}
    try:
        frame = parse_frame(text)
        reference = get_frame_reference(frame)
        await connection.send_frame(await execute_frame(context, hub, connection, frame))
    except Exception as exception:
        await connection.report_exception(exception, reference)


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    context = read_context(websocket)
    hub: Hub = websocket.app.state.hub
    connection = Connection(websocket)
    await websocket.accept()
    auth_deadline = asyncio.get_running_loop().time() + AUTH_TIMEOUT_SECONDS
    try:
        while connection.is_open:
            async with asyncio.timeout_at(None if connection.token else auth_deadline):
                message = await websocket.receive()
            if message["type"] == "websocket.receive":
                await answer_frame(context, hub, connection, message.get("text"))
    except TimeoutError:
        await connection.close(WS_1008_POLICY_VIOLATION)
    finally:
        await hub.remove_connection(connection)
