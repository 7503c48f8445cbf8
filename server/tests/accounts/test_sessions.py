from datetime import timedelta

import jwt
import pytest

from sahra.accounts.sessions import load_signing_key

OTHER_KEY = jwt.Key.load("k" * 32, "HS256")


async def test_session_is_valid_until_30_days(client, guest_headers, clock):
    clock.advance(timedelta(days=30, seconds=-1))

    assert (await client.get("/me", headers=guest_headers)).status_code == 200


async def test_session_expires_at_30_days(client, guest_headers, clock):
    clock.advance(timedelta(days=30))

    response = await client.get("/me", headers=guest_headers)

    assert (response.status_code, response.json()["code"]) == (401, "not_signed_in")


async def test_sign_out_revokes_the_token(client, guest_headers):
    await client.post("/auth/sign-out", headers=guest_headers)

    assert (await client.get("/me", headers=guest_headers)).status_code == 401


async def test_sign_out_keeps_other_sessions(client, guest, guest_headers, create_auth_headers):
    other_headers = await create_auth_headers(guest)

    await client.post("/auth/sign-out", headers=guest_headers)

    assert (await client.get("/me", headers=other_headers)).status_code == 200


async def test_sign_out_deletes_the_device(client, guest_headers, find_tables_containing):
    device = {"pushToken": "0b9f6c1e-5f0a-4c53-9d57-3f1f6f2b7a10", "platform": "ios"}
    await client.post("/devices", json=device, headers=guest_headers)
    assert await find_tables_containing(device["pushToken"]) == {"devices"}

    await client.post("/auth/sign-out", headers=guest_headers)

    assert await find_tables_containing(device["pushToken"]) == set()


@pytest.mark.parametrize(
    "encode",
    [
        lambda claims, _key: jwt.encode(claims, OTHER_KEY),
        lambda claims, _key: jwt.encode(claims, None, algorithm="none"),
        lambda claims, key: jwt.encode(claims | {"aud": "door"}, key),
        lambda claims, key: jwt.encode({name: claims[name] for name in ("sub", "sid", "aud")}, key),
    ],
    ids=["another key", "no signature", "another audience", "no expiry"],
)
async def test_token_with_a_live_session_id_must_be_well_formed(
    encode, client, guest, create_token, settings
):
    claims = jwt.decode(await create_token(guest), options={"verify_signature": False})
    token = encode(claims, load_signing_key(settings.secret_key))

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_authentication_takes_one_query(client, guest_headers, count_queries):
    with count_queries() as statements:
        await client.get("/me", headers=guest_headers)

    assert len(statements) == 1
