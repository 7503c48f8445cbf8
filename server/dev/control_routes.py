"""Routes that let end-to-end tests control the database, the clock, jobs and email."""

from fastapi import APIRouter

from dev.clock import OffsetClock
from dev.database import delete_all_rows
from dev.seeding import seed_database
from dev.senders import InMemoryEmailSender
from sahra.core.dependencies import Context
from sahra.core.schemas import ApiModel, Instant
from sahra.jobs import JOBS


class ClockRequest(ApiModel):
    now: Instant


class ResetRequest(ClockRequest):
    seed: bool = False


class EmailOutageRequest(ApiModel):
    enabled: bool


def create_control_router(clock: OffsetClock, email_sender: InMemoryEmailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/reset", status_code=204)
    async def reset_state(request: ResetRequest, context: Context) -> None:
        await delete_all_rows(context.engine)
        clock.set_now(request.now)
        if request.seed:
            await seed_database(context)
        context.caches.clear()
        email_sender.reset()

    @router.post("/clock", status_code=204)
    async def set_clock(request: ClockRequest, context: Context) -> None:
        clock.set_now(request.now)
        context.caches.clear()

    @router.post("/jobs", status_code=204)
    async def run_jobs(context: Context) -> None:
        for job in JOBS:
            await job.run(context)

    @router.post("/email-outage", status_code=204)
    async def set_email_outage(request: EmailOutageRequest) -> None:
        email_sender.is_unavailable = request.enabled

    return router
