"""Behaviour that the application gives every route, tested on routes added for the purpose."""

import json
from typing import Annotated

import httpx2
import pytest
from pydantic import Field
from sqlalchemy import text

from dev.senders import InMemoryEmailSender, InMemoryPushSender
from sahra.app import create_app
from sahra.core.dependencies import ClientAddress, DatabaseSession
from sahra.core.middleware import MAX_JSON_BODY_BYTES, MAX_PHOTO_BYTES
from sahra.core.schemas import ApiModel, Money, Text

TRUSTED_PROXY = "192.0.2.1"


class Note(ApiModel):
    note_text: Annotated[Text, Field(max_length=3)]
    amount: Money | None = None


async def echo_note(note: Note) -> Note:
    return note


async def get_address(address: ClientAddress) -> str:
    return address


async def fail_at_commit(session: DatabaseSession) -> str:
    await session.execute(text("CREATE TEMP TABLE t (id int UNIQUE DEFERRABLE INITIALLY DEFERRED)"))
    await session.execute(text("INSERT INTO t VALUES (1), (1)"))
    return "saved"


@pytest.fixture(scope="module")
async def create_client(settings, worker_clock):
    own_settings = settings.model_copy(update={"trusted_proxies": [TRUSTED_PROXY]})
    app = create_app(own_settings, InMemoryEmailSender(), InMemoryPushSender(), worker_clock)
    app.post("/test/notes")(echo_note)
    app.get("/test/address")(get_address)
    app.post("/test/failing-commit")(fail_at_commit)

    def create(peer_address="198.51.100.7"):
        transport = httpx2.ASGITransport(app, raise_app_exceptions=False, client=(peer_address, 1))
        headers = {"Content-Type": "application/json"}
        return httpx2.AsyncClient(transport=transport, base_url="http://test", headers=headers)

    yield create
    await app.state.context.engine.dispose()


async def test_json_is_camel_case_with_money_as_a_decimal_string(create_client):
    response = await create_client().post("/test/notes", json={"noteText": " a ", "amount": 50})

    assert response.json() == {"noteText": "a", "amount": "50.00"}


async def test_only_a_route_that_opts_in_may_be_cached(client, guest_headers):
    profile_response = await client.get("/me", headers=guest_headers)
    listings_response = await client.get("/events")

    assert profile_response.headers["Cache-Control"] == "no-store"
    assert listings_response.headers["Cache-Control"] == "no-cache"


async def test_length_counts_code_points(create_client):
    response = await create_client().post("/test/notes", json={"noteText": "🌙🌙🌙"})

    assert response.json()["noteText"] == "🌙🌙🌙"


@pytest.mark.parametrize(
    ("note_text", "expected_message"),
    [
        ("four", "Use at most 3 characters."),
        ("a\x00", "This contains characters that can't be used here."),
        ("\ud800", "This contains characters that can't be used."),
    ],
    ids=["too long", "NUL", "lone surrogate"],
)
async def test_refusal_names_the_field_without_echoing_it(
    create_client, note_text, expected_message
):
    body = json.dumps({"noteText": note_text})

    response = await create_client().post("/test/notes", content=body)

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_input",
        "detail": "Check what you entered and try again.",
        "fields": {"noteText": expected_message},
    }


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 50_000], ids=len)
async def test_unreadable_body_is_refused(create_client, body):
    response = await create_client().post("/test/notes", content=body)

    assert response.is_client_error
    assert response.json().keys() == {"code", "detail", "fields"}


async def test_oversized_body_is_refused(create_client):
    response = await create_client().post("/test/notes", content=b" " * (MAX_JSON_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_photo_over_15_megabytes_is_refused(client, manager):
    files = {"file": bytes(MAX_PHOTO_BYTES + 100_000)}

    response = await client.post(
        f"/venues/{manager.venue.id}/photos", files=files, headers=manager.headers
    )

    assert (response.status_code, list(response.json()["fields"])) == (413, ["file"])


async def test_endless_chunked_body_is_refused(create_client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await create_client().post("/test/notes", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/nowhere", "not_found"), ("/test/notes", "method_not_allowed")]
)
async def test_routing_failure_has_the_refusal_format(create_client, path, expected_code):
    assert (await create_client().get(path)).json()["code"] == expected_code


async def test_failed_commit_is_not_answered_as_a_success(create_client):
    response = await create_client().post("/test/failing-commit")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


@pytest.mark.parametrize(
    ("peer_address", "expected_address"),
    [(TRUSTED_PROXY, "203.0.113.9"), ("198.51.100.7", "198.51.100.7")],
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    create_client, peer_address, expected_address
):
    headers = {"X-Forwarded-For": "203.0.113.1, 203.0.113.9"}

    response = await create_client(peer_address).get("/test/address", headers=headers)

    assert response.json() == expected_address
