"""Runs migrations against DATABASE_URL, or the URL that the caller put in `config.attributes`."""

import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, text

import sahra
from sahra.core.database import Base, create_engine
from sahra.core.settings import DatabaseSettings

for models_path in Path(sahra.__path__[0]).glob("*/models.py"):
    import_module(f"sahra.{models_path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serializes machines that deploy at the same time.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtext('sahra_migrations'))"))
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url, pool_size=1, command_timeout=None)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
