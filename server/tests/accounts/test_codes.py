import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from sahra.accounts import sign_in
from sahra.accounts.codes import RESEND_INTERVAL
from sahra.accounts.models import EmailCode
from sahra.core.rate_limits import RateLimit

ARABIC_INDIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def verify_code(client, guest):
    return lambda code: client.post("/auth/verify", json={"email": guest.email, "code": code})


@pytest.fixture
def post_code_request(client, guest):
    return lambda: client.post("/auth/email", json={"email": guest.email})


@pytest.fixture
async def code(guest, request_code):
    return await request_code(guest.email)


@pytest.fixture
async def code_after_ten_failures(code, guest, verify_code, request_code, clock):
    """A code with attempts left, for an address that has reached its failure limit."""
    for failure_count in (4, 4, 2):
        clock.advance(RESEND_INTERVAL)
        code = await request_code(guest.email)
        for _ in range(failure_count):
            await verify_code(build_wrong_code(code))
    return code


async def test_code_accepts_spaces_and_arabic_indic_digits(code, verify_code):
    response = await verify_code(f" {code[:3]} {code[3:]}".translate(ARABIC_INDIC_DIGITS))

    assert response.status_code == 200


async def test_code_is_valid_until_ten_minutes(code, verify_code, clock):
    clock.advance(timedelta(minutes=9, seconds=59))

    assert (await verify_code(code)).status_code == 200


async def test_code_expires_at_ten_minutes(code, verify_code, clock):
    clock.advance(timedelta(minutes=10))

    assert (await verify_code(code)).json()["code"] == "code_expired"


async def test_code_works_once(code, verify_code):
    await verify_code(code)

    assert (await verify_code(code)).json()["code"] == "code_used"


async def test_new_code_replaces_the_previous_one(code, guest, verify_code, request_code, clock):
    clock.advance(RESEND_INTERVAL)
    new_code = await request_code(guest.email)

    assert (await verify_code(code)).json()["code"] == "wrong_code"
    assert (await verify_code(new_code)).status_code == 200


async def test_code_is_bound_to_its_address(code, verify_code, request_code):
    other_code = await request_code("omar@example.com")

    assert (await verify_code(other_code)).json()["code"] == "wrong_code"


async def test_code_is_stored_as_a_hash(code, session):
    code_hash = await session.scalar(select(EmailCode.code_hash))

    assert len(bytes.fromhex(code_hash)) == 32
    assert code not in code_hash


async def test_wrong_code_reports_the_remaining_attempts(code, verify_code):
    response = await verify_code(build_wrong_code(code))

    assert response.json()["fields"] == {"code": "That code isn't right. You have 4 tries left."}


async def test_fifth_attempt_can_succeed(code, verify_code):
    for _ in range(4):
        await verify_code(build_wrong_code(code))

    assert (await verify_code(code)).status_code == 200


async def test_five_failures_end_the_code(code, verify_code):
    for _ in range(5):
        await verify_code(build_wrong_code(code))

    assert (await verify_code(code)).json()["code"] == "too_many_attempts"


async def test_malformed_code_uses_no_attempt(code, verify_code):
    for _ in range(5):
        await verify_code("12345")

    assert (await verify_code(code)).status_code == 200


async def test_ten_failures_block_verification(code_after_ten_failures, verify_code):
    response = await verify_code(code_after_ten_failures)

    assert response.status_code == 429
    assert response.json()["detail"] == "Too many attempts. Try again in 24 hours."


async def test_blocked_address_is_sent_no_code(code_after_ten_failures, post_code_request, clock):
    clock.advance(timedelta(hours=23))

    assert (await post_code_request()).json()["code"] == "rate_limited"


async def test_block_ends_after_24_hours(
    code_after_ten_failures, guest, verify_code, request_code, clock
):
    clock.advance(timedelta(hours=24))

    assert (await verify_code(await request_code(guest.email))).status_code == 200


async def test_early_resend_says_how_long_to_wait(code, post_code_request, clock):
    clock.advance(timedelta(seconds=6))

    body = (await post_code_request()).json()

    assert (body["code"], body["retryAfterSeconds"]) == ("code_recently_sent", 24)
    assert "24 seconds" in body["detail"]


async def test_sixth_request_in_an_hour_says_how_long_to_wait(post_code_request, clock):
    for _ in range(5):
        assert (await post_code_request()).status_code == 202
        clock.advance(timedelta(minutes=1))

    response = await post_code_request()

    assert response.json()["detail"] == "Too many attempts. Try again in 55 minutes."


async def test_successful_sign_ins_are_not_rate_limited(guest, verify_code, request_code):
    responses = [await verify_code(await request_code(guest.email)) for _ in range(7)]

    assert {response.status_code for response in responses} == {200}


async def test_many_guests_can_share_one_ip_address(client):
    responses = [
        await client.post("/auth/email", json={"email": f"guest{index}@example.com"})
        for index in range(30)
    ]

    assert {response.status_code for response in responses} == {202}


async def test_forwarded_header_of_a_client_does_not_evade_the_ip_limit(client, monkeypatch):
    limit = RateLimit("code_requests_by_ip", max_count=2, window=timedelta(hours=1))
    monkeypatch.setattr(sign_in, "CLIENT_ADDRESS_LIMIT", limit)

    responses = [
        await client.post(
            "/auth/email",
            json={"email": f"guest{index}@example.com"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [202, 202, 429]


async def test_concurrent_requests_send_one_email(post_code_request, email_sender):
    responses = await asyncio.gather(*(post_code_request() for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {202: 1, 429: 7}
    assert len(email_sender.emails) == 1


async def test_concurrent_guesses_get_five_attempts(code, verify_code, session):
    responses = await asyncio.gather(*(verify_code(build_wrong_code(code)) for _ in range(12)))

    refusal_counts = Counter(response.json()["code"] for response in responses)
    assert refusal_counts == {"wrong_code": 4, "too_many_attempts": 8}
    assert await session.scalar(select(EmailCode.failure_count)) == 5


async def test_concurrent_verifications_create_one_session(code, verify_code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}
