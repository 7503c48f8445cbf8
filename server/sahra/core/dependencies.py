"""FastAPI dependencies. All are coroutines, since FastAPI runs plain functions in a thread."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from sahra.core.context import AppContext
from sahra.core.settings import Settings


def read_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_context(connection: HTTPConnection) -> AppContext:
    return read_context(connection)


async def get_settings(connection: HTTPConnection) -> Settings:
    return read_context(connection).settings


async def get_now(connection: HTTPConnection) -> datetime:
    return read_context(connection).clock.get_now()


async def get_client_address(connection: HTTPConnection) -> str:
    """Return the peer's IP address, or the one that a proxy in TRUSTED_PROXIES forwarded."""
    return connection.client.host if connection.client else ""


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with read_context(connection).session_factory() as session:
        yield session
        await session.commit()


Context = Annotated[AppContext, Depends(get_context)]
AppSettings = Annotated[Settings, Depends(get_settings)]
Now = Annotated[datetime, Depends(get_now)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# scope="function" commits before the response is sent, so a failed commit is never answered 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
