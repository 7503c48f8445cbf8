import pytest


@pytest.mark.parametrize(
    "changes",
    [{"displayName": "Nadia H"}, {"notifyBookingUpdates": False}, {"notifyMessages": False}],
)
async def test_update_changes_only_the_given_field(changes, client, guest_headers):
    original_profile = (await client.get("/me", headers=guest_headers)).json()

    await client.patch("/me", json=changes, headers=guest_headers)

    assert (await client.get("/me", headers=guest_headers)).json() == original_profile | changes


@pytest.mark.parametrize(
    "changes",
    [
        {"birthDate": "1980-01-01"},
        {"role": "manager"},
        {"email": "other@example.com"},
        {"mfaEmail": "other@example.com"},
        {"displayName": " "},
    ],
)
async def test_update_refuses_and_names_the_field(changes, client, guest_headers):
    response = await client.patch("/me", json=changes, headers=guest_headers)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(changes))
