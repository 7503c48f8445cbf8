"""The declarative base, the connection pool, and the detection of database outages."""

import enum
from datetime import datetime
from decimal import Decimal
from functools import partial
from typing import Any, ClassVar

import asyncpg
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text, exc
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.orm import DeclarativeBase

from sahra.core.errors import ServiceUnavailableError

CONNECT_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 5
# Bounds the wait for a lock, and for a server that stops answering without closing its sockets.
COMMAND_TIMEOUT_SECONDS = 15
# JIT compilation costs more than it saves on short queries.
SERVER_SETTINGS = {"application_name": "sahra", "timezone": "UTC", "jit": "off"}
# SQLSTATE classes: connection exception, deadlock, insufficient resources, operator intervention.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "40P01", "53", "57")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text(),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(10, 2),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=None,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


@compiles(Enum)
def compile_enum_as_text(*_arguments: object, **_options: object) -> str:
    """Enums are stored as text; each table's CHECK constraint lists the values."""
    return "TEXT"


async def open_connection(
    database_url: str, command_timeout: float | None = None
) -> "asyncpg.Connection[asyncpg.Record]":
    try:
        return await asyncpg.connect(
            database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=command_timeout,
            server_settings=SERVER_SETTINGS,
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise ServiceUnavailableError(f"cannot connect to PostgreSQL: {error!r}") from error


def create_engine(
    database_url: str, pool_size: int, command_timeout: float | None = COMMAND_TIMEOUT_SECONDS
) -> AsyncEngine:
    # asyncpg parses `database_url` itself, so libpq parameters such as sslmode work.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(open_connection, database_url, command_timeout),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def is_transient_database_error(error: Exception) -> bool:
    """Tell an outage or overload, which a retry can fix, from a fault in the statement."""
    if isinstance(error, exc.DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES)
    return isinstance(error, exc.TimeoutError | TimeoutError | ConnectionError)
