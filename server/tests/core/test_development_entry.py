import os
import subprocess
import sys
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import func, select

from dev.app import create_e2e_app, wrap_for_preview
from dev.processes import find_free_port
from dev.seeding import seed_database
from dev.settings import SERVER_DIRECTORY
from sahra.bookings.models import Booking


@pytest.fixture
async def e2e_client(context):
    app = create_e2e_app(context.settings)
    transport = httpx2.ASGITransport(wrap_for_preview(app))
    yield httpx2.AsyncClient(transport=transport, base_url="http://testserver")
    await app.state.context.engine.dispose()


def test_unreachable_database_gets_one_line():
    environment = {**os.environ, "DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/sahra"}

    result = subprocess.run(
        [sys.executable, "-m", "dev", "--port", "0"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "set DATABASE_URL" in line


async def test_seeding_a_week_later_keeps_a_developers_own_rows(
    context, session, clock, create_booking
):
    await seed_database(context)
    booking = await create_booking()
    clock.advance(timedelta(days=7))

    await seed_database(context)

    assert await session.scalar(select(func.count()).where(Booking.id == booking.id)) == 1


async def test_date_header_follows_the_clock(e2e_client):
    response = await e2e_client.post("/dev/clock", json={"now": "2031-05-02T17:00:00Z"})

    assert response.headers["Date"].startswith("Fri, 02 May 2031 17:0")


async def test_inbox_shows_users_text_as_text(e2e_client):
    await e2e_client.post("/auth/email", json={"email": "a&b@example.com"})

    assert "a&amp;b@example.com" in (await e2e_client.get("/dev/emails")).text


@pytest.mark.parametrize("path", ["/dev/emails", "/dev/emails.json", "/dev/reset"])
async def test_product_has_no_development_routes(client, path):
    assert (await client.get(path)).status_code == 404
