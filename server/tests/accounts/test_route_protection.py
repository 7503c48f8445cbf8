"""Every operation of the API is either listed here as public, or refuses an invalid token."""

import re
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.export_openapi import build_openapi_document

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/email",
    "POST /auth/verify",
    "GET /legal/{name}",
    "GET /legal-documents/{name}",
    "GET /events",
    "GET /events/{event_id}",
    "GET /venues/{venue_id}",
    "GET /offers/{offer_id}",
    "GET /photos/{photo_id}",
    "GET /plans/{token}",
    "GET /plan/{token}",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    # These two authenticate with the device token and the PIN in their body.
    "POST /door/sessions",
    "POST /door/sessions/close",
}
FIRST_FACTOR_OPERATIONS = {
    "POST /auth/mfa/challenge",
    "POST /auth/mfa",
    "POST /auth/sign-out",
    "GET /me",
}
OPERATIONS = {
    f"{method.upper()} {path}": definition
    for path, methods in build_openapi_document()["paths"].items()
    for method, definition in methods.items()
}
PROTECTED_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS)
SECOND_FACTOR_OPERATIONS = [
    operation
    for operation in PROTECTED_OPERATIONS
    if operation not in FIRST_FACTOR_OPERATIONS
    and OPERATIONS[operation].get("security") != [{"DoorToken": []}]
]


@pytest.fixture
def call_operation(client):
    def call(operation, headers):
        method, path = operation.split()
        return client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path), headers=headers)

    return call


@pytest.fixture
async def invalid_headers(client, clock, guest, create_auth_headers):
    expired_headers = await create_auth_headers(guest)
    clock.advance(timedelta(days=30))
    revoked_headers = await create_auth_headers(guest)
    await client.post("/auth/sign-out", headers=revoked_headers)
    return {
        "missing": {},
        "malformed": {"Authorization": "Bearer not-a-token"},
        "expired": expired_headers,
        "revoked": revoked_headers,
    }


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS)
async def test_operation_refuses_an_invalid_token(operation, call_operation, invalid_headers):
    status_codes = {
        name: (await call_operation(operation, headers)).status_code
        for name, headers in invalid_headers.items()
    }

    assert status_codes == dict.fromkeys(invalid_headers, 401)


async def test_manager_without_the_second_factor_is_refused_everywhere_else(
    call_operation, manager, create_auth_headers
):
    headers = await create_auth_headers(manager.profile, is_mfa_verified=False)

    refusal_codes = {
        operation: (await call_operation(operation, headers)).json().get("code")
        for operation in SECOND_FACTOR_OPERATIONS
    }

    assert refusal_codes == dict.fromkeys(SECOND_FACTOR_OPERATIONS, "mfa_required")
