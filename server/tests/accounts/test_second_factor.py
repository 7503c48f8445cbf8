from datetime import timedelta

import pytest

from sahra.accounts.errors import FreshMfaRequiredError
from sahra.accounts.models import ProfileRole
from sahra.accounts.second_factor import clear_mfa_mark_by_token, consume_pin_reset_factor
from sahra.accounts.sessions import decode_session_id


@pytest.fixture
async def manager_profile(create_profile):
    return await create_profile(email="rania@example.com", role=ProfileRole.MANAGER)


@pytest.fixture
async def token(manager_profile, create_token):
    return await create_token(manager_profile, is_mfa_verified=False)


@pytest.fixture
def headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def request_challenge(client, headers, get_last_code):
    async def request(purpose):
        response = await client.post(
            "/auth/mfa/challenge", json={"purpose": purpose}, headers=headers
        )
        assert response.status_code == 202, response.text
        return get_last_code()

    return request


@pytest.fixture
def verify_code(client, headers):
    return lambda code, **fields: client.post(
        "/auth/mfa", json={"code": code, **fields}, headers=headers
    )


@pytest.fixture
def is_mfa_required(client, headers):
    async def fetch():
        return (await client.get("/me", headers=headers)).json()["mfaRequired"]

    return fetch


@pytest.fixture
def consume_pin_reset(session, settings, clock, token):
    session_id = decode_session_id(token, settings.secret_key)
    return lambda: consume_pin_reset_factor(session, session_id=session_id, now=clock.get_now())


async def test_every_manager_sign_in_requires_the_second_factor(
    manager_profile, create_token, sign_up
):
    await create_token(manager_profile, is_mfa_verified=True)

    response = await sign_up(manager_profile.email)

    assert response.json()["mfaRequired"] is True


async def test_second_factor_opens_the_session(client, request_challenge, verify_code):
    token = (await verify_code(await request_challenge("sign_in"))).json()["token"]

    response = await client.patch("/me", json={}, headers={"Authorization": f"Bearer {token}"})

    assert (response.status_code, response.json()["mfaRequired"]) == (200, False)


async def test_guest_made_a_manager_mid_session_needs_the_second_factor(
    client, guest, guest_headers, create_venue, add_manager
):
    await add_manager(await create_venue(), guest)

    response = await client.patch("/me", json={}, headers=guest_headers)

    assert (response.status_code, response.json()["code"]) == (403, "mfa_required")


async def test_code_goes_to_the_sign_in_address_by_default(request_challenge, email_sender):
    await request_challenge("sign_in")

    assert [email.to for email in email_sender.emails] == ["rania@example.com"]


async def test_code_goes_to_mfa_email_which_the_response_masks(
    client, headers, manager_profile, session, email_sender
):
    manager_profile.mfa_email = "office@example.com"
    await session.commit()

    response = await client.post(
        "/auth/mfa/challenge", json={"purpose": "sign_in"}, headers=headers
    )

    assert [email.to for email in email_sender.emails] == ["office@example.com"]
    assert response.json()["sentTo"] == "o•••@example.com"


async def test_guest_cannot_request_a_second_factor(client, guest_headers):
    response = await client.post(
        "/auth/mfa/challenge", json={"purpose": "sign_in"}, headers=guest_headers
    )

    assert response.json()["code"] == "mfa_not_applicable"


async def test_sign_in_code_does_not_pass_as_a_second_factor(
    manager_profile, request_code, request_challenge, verify_code
):
    await request_challenge("sign_in")

    response = await verify_code(await request_code(manager_profile.email))

    assert response.json()["code"] == "wrong_code"


async def test_second_factor_does_not_pass_as_a_sign_in_code(
    client, manager_profile, request_code, request_challenge
):
    await request_code(manager_profile.email)
    code = await request_challenge("sign_in")

    response = await client.post(
        "/auth/verify", json={"email": manager_profile.email, "code": code}
    )

    assert response.json()["code"] == "wrong_code"


@pytest.mark.parametrize(
    ("issued_purpose", "claimed_purpose"), [("sign_in", "pin_reset"), ("pin_reset", "sign_in")]
)
async def test_code_does_not_pass_for_the_other_purpose(
    issued_purpose, claimed_purpose, request_challenge, verify_code
):
    await request_challenge(claimed_purpose)

    response = await verify_code(await request_challenge(issued_purpose), purpose=claimed_purpose)

    assert response.json()["code"] == "wrong_code"


async def test_code_does_not_pass_for_another_session(
    client, manager_profile, create_auth_headers, request_challenge
):
    other_headers = await create_auth_headers(manager_profile, is_mfa_verified=False)
    code = await request_challenge("sign_in")

    response = await client.post("/auth/mfa", json={"code": code}, headers=other_headers)

    assert response.json()["code"] == "wrong_code"


async def test_five_failures_end_a_second_factor_code(request_challenge, verify_code):
    code = await request_challenge("sign_in")
    for _ in range(5):
        await verify_code("000001" if code == "000000" else "000000")

    assert (await verify_code(code)).json()["code"] == "too_many_attempts"


async def test_pin_reset_factor_does_not_open_the_session(
    request_challenge, verify_code, is_mfa_required
):
    response = await verify_code(await request_challenge("pin_reset"))

    assert response.status_code == 200
    assert await is_mfa_required()


async def test_sign_in_factor_does_not_allow_a_pin_reset(
    request_challenge, verify_code, consume_pin_reset
):
    await verify_code(await request_challenge("sign_in"))

    with pytest.raises(FreshMfaRequiredError):
        await consume_pin_reset()


async def test_pin_reset_factor_works_once(
    request_challenge, verify_code, consume_pin_reset, clock
):
    await verify_code(await request_challenge("pin_reset"))
    clock.advance(timedelta(minutes=4, seconds=59))
    await consume_pin_reset()

    with pytest.raises(FreshMfaRequiredError):
        await consume_pin_reset()


async def test_pin_reset_factor_expires_at_five_minutes(
    request_challenge, verify_code, consume_pin_reset, clock
):
    await verify_code(await request_challenge("pin_reset"))
    clock.advance(timedelta(minutes=5))

    with pytest.raises(FreshMfaRequiredError):
        await consume_pin_reset()


async def test_cleared_mark_requires_a_new_second_factor(
    request_challenge, verify_code, is_mfa_required, session, settings, token
):
    await verify_code(await request_challenge("sign_in"))

    await clear_mfa_mark_by_token(session, token=token, secret_key=settings.secret_key)
    await session.commit()

    assert await is_mfa_required()
