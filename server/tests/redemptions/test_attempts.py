import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from sahra.redemptions.service import UNRECOGNIZED_CODE_LIMIT


@pytest.fixture
def attempt(guest_secret, get_code):
    return {"id": str(uuid4()), "code": get_code(guest_secret), "secretId": str(guest_secret.id)}


@pytest.fixture
def post_attempt(client, door):
    return lambda body, door=door: client.post("/redemptions", json=body, headers=door.headers)


async def test_repeated_attempt_returns_stored_result(post_attempt, attempt, clock):
    first_response = await post_attempt(attempt)
    clock.advance(timedelta(minutes=5))

    response = await post_attempt(attempt)

    assert response.json()["status"] == "confirmed"
    assert response.json() == first_response.json()


async def test_concurrent_repeats_are_confirmed_once(post_attempt, attempt, client, guest_headers):
    responses = await asyncio.gather(*(post_attempt(attempt) for _ in range(5)))

    assert [response.json()["status"] for response in responses] == ["confirmed"] * 5
    assert (await client.get("/me/savings", headers=guest_headers)).json()["redemptionCount"] == 1


async def test_id_with_another_code_conflicts(post_attempt, attempt):
    await post_attempt(attempt)

    response = await post_attempt(attempt | {"code": "AAAAAA"})

    assert (response.status_code, response.json()["code"]) == (409, "redemption_id_conflict")


async def test_id_from_another_venue_conflicts(post_attempt, attempt, create_door):
    await post_attempt(attempt)

    response = await post_attempt(attempt, await create_door())

    assert response.status_code == 409
    assert "25% off food" not in response.text


async def test_concurrent_doors_confirm_one_code_once(
    submit_code, door, create_door, create_offer, create_offer_secret, get_code
):
    offer = await create_offer(door.venue, max_per_guest_per_night=10)
    code = get_code(await create_offer_secret(offer))
    doors = [await create_door(door.venue) for _ in range(5)]

    results = await asyncio.gather(*(submit_code(code, door=door) for door in doors))

    assert sorted(result["reason"] or "" for result in results) == ["", *["already_used"] * 4]


async def test_concurrent_doors_cannot_exceed_the_limit(
    client, door, create_door, guest_secret, get_code, clock
):
    doors = [await create_door(door.venue) for _ in range(6)]

    async def sync_scan(door, window_offset):
        item = {
            "id": str(uuid4()),
            "code": get_code(guest_secret, window_offset),
            "scannedAt": (clock.get_now() + timedelta(seconds=10 * window_offset)).isoformat(),
        }
        response = await client.post(
            "/redemptions/sync", json={"items": [item]}, headers=door.headers
        )
        return response.json()["items"][0]["reason"] or ""

    reasons = await asyncio.gather(*(sync_scan(door, -index) for index, door in enumerate(doors)))

    assert sorted(reasons) == ["", *["limit_reached"] * 5]


async def test_confirmation_is_published_to_guest_and_venue(
    post_attempt, attempt, publications, door, guest
):
    await post_attempt(attempt)

    [publication] = await publications.collect()
    assert set(publication.rooms) == {f"profile:{guest.id}", f"venue:{door.venue.id}"}
    assert (publication.frame["type"], publication.frame["id"]) == ("redemption", attempt["id"])


async def test_rejection_is_not_published(submit_code, publications):
    await submit_code("AAAAAA")

    assert await publications.collect() == []


class TestUnrecognizedCodeLimit:
    @pytest.fixture(autouse=True)
    async def exhaust_limit(self, submit_code):
        for _ in range(UNRECOGNIZED_CODE_LIMIT.max_count):
            await submit_code("AAAAAA")

    async def test_refuses_further_codes_with_the_delay(self, post_attempt, attempt):
        response = await post_attempt(attempt)

        assert response.status_code == 429
        assert response.json()["retryAfterSeconds"] == 60

    async def test_does_not_affect_other_devices(self, post_attempt, attempt, door, create_door):
        response = await post_attempt(attempt, await create_door(door.venue))

        assert response.json()["status"] == "confirmed"

    async def test_defers_queued_scans_until_it_resets(self, client, door, attempt, clock):
        body = {"items": [attempt | {"scannedAt": clock.get_now().isoformat()}]}

        limited_response = await client.post("/redemptions/sync", json=body, headers=door.headers)
        clock.advance(UNRECOGNIZED_CODE_LIMIT.window)
        response = await client.post("/redemptions/sync", json=body, headers=door.headers)

        assert limited_response.json()["items"][0]["status"] == "pending_sync"
        assert response.json()["items"][0]["status"] == "confirmed"


async def test_typed_code_query_count_is_independent_of_secret_count(
    submit_code, door_offer, guest_secret, create_offer_secret, get_code, count_queries
):
    with count_queries() as statements_with_one_secret:
        await submit_code(get_code(guest_secret))
    offer_secrets = [await create_offer_secret(door_offer) for _ in range(10)]

    with count_queries() as statements_with_many_secrets:
        await submit_code(get_code(offer_secrets[-1]))

    assert len(statements_with_many_secrets) == len(statements_with_one_secret)
