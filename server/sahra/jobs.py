"""The schedule of periodic jobs."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from importlib import import_module
from pathlib import Path

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from sahra import pruning
from sahra.core.context import AppContext
from sahra.core.jobs import Job

JOBS: list[Job] = [
    job
    for path in sorted(Path(__file__).parent.glob("*/jobs.py"))
    for job in getattr(import_module(f"sahra.{path.parent.name}.jobs"), "JOBS", [])
] + pruning.JOBS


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
