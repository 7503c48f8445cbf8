"""The application factory."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from importlib import import_module
from pathlib import Path

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from sahra.core.clock import Clock
from sahra.core.context import AppContext
from sahra.core.database import create_engine
from sahra.core.email import EmailSender
from sahra.core.error_handlers import add_error_handlers
from sahra.core.jobs import Job
from sahra.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from sahra.core.schemas import Refusal
from sahra.core.settings import Settings
from sahra.jobs import JOBS, schedule_jobs
from sahra.notifications.push import PUSH_SENDER_KEY, PushSender
from sahra.realtime.hub import Hub

PACKAGE_DIRECTORY = Path(__file__).parent
ROUTERS = [
    import_module(f"sahra.{path.parent.name}.{path.stem}").router
    for pattern in ("*/router.py", "workflows/*_router.py")
    for path in sorted(PACKAGE_DIRECTORY.glob(pattern))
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
            yield
        await engine.dispose()

    app = FastAPI(
        title="Sahra",
        version="1.0.0",
        lifespan=run_background_tasks,
        openapi_url=None,
        responses={"4XX": {"model": Refusal, "description": "The request was refused."}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    app.state.hub = hub
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    for router in ROUTERS:
        app.include_router(router)
    return app
