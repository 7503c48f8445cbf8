import asyncio
from datetime import timedelta
from importlib import import_module
from pathlib import Path

import sahra
from sahra.core.jobs import Job
from sahra.jobs import JOBS, schedule_jobs


def test_jobs_of_every_package_are_scheduled():
    paths = Path(sahra.__file__).parent.glob("*/jobs.py")
    modules = [import_module(f"sahra.{path.parent.name}.jobs") for path in paths]

    assert {job for module in modules for job in getattr(module, "JOBS", [])} <= set(JOBS)


async def test_job_runs_again_after_a_failure(context):
    runs = asyncio.Queue()

    async def fail(job_context):
        runs.put_nowait(job_context)
        raise ConnectionError("database is down")

    async with schedule_jobs(context, [Job(fail, timedelta(milliseconds=10))]), asyncio.timeout(30):
        assert [await runs.get(), await runs.get()] == [context, context]
