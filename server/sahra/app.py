"""The application factory."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from sahra.accounts.router import router as accounts_router
from sahra.bookings.router import router as bookings_router
from sahra.core.clock import Clock
from sahra.core.context import AppContext
from sahra.core.database import create_engine
from sahra.core.email import EmailSender
from sahra.core.error_handlers import add_error_handlers
from sahra.core.jobs import Job
from sahra.core.middleware import BodyLimitMiddleware, NoStoreMiddleware, RequestLogMiddleware
from sahra.core.router import router as core_router
from sahra.core.schemas import Refusal
from sahra.core.settings import Settings
from sahra.door.router import router as door_router
from sahra.jobs import JOBS, schedule_jobs
from sahra.listings.router import router as listings_router
from sahra.notifications.push import PUSH_SENDER_KEY, PushSender
from sahra.notifications.router import router as notifications_router
from sahra.offers.router import router as offers_router
from sahra.plans.router import router as plans_router
from sahra.realtime.hub import Hub
from sahra.realtime.router import router as realtime_router
from sahra.redemptions.router import router as redemptions_router
from sahra.results.router import router as results_router
from sahra.venues.router import router as venues_router
from sahra.workflows.account_router import router as account_workflow_router
from sahra.workflows.event_router import router as event_workflow_router

# Routes are matched in order, so the busiest routers come first.
ROUTERS = [
    listings_router,
    bookings_router,
    notifications_router,
    accounts_router,
    account_workflow_router,
    redemptions_router,
    door_router,
    plans_router,
    venues_router,
    offers_router,
    event_workflow_router,
    results_router,
    realtime_router,
    core_router,
]


def create_app(
    settings: Settings,
    email_sender: EmailSender,
    push_sender: PushSender,
    clock: Clock,
    *,
    jobs: Sequence[Job] = JOBS,
) -> FastAPI:
    engine = create_engine(settings.database_url, settings.database_pool_size)
    session_factory = async_sessionmaker(
        engine, expire_on_commit=False, info={PUSH_SENDER_KEY: push_sender}
    )
    context = AppContext(settings, clock, email_sender, engine, session_factory)
    hub = Hub(context)

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        async with hub.receive_publications(), schedule_jobs(context, jobs):
            structlog.get_logger().info("server_started")
            yield
        await engine.dispose()

    app = FastAPI(
        title="Sahra",
        version="1.0.0",
        lifespan=run_background_tasks,
        openapi_url=None,
        redirect_slashes=False,
        responses={"4XX": {"model": Refusal, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    app.state.hub = hub
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    for router in ROUTERS:
        app.include_router(router)
    return app
