import pytest
from sqlalchemy import func, select

from sahra.accounts.models import Profile

EMAIL = "nadia@example.com"


async def test_sign_up_returns_a_token_for_the_new_profile(client, sign_up):
    body = (await sign_up()).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {body['token']}"})

    assert body["mfaRequired"] is False
    assert response.json() == body["profile"]
    assert response.json()["displayName"] == "Nadia Halabi"


@pytest.mark.parametrize(
    "typed_email", [" Guest@Example.com", "GUEST@EXAMPLE.COM\n", "\u200fguest@example.com\u200e"]
)
async def test_address_matches_without_case_or_padding(typed_email, sign_up):
    first_profile = (await sign_up("guest@example.com")).json()["profile"]

    response = await sign_up(typed_email)

    assert response.json()["profile"]["id"] == first_profile["id"]


@pytest.mark.parametrize(
    "email",
    ["", "nadia", "nadia@example", "na dia@example.com", "a@example.com\r\nBcc: b@example.com"],
)
async def test_malformed_address_is_refused_without_sending(email, client, email_sender):
    response = await client.post("/auth/email", json={"email": email})

    assert response.json()["fields"] == {"email": "Enter an email address like name@example.com."}
    assert email_sender.emails == []


async def test_code_request_answers_alike_for_known_and_unknown_addresses(client, guest):
    known_response = await client.post("/auth/email", json={"email": guest.email})
    unknown_response = await client.post("/auth/email", json={"email": "unknown@example.com"})

    assert known_response.status_code == unknown_response.status_code == 202
    assert known_response.content == unknown_response.content


async def test_email_carries_the_code_in_subject_text_and_html(request_code, email_sender):
    code = await request_code(EMAIL)

    [email] = email_sender.emails
    assert (email.to, email.subject) == (EMAIL, f"{code} is your Sahra sign-in code")
    assert code in email.html
    assert "10 minutes" in email.text


@pytest.mark.parametrize("fields", [{}, {"displayName": "Nadia"}, {"birthDate": "1994-03-14"}])
async def test_new_address_needs_name_and_birth_date(fields, client, request_code, session):
    code = await request_code(EMAIL)

    response = await client.post("/auth/verify", json={"email": EMAIL, "code": code, **fields})

    assert response.json()["code"] == "profile_required"
    assert await session.scalar(select(func.count(Profile.id))) == 0


async def test_code_stays_valid_after_profile_required(client, request_code):
    body = {"email": EMAIL, "code": await request_code(EMAIL)}
    for _ in range(6):
        await client.post("/auth/verify", json=body)

    response = await client.post(
        "/auth/verify", json=body | {"displayName": "Nadia", "birthDate": "1994-03-14"}
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Nadia \n Halabi ", "Nadia Halabi"),
        ("نادية حلبي", "نادية حلبي"),
        ('Seán "Shay" O\'Neil 🌙', 'Seán "Shay" O\'Neil 🌙'),
    ],
)
async def test_display_name_keeps_its_text(typed_name, expected_name, sign_up):
    response = await sign_up(displayName=typed_name)

    assert response.json()["profile"]["displayName"] == expected_name


@pytest.mark.parametrize("display_name", ["   ", "\u200b", "12345", "a" * 61, "Na\x00dia"])
async def test_invalid_display_name_names_the_field(display_name, sign_up):
    response = await sign_up(displayName=display_name)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["displayName"])


async def test_smtp_outage_is_reported(client, email_sender):
    email_sender.is_unavailable = True

    response = await client.post("/auth/email", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")


async def test_requests_during_an_smtp_outage_do_not_count(client, email_sender, sign_up):
    email_sender.is_unavailable = True
    for _ in range(6):
        await client.post("/auth/email", json={"email": EMAIL})
    email_sender.is_unavailable = False

    response = await sign_up(EMAIL)

    assert response.status_code == 200
