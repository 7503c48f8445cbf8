"""`python -m dev`: the development server."""

import argparse
import asyncio
import logging
import signal
import socket
import sys
from types import FrameType

import asyncpg
import uvicorn
from fastapi import FastAPI

from dev.app import create_development_app, create_e2e_app, wrap_for_preview
from dev.database import create_temporary_database, prepare_database
from dev.seeding import seed_database
from dev.settings import DevelopmentEnvironment, create_development_settings
from sahra.core.errors import ServiceUnavailableError
from sahra.core.logging import configure_logging
from sahra.core.uvicorn_options import UVICORN_OPTIONS


class GracefulServer(uvicorn.Server):
    """Never force-exits: under `npm run dev`, one Ctrl-C delivers SIGINT twice."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000, help="0 selects a free port")
    parser.add_argument(
        "--e2e",
        action="store_true",
        help="use an empty temporary database, and add the /dev control routes",
    )
    return parser.parse_args()


async def serve_app(app: FastAPI, listener: socket.socket, local_url: str) -> None:
    options = {**UVICORN_OPTIONS, "timeout_graceful_shutdown": 2}
    config = uvicorn.Config(wrap_for_preview(app), log_config=None, date_header=False, **options)
    # uvicorn restores these handlers when it stops; a late signal must not interrupt the clean-up.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, signal.SIG_IGN)
    print(f"API listening on {local_url} (emails at {local_url}/dev/emails)", flush=True)
    await GracefulServer(config).serve([listener])


async def run_server(listener: socket.socket, is_e2e: bool) -> None:
    environment = DevelopmentEnvironment()
    local_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    public_url = environment.public_url or local_url
    if is_e2e:
        async with create_temporary_database("sahra_e2e") as database_url:
            print(f"Database: {database_url}", flush=True)
            app = create_e2e_app(create_development_settings(database_url, public_url))
            await serve_app(app, listener, local_url)
    else:
        await prepare_database(environment.database_url)
        settings = create_development_settings(environment.database_url, public_url)
        app = create_development_app(settings)
        await seed_database(app.state.context)
        await serve_app(app, listener, local_url)


def main() -> None:
    arguments = parse_arguments()
    configure_logging(logging.WARNING)
    try:
        listener = socket.create_server((arguments.host, arguments.port))
    except OSError as error:
        sys.exit(f"Cannot listen on port {arguments.port}: {error.strerror}. Free that port.")
    # Accepted sockets inherit this; asyncio sets it only on listeners that it creates.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    try:
        asyncio.run(run_server(listener, arguments.e2e))
    except (ServiceUnavailableError, asyncpg.InsufficientPrivilegeError) as error:
        reason = " ".join(str(error.__cause__ or error).split())
        sys.exit(
            f"Cannot use PostgreSQL ({reason}). Start it, or set DATABASE_URL in .env to "
            "postgresql://USER:PASSWORD@HOST/sahra_dev with a user who may create databases."
        )


if __name__ == "__main__":
    main()
