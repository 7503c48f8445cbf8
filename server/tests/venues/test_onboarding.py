"""Runs the statements of docs/venue-onboarding.md, and the mistakes that it lists."""

import re
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from sahra.bookings.models import ChatReport

DOCUMENT = (Path(__file__).parents[3] / "docs" / "venue-onboarding.md").read_text()
SECTIONS = dict(re.findall(r"^## (?:\d\. )?([^\n]+)\n(.*?)(?=^## |\Z)", DOCUMENT, re.S | re.M))
ONBOARDING_TITLES = ("Record the application", "Link the manager", "Approve the venue")


@pytest.fixture
def variables():
    return {}


@pytest.fixture
def run_sections(session, variables):
    """Execute the sections' SQL with psql's variable handling, and return the rows selected."""

    async def run(*titles):
        blocks = re.findall(r"```sql\n(.*?)```", "".join(SECTIONS[title] for title in titles), re.S)
        selected_rows = []
        for statement, terminator in re.findall(r"(.+?)(;|\\gset)", "".join(blocks), re.S):
            sql = re.sub(r":'(\w+)'", lambda match: f"'{variables[match[1]]}'", statement)
            result = await session.execute(text(sql))
            if terminator == r"\gset":
                variables.update(result.mappings().one())
            elif result.returns_rows:
                selected_rows.extend(result.mappings())
            await session.commit()
        return selected_rows

    return run


@pytest.fixture
async def applicant(create_profile):
    return await create_profile(email="rania@example.com")


async def test_linked_manager_sees_the_pending_venue(
    client, run_sections, applicant, create_auth_headers
):
    await run_sections("Record the application", "Link the manager")

    response = await client.get("/me/venues", headers=await create_auth_headers(applicant))

    venues = [(venue["name"], venue["status"]) for venue in response.json()["items"]]
    assert venues == [("Amber Yard", "pending")]


async def test_linking_records_the_role_and_second_address(session, run_sections, applicant):
    await run_sections(*ONBOARDING_TITLES)

    await session.refresh(applicant)
    assert (applicant.role, applicant.mfa_email) == ("manager", "rania.second@example.com")


@pytest.mark.usefixtures("applicant")
async def test_approved_venue_is_public(client, run_sections, variables):
    await run_sections(*ONBOARDING_TITLES)

    assert (await client.get(f"/venues/{variables['venue_id']}")).json()["district"] == "Downtown"


@pytest.mark.usefixtures("applicant")
async def test_suspended_venue_is_hidden(client, run_sections, variables):
    await run_sections(*ONBOARDING_TITLES, "Suspend a venue")

    assert (await client.get(f"/venues/{variables['venue_id']}")).status_code == 404


async def test_removed_manager_is_a_guest_again(session, run_sections, applicant):
    await run_sections(*ONBOARDING_TITLES, "Remove a manager")

    await session.refresh(applicant)
    assert (applicant.role, applicant.mfa_email) == ("guest", None)


async def test_relinked_manager_needs_a_new_second_factor(
    client, run_sections, applicant, create_auth_headers
):
    await run_sections(*ONBOARDING_TITLES)
    headers = await create_auth_headers(applicant)

    await run_sections("Remove a manager", "Link the manager")

    assert (await client.get("/me/venues", headers=headers)).json()["code"] == "mfa_required"


async def test_manager_keeps_the_role_while_another_venue_remains(
    session, run_sections, applicant, create_venue, add_manager
):
    await add_manager(await create_venue(), applicant)

    await run_sections(*ONBOARDING_TITLES, "Remove a manager")

    await session.refresh(applicant)
    assert (applicant.role, applicant.mfa_email) == ("manager", "rania.second@example.com")


async def test_report_is_read_and_marked_as_reviewed(
    session, clock, run_sections, create_booking, create_message
):
    booking = await create_booking()
    await create_message(booking, body="A rude message")
    report = ChatReport(booking_id=booking.id, reporter_id=booking.profile_id, reason="Abuse")
    report.reported_at = clock.get_now()
    session.add(report)

    await session.commit()
    report_row, message_row = await run_sections("Read chat reports")

    assert (report_row["reason"], message_row["body"]) == ("Abuse", "A rude message")
    assert await session.scalar(select(ChatReport.reviewed_at)) is not None


async def test_manager_address_is_matched_without_case(session, applicant, create_venue):
    venue = await create_venue()

    await session.execute(text(f"SELECT link_manager('{venue.id}', ' Rania@Example.com ')"))

    await session.refresh(applicant)
    assert applicant.role == "manager"


@pytest.mark.usefixtures("applicant")
@pytest.mark.parametrize(
    ("call", "expected_message"),
    [
        ("create_venue('Yard', 'bar', 'Street', 55.27, 25.2)", "outside Dubai"),
        ("create_venue('Yard', 'club', 'Street', 25.2, 55.27)", "not restaurant, bar or lounge"),
        ("link_manager('{venue_id}', 'nobody@example.com')", "has not signed up yet"),
        ("link_manager('{venue_id}', 'rania@example.com', 'rania')", "not an email address"),
        ("link_manager('{unknown_id}', 'rania@example.com')", "no venue has id"),
        ("approve_venue('{unknown_id}')", "no venue has id"),
        ("unlink_manager('{venue_id}', 'rania@example.com')", "is not a manager"),
    ],
)
async def test_function_names_the_mistake(session, create_venue, call, expected_message):
    sql = "SELECT " + call.format(venue_id=(await create_venue()).id, unknown_id=uuid4())

    with pytest.raises(DBAPIError, match=expected_message):
        await session.execute(text(sql))
