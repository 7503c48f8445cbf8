"""The development and end-to-end applications: the product with stand-ins handed in."""

from email.utils import format_datetime

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.clock import OffsetClock
from dev.control_routes import create_control_router
from dev.email_routes import create_email_router
from dev.senders import InMemoryEmailSender, InMemoryPushSender, PrintingEmailSender
from sahra.app import create_app
from sahra.core.clock import Clock, SystemClock
from sahra.core.settings import Settings
from sahra.notifications.push import OutboxPushSender


class DateHeaderMiddleware:
    """Sets the Date header from the injected clock, since the app corrects its own from it."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_date(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(raw=list(message["headers"]))
                headers["Date"] = format_datetime(self.clock.get_now(), usegmt=True)
                message = {**message, "headers": headers.raw}
            await send(message)

        await self.app(scope, receive, send_with_date)


def wrap_for_preview(app: FastAPI) -> ASGIApp:
    """Wrap the whole application, so that a 500 response also has the CORS headers."""
    return CORSMiddleware(
        DateHeaderMiddleware(app, app.state.context.clock),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "ETag", "Retry-After"],
    )


def create_development_app(settings: Settings) -> FastAPI:
    email_sender = PrintingEmailSender()
    app = create_app(settings, email_sender, InMemoryPushSender(), SystemClock())
    app.include_router(create_email_router(email_sender))
    return app


def create_e2e_app(settings: Settings) -> FastAPI:
    """Jobs run only on POST /dev/jobs, so that no test depends on their timing."""
    email_sender, clock = InMemoryEmailSender(), OffsetClock()
    app = create_app(settings, email_sender, OutboxPushSender(), clock, jobs=[])
    app.include_router(create_email_router(email_sender))
    app.include_router(create_control_router(clock, email_sender))
    return app
