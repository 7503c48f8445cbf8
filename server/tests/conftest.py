"""Loads every module of tests/fixtures as a plugin, and makes property tests repeatable."""

from pathlib import Path

import structlog
from hypothesis import HealthCheck, settings

pytest_plugins = [
    f"tests.fixtures.{path.stem}"
    for path in sorted(Path(__file__).parent.glob("fixtures/[!_]*.py"))
]

settings.register_profile(
    "sahra",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
settings.load_profile("sahra")

# The default renderer takes seconds to format a traceback.
structlog.configure(
    processors=[structlog.processors.format_exc_info, structlog.dev.ConsoleRenderer(colors=False)]
)
