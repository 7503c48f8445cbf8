"""Creating, migrating, emptying and dropping databases, for development and tests."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.settings import SERVER_DIRECTORY, DevelopmentEnvironment
from sahra.core.database import Base, open_connection
from sahra.core.errors import ServiceUnavailableError


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.lstrip("/")


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await open_connection(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        await (await open_connection(database_url)).close()
    except ServiceUnavailableError as error:
        if not isinstance(error.__cause__, asyncpg.InvalidCatalogNameError):
            raise
        name = get_database_name(database_url)
        await execute_on_server(database_url, f'CREATE DATABASE "{name}"')


async def drop_database(database_url: str) -> None:
    name = get_database_name(database_url)
    await execute_on_server(database_url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def prepare_database(database_url: str) -> None:
    await create_database_if_missing(database_url)
    # The migration environment runs an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    database_url = replace_database_name(
        DevelopmentEnvironment().database_url, f"{name_prefix}_{secrets.token_hex(6)}"
    )
    await create_database_if_missing(database_url)
    try:
        await prepare_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)


async def delete_all_rows(engine: AsyncEngine) -> None:
    """Empty every table. On small tables DELETE is much faster than TRUNCATE."""
    deletes = " ".join(
        f"DELETE FROM {table.name};" for table in reversed(Base.metadata.sorted_tables)
    )
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletes} END $$"))
