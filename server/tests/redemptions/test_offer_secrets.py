import asyncio
import base64
from datetime import timedelta

import pytest

from sahra.events.models import EventStatus
from sahra.redemptions.codes import compute_code, get_code_window
from sahra.venues.models import VenueStatus


@pytest.fixture
def request_secret(client, guest_headers):
    return lambda offer, headers=guest_headers: client.post(
        f"/offers/{offer.id}/secret", headers=headers
    )


async def test_issued_secret_produces_valid_codes(request_secret, door_offer, submit_code, clock):
    secret = base64.b64decode((await request_secret(door_offer)).json()["secret"])

    result = await submit_code(compute_code(secret, get_code_window(clock.get_now())))

    assert len(secret) == 32
    assert result["status"] == "confirmed"


async def test_concurrent_requests_get_one_secret(request_secret, create_offer):
    offer = await create_offer()

    responses = await asyncio.gather(*(request_secret(offer) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len({response.text for response in responses}) == 1


async def test_each_guest_gets_a_different_secret(
    request_secret, create_offer, create_profile, create_auth_headers
):
    offer = await create_offer()
    other_headers = await create_auth_headers(await create_profile())

    responses = [await request_secret(offer), await request_secret(offer, other_headers)]

    assert responses[0].json()["secret"] != responses[1].json()["secret"]


async def test_secret_is_issued_before_the_offer_starts(request_secret, create_offer, clock):
    offer = await create_offer(valid_from=clock.get_now() + timedelta(days=3))

    assert (await request_secret(offer)).status_code == 200


async def test_paused_offer_has_no_secret(request_secret, create_offer):
    response = await request_secret(await create_offer(active=False))

    assert (response.status_code, response.json()["code"]) == (404, "offer_not_found")


async def test_offer_of_draft_event_has_no_secret(request_secret, create_offer, create_event):
    offer = await create_offer(event=await create_event(status=EventStatus.DRAFT))

    assert (await request_secret(offer)).status_code == 404


async def test_offer_of_suspended_venue_has_no_secret(request_secret, create_offer, create_venue):
    offer = await create_offer(await create_venue(status=VenueStatus.SUSPENDED))

    assert (await request_secret(offer)).status_code == 404


async def test_offer_deleted_during_the_request_is_not_found(
    request_secret, create_offer, session, commit_during
):
    offer = await create_offer()
    await session.delete(offer)
    await session.flush()

    response = await commit_during(request_secret(offer))

    assert response.status_code == 404
