import httpx2

from dev.database import create_temporary_database, drop_database
from dev.senders import InMemoryEmailSender, InMemoryPushSender
from sahra.app import create_app


async def test_health_answers_200_while_the_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_answers_503_once_the_database_is_gone(settings, clock):
    async with create_temporary_database("sahra_test") as database_url:
        own_settings = settings.model_copy(update={"database_url": database_url})
        app = create_app(own_settings, InMemoryEmailSender(), InMemoryPushSender(), clock)
        client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://test")
        assert (await client.get("/health")).status_code == 200

        await drop_database(database_url)
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
