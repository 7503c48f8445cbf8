"""The schedule of periodic jobs."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sahra import pruning
from sahra.bookings import jobs as booking_jobs
from sahra.core.context import AppContext
from sahra.core.jobs import Job
from sahra.notifications import jobs as notification_jobs
from sahra.workflows import jobs as workflow_jobs

JOBS = [
    *booking_jobs.JOBS,
    *notification_jobs.JOBS,
    *workflow_jobs.JOBS,
    *pruning.JOBS,
]


@asynccontextmanager
async def schedule_jobs(context: AppContext, jobs: Sequence[Job]) -> AsyncIterator[None]:
    """Run each job at once, then at its interval. A failed run is logged and the next goes on."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            args=[context],
            seconds=job.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
