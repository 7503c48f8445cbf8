import json
from datetime import date, datetime, timedelta
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError

from sahra.accounts.age import calculate_age
from sahra.accounts.models import Profile
from sahra.core.models import RateLimitCounter

# The app's tests run the same table.
AGE_CASES = json.loads((Path(__file__).parents[3] / "lib/domain/ageCases.json").read_text())
UNDER_AGE_BIRTH_DATE = "2007-01-15"


def parametrize_cases(outcome):
    cases = [case for case in AGE_CASES if case["outcome"] == outcome]
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])


@parametrize_cases("admitted")
async def test_sign_up_stores_the_birth_date_unchanged(case, clock, sign_up, session):
    clock.set_now(datetime.fromisoformat(case["now"]))

    response = await sign_up(birthDate=case["birthDate"])

    assert response.status_code == 200
    assert str(await session.scalar(select(Profile.birth_date))) == case["birthDate"]


@parametrize_cases("underAge")
async def test_sign_up_refuses_an_age_under_21(case, clock, sign_up):
    clock.set_now(datetime.fromisoformat(case["now"]))

    response = await sign_up(birthDate=case["birthDate"])

    assert (response.status_code, response.json()["code"]) == (403, "under_age")


@parametrize_cases("typingError")
async def test_typing_error_names_the_field(case, clock, sign_up):
    clock.set_now(datetime.fromisoformat(case["now"]))

    response = await sign_up(birthDate=case["birthDate"])

    assert response.json()["code"] == "invalid_input"
    assert list(response.json()["fields"]) == ["birthDate"]


@parametrize_cases("underAge")
async def test_database_rejects_an_age_under_21(case, create_profile):
    with pytest.raises(IntegrityError, match="ck_profiles_minimum_age"):
        await create_profile(
            birth_date=date.fromisoformat(case["birthDate"]),
            created_at=datetime.fromisoformat(case["now"]),
        )


async def test_typing_error_keeps_the_code_valid(client, sign_up, get_last_code):
    await sign_up(birthDate="2094-03-14")

    response = await client.post(
        "/auth/verify",
        json={
            "email": "nadia@example.com",
            "code": get_last_code(),
            "displayName": "Nadia",
            "birthDate": "1994-03-14",
        },
    )

    assert response.status_code == 200


@pytest.mark.parametrize("value", ["sami@example.com", "Sami Young", UNDER_AGE_BIRTH_DATE])
async def test_under_age_sign_up_stores_nothing(value, sign_up, find_tables_containing):
    await sign_up("sami@example.com", displayName="Sami Young", birthDate=UNDER_AGE_BIRTH_DATE)

    assert await find_tables_containing(value) == set()


async def test_under_age_sign_up_deletes_the_counters_of_the_address(sign_up, session):
    await sign_up(birthDate=UNDER_AGE_BIRTH_DATE)

    assert (await session.scalars(select(RateLimitCounter.name))).all() == ["code_requests_by_ip"]


async def test_under_age_code_cannot_be_retried_with_another_date(
    client, sign_up, get_last_code, session
):
    await sign_up(birthDate=UNDER_AGE_BIRTH_DATE)

    response = await client.post(
        "/auth/verify",
        json={
            "email": "nadia@example.com",
            "code": get_last_code(),
            "displayName": "Nadia",
            "birthDate": "1994-03-14",
        },
    )

    assert response.json()["code"] == "code_expired"
    assert await session.scalar(select(func.count(Profile.id))) == 0


async def test_sign_in_does_not_change_the_birth_date(guest, sign_up):
    response = await sign_up(guest.email, birthDate="1980-01-01")

    assert response.json()["profile"]["birthDate"] == "1994-03-14"


async def test_database_rejects_a_birth_date_change(guest, session):
    with pytest.raises(IntegrityError, match="immutable"):
        await session.execute(update(Profile).values(birth_date=date(1980, 1, 1)))


@settings(derandomize=True)
@given(st.dates(date(1900, 1, 1), date(2050, 1, 1)), st.integers(1, 120))
def test_age_increments_exactly_on_the_birthday(birth_date, age):
    # Adding days to the first of the month carries 29 February over to 1 March.
    birthday = date(birth_date.year + age, birth_date.month, 1) + timedelta(birth_date.day - 1)

    assert calculate_age(birth_date, birthday - timedelta(days=1)) == age - 1
    assert calculate_age(birth_date, birthday) == age
