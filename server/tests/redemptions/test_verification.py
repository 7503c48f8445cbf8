from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from sahra.events.models import EventStatus
from sahra.offers.models import OfferKind
from sahra.redemptions.models import Redemption

WINDOW = timedelta(seconds=10)


@pytest.fixture(params=["typed", "scanned"])
def submit_attempt(request, submit_code):
    """Run the test once with a typed code and once with a scanned one."""

    async def submit_either(code, offer_secret):
        return await submit_code(code, offer_secret if request.param == "scanned" else None)

    return submit_either


async def test_current_code_is_confirmed_with_offer_and_guest(
    submit_attempt, guest_secret, get_code
):
    result = await submit_attempt(get_code(guest_secret), guest_secret)

    assert result["status"] == "confirmed"
    assert result["reason"] is None
    assert result["offerTitle"] == "25% off food"
    assert result["offerTerms"] == "Food only, dine-in. Not with set menus."
    assert result["guestName"] == "Nadia H."


@pytest.mark.parametrize(
    ("window_offset", "expected_reason"),
    [(-1, None), (-2, "expired"), (-6, "expired"), (-61, "not_recognized"), (1, "not_recognized")],
)
async def test_only_current_and_previous_window_are_accepted(
    submit_attempt, guest_secret, get_code, clock, window_offset, expected_reason
):
    clock.advance(timedelta(seconds=9))

    result = await submit_attempt(get_code(guest_secret, window_offset), guest_secret)

    assert result["reason"] == expected_reason


async def test_scanned_code_is_expired_for_60_windows(submit_code, guest_secret, get_code):
    result = await submit_code(get_code(guest_secret, -60), guest_secret)

    assert result["reason"] == "expired"


async def test_typed_code_is_not_recognized_after_6_windows(submit_code, guest_secret, get_code):
    result = await submit_code(get_code(guest_secret, -7))

    assert result["reason"] == "not_recognized"


@pytest.mark.parametrize("delay", [timedelta(0), timedelta(hours=2)])
async def test_replay_is_already_used_with_first_time(
    submit_attempt, guest_secret, get_code, clock, delay
):
    code = get_code(guest_secret)
    first_result = await submit_attempt(code, guest_secret)
    clock.advance(delay)

    result = await submit_attempt(code, guest_secret)

    assert (result["status"], result["reason"]) == ("rejected", "already_used")
    assert result["previouslyRedeemedAt"] == first_result["redeemedAt"]


async def test_scanning_a_typed_code_is_already_used(submit_code, guest_secret, get_code):
    await submit_code(get_code(guest_secret))

    result = await submit_code(get_code(guest_secret), guest_secret)

    assert result["reason"] == "already_used"


async def test_typed_code_ignores_case_and_separators(submit_code, guest_secret, get_code):
    code = get_code(guest_secret).lower()

    result = await submit_code(f" {code[:2]} {code[2:4]}-{code[4:]} ")

    assert result["status"] == "confirmed"


@pytest.mark.parametrize("code", ["K7M", "K7M2QX9", "999999", "مرحبا", "---"])
async def test_malformed_code_is_not_recognized(submit_code, code):
    assert (await submit_code(code))["reason"] == "not_recognized"


async def test_typed_code_of_two_secrets_is_ambiguous(
    submit_code, door_offer, guest_secret, create_offer_secret, get_code
):
    await create_offer_secret(door_offer, secret=guest_secret.secret)

    assert (await submit_code(get_code(guest_secret)))["reason"] == "ambiguous_code"


async def test_scan_ignores_an_equal_code_of_another_guest(
    submit_code, door_offer, guest_secret, create_offer_secret, get_code
):
    colliding_secret = await create_offer_secret(door_offer, secret=guest_secret.secret)
    await submit_code(get_code(colliding_secret), colliding_secret)

    result = await submit_code(get_code(guest_secret), guest_secret)

    assert result["status"] == "confirmed"


