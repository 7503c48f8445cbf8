from datetime import datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from sahra.redemptions.models import OfferSecret, Redemption, RedemptionStatus
from sahra.redemptions.purge import purge_profile_data


@pytest.fixture
def get_json(client, guest_headers):
    async def get(path, **params):
        return (await client.get(path, params=params, headers=guest_headers)).json()

    return get


async def test_new_guest_has_zero_savings(get_json):
    assert await get_json("/me/savings") == {
        "monthSavedAmount": "0.00",
        "totalSavedAmount": "0.00",
        "redemptionCount": 0,
    }


async def test_month_starts_at_midnight_in_dubai(get_json, guest, create_redemption):
    for redeemed_at, amount in [("2026-12-31T19:59Z", "10.10"), ("2026-12-31T20:00Z", "20.20")]:
        await create_redemption(
            profile=guest,
            redeemed_at=datetime.fromisoformat(redeemed_at),
            saved_amount=Decimal(amount),
        )

    savings = await get_json("/me/savings")

    assert (savings["monthSavedAmount"], savings["totalSavedAmount"]) == ("20.20", "30.30")


async def test_rejected_and_other_guests_redemptions_are_excluded(
    get_json, guest, create_redemption
):
    await create_redemption(profile=guest, status=RedemptionStatus.REJECTED)
    await create_redemption()

    assert (await get_json("/me/savings"))["redemptionCount"] == 0
    assert (await get_json("/me/redemptions"))["items"] == []


async def test_editing_the_offer_changes_no_history(
    get_json, submit_code, guest_secret, get_code, door_offer, session
):
    await submit_code(get_code(guest_secret))
    door_offer.title, door_offer.percent = "Half price", 50
    await session.commit()

    [item] = (await get_json("/me/redemptions"))["items"]

    assert (item["offerTitle"], item["savedAmount"]) == ("25% off food", "50.00")
    assert item["venueName"] == "Copper Heron"


async def test_redemptions_page_newest_first(get_json, guest, create_redemption, clock):
    redemptions = [
        await create_redemption(profile=guest, redeemed_at=clock.get_now() - timedelta(days=days))
        for days in range(3)
    ]

    first_page = await get_json("/me/redemptions", limit=2)
    second_page = await get_json("/me/redemptions", limit=2, cursor=first_page["nextCursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert ids == [str(redemption.id) for redemption in redemptions]
    assert second_page["nextCursor"] is None


async def test_offer_redemptions_cover_only_tonight(
    get_json, guest, create_offer, create_redemption, clock
):
    offer = await create_offer()
    redemption = await create_redemption(offer, guest)
    await create_redemption(offer, guest, redeemed_at=clock.get_now() - timedelta(days=1))
    await create_redemption(profile=guest)
    clock.advance(timedelta(hours=5))

    body = await get_json(f"/offers/{offer.id}/redemptions")

    assert body["night"] == "2027-01-15"
    assert [item["id"] for item in body["items"]] == [str(redemption.id)]


async def test_purge_keeps_an_anonymous_redemption(
    session, guest, guest_secret, submit_code, get_code
):
    await submit_code(get_code(guest_secret), guest_secret)

    await purge_profile_data(session, guest.id)

    columns = select(Redemption.profile_id, Redemption.secret_id, Redemption.saved_amount)
    assert tuple((await session.execute(columns)).one()) == (None, None, Decimal(50))
    assert await session.scalar(select(OfferSecret.id)) is None


async def test_total_may_exceed_the_precision_of_one_amount(get_json, guest, create_redemption):
    for _ in range(2):
        await create_redemption(profile=guest, saved_amount=Decimal("60000000.00"))

    assert (await get_json("/me/savings"))["totalSavedAmount"] == "120000000.00"