async def test_scan_of_another_venue_discloses_nothing(submit_code, create_offer_secret, get_code):
    offer_secret = await create_offer_secret()

    result = await submit_code(get_code(offer_secret), offer_secret)

    assert result["reason"] == "wrong_venue"
    assert (result["offerTitle"], result["guestName"]) == (None, None)


async def test_typed_code_of_another_venue_is_not_recognized(
    submit_code, create_offer_secret, get_code
):
    assert (await submit_code(get_code(await create_offer_secret())))["reason"] == "not_recognized"


@pytest.mark.parametrize(
    ("from_hours", "to_hours", "active"), [(1, 3, True), (-2, 0, True), (-1, 1, False)]
)
async def test_offer_outside_its_validity_or_paused_is_not_valid(
    submit_attempt,
    door,
    create_offer,
    create_offer_secret,
    get_code,
    clock,
    from_hours,
    to_hours,
    active,
):
    offer = await create_offer(
        door.venue,
        valid_from=clock.get_now() + timedelta(hours=from_hours),
        valid_to=clock.get_now() + timedelta(hours=to_hours),
        active=active,
    )
    offer_secret = await create_offer_secret(offer)

    assert (await submit_attempt(get_code(offer_secret), offer_secret))[
        "reason"
    ] == "offer_not_valid"


async def test_offer_of_cancelled_event_is_not_valid(
    submit_attempt, door, create_event, create_offer, create_offer_secret, get_code
):
    event = await create_event(door.venue, status=EventStatus.CANCELLED)
    offer_secret = await create_offer_secret(await create_offer(event=event))

    assert (await submit_attempt(get_code(offer_secret), offer_secret))[
        "reason"
    ] == "offer_not_valid"


async def test_limit_counts_confirmed_redemptions(
    submit_attempt, door, create_offer, create_offer_secret, get_code, clock
):
    offer_secret = await create_offer_secret(
        await create_offer(door.venue, max_per_guest_per_night=2)
    )
    await submit_attempt(get_code(offer_secret, -3), offer_secret)

    reasons = []
    for _ in range(3):
        clock.advance(WINDOW)
        reasons.append((await submit_attempt(get_code(offer_secret), offer_secret))["reason"])

    assert reasons == [None, None, "limit_reached"]


@pytest.mark.parametrize(
    ("delay", "expected_reason"),
    [(timedelta(hours=8, minutes=59), "limit_reached"), (timedelta(hours=9), None)],
)
async def test_limit_resets_at_0600(
    submit_code, guest_secret, get_code, clock, delay, expected_reason
):
    await submit_code(get_code(guest_secret))
    clock.advance(delay)

    assert (await submit_code(get_code(guest_secret)))["reason"] == expected_reason


async def test_code_of_deleted_account_is_not_recognized(
    submit_attempt, door_offer, create_profile, create_offer_secret, get_code, clock
):
    profile = await create_profile(deleted_requested_at=clock.get_now())
    offer_secret = await create_offer_secret(door_offer, profile)

    assert (await submit_attempt(get_code(offer_secret), offer_secret))[
        "reason"
    ] == "not_recognized"


@pytest.mark.parametrize(
    ("columns", "expected_amount"),
    [
        ({"kind": OfferKind.TWO_FOR_ONE, "reference_price": Decimal(65)}, "65.00"),
        ({"kind": OfferKind.SET_PRICE, "set_price": Decimal("149.50")}, "50.50"),
        ({"percent": 25}, "50.00"),
        ({"percent": 15, "reference_price": Decimal("33.30")}, "5.00"),
    ],
)
async def test_saved_amount_follows_offer_kind(
    submit_code,
    session,
    door,
    create_offer,
    create_offer_secret,
    get_code,
    columns,
    expected_amount,
):
    offer_secret = await create_offer_secret(await create_offer(door.venue, **columns))

    await submit_code(get_code(offer_secret))

    assert await session.scalar(select(Redemption.saved_amount)) == Decimal(expected_amount)
