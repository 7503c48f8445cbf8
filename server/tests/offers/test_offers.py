from decimal import Decimal
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from sahra.events.models import EventStatus
from sahra.offers.models import Offer, OfferKind
from sahra.offers.queries import is_offer_available


@pytest.fixture
def post_offer(client, manager, offer_body):
    path = f"/venues/{manager.venue.id}/offers"
    return lambda **fields: client.post(path, json=offer_body | fields, headers=manager.headers)


@pytest.fixture
def patch_offer(client, manager):
    return lambda offer, **fields: client.patch(
        f"/offers/{offer.id}", json=fields, headers=manager.headers
    )


@pytest.mark.parametrize(
    ("fields", "expected_saving"),
    [
        ({"kind": "two_for_one", "referencePrice": "65"}, "65.00"),
        ({"kind": "set_price", "referencePrice": "1200", "setPrice": "49.5"}, "1150.50"),
        ({"kind": "set_price", "referencePrice": "80", "setPrice": "0"}, "80.00"),
        ({"kind": "percent_off", "referencePrice": "200", "percent": 25}, "50.00"),
        ({"kind": "percent_off", "referencePrice": "0.50", "percent": 5}, "0.03"),
        ({"kind": "percent_off", "referencePrice": "10.04", "percent": 10}, "1.00"),
    ],
)
async def test_saving_follows_the_kind_and_rounds_half_up(post_offer, fields, expected_saving):
    assert (await post_offer(**fields)).json()["savingAmount"] == expected_saving


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"kind": "percent_off", "percent": 0}, "percent"),
        ({"kind": "percent_off", "percent": 91}, "percent"),
        ({"kind": "percent_off"}, "percent"),
        ({"kind": "set_price", "setPrice": "65.00"}, "setPrice"),
        ({"kind": "set_price"}, "setPrice"),
        ({"referencePrice": "0"}, "referencePrice"),
        ({"referencePrice": "100000"}, "referencePrice"),
        ({"referencePrice": "49.555"}, "referencePrice"),
        ({"validTo": "2027-01-16T21:00:00+04:00"}, "validTo"),
        ({"maxPerGuestPerNight": 0}, "maxPerGuestPerNight"),
    ],
)
async def test_invalid_value_is_refused_by_field(post_offer, fields, expected_field):
    response = await post_offer(**fields)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize(
    ("columns", "constraint"),
    [
        ({"percent": 91}, "ck_offers_percent"),
        ({"percent": None}, "saving_amount"),
        ({"kind": OfferKind.SET_PRICE, "set_price": Decimal(200)}, "ck_offers_set_price"),
        ({"kind": OfferKind.SET_PRICE, "set_price": None}, "ck_offers_set_price"),
    ],
)
async def test_database_refuses_invalid_pricing(create_offer, columns, constraint):
    with pytest.raises(IntegrityError, match=constraint):
        await create_offer(**columns)


async def test_database_refuses_empty_validity(create_offer, clock):
    with pytest.raises(IntegrityError, match="ck_offers_validity"):
        await create_offer(valid_from=clock.get_now(), valid_to=clock.get_now())


async def test_database_ties_the_event_to_the_venue(create_offer, create_event):
    foreign_event = await create_event()

    with pytest.raises(IntegrityError, match="fk_offers_event_id"):
        await create_offer(event_id=foreign_event.id)


async def test_event_of_another_venue_is_refused(post_offer, create_event):
    assert (await post_offer(eventId=str((await create_event()).id))).status_code == 404


async def test_eleventh_offer_of_an_event_is_refused(post_event, post_offer, offer_body):
    event = (await post_event(offers=[offer_body] * 10)).json()

    assert list((await post_offer(eventId=event["id"])).json()["fields"]) == ["eventId"]


async def test_repeated_request_returns_the_stored_offer(post_offer):
    offer_id = str(uuid4())

    first_response, second_response = await post_offer(id=offer_id), await post_offer(id=offer_id)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


async def test_reused_id_is_a_conflict(post_offer, create_offer):
    assert (await post_offer(id=str((await create_offer()).id))).status_code == 409


async def test_changing_the_kind_clears_the_other_kinds_value(manager, create_offer, patch_offer):
    offer = await create_offer(manager.venue)

    edited = (await patch_offer(offer, kind="set_price", setPrice="120")).json()

    assert (edited["percent"], edited["savingAmount"]) == (None, "80.00")


async def test_edit_is_validated_against_stored_values(manager, create_offer, patch_offer):
    offer = await create_offer(manager.venue, kind=OfferKind.SET_PRICE, set_price=Decimal(149))

    assert list((await patch_offer(offer, referencePrice="100")).json()["fields"]) == ["setPrice"]


async def test_paused_offer_leaves_the_public_event(
    client, manager, create_event, create_offer, patch_offer
):
    event = await create_event(manager.venue)

    await patch_offer(await create_offer(event=event), active=False)

    assert (await client.get(f"/events/{event.id}")).json()["offers"] == []


async def test_list_holds_venue_wide_offers_that_are_not_deleted(
    client, manager, create_event, create_offer
):
    paused_offer = await create_offer(manager.venue, active=False)
    deleted_offer = await create_offer(manager.venue)
    await create_offer(event=await create_event(manager.venue))
    await client.delete(f"/offers/{deleted_offer.id}", headers=manager.headers)

    response = await client.get(f"/venues/{manager.venue.id}/offers", headers=manager.headers)

    assert [offer["id"] for offer in response.json()["items"]] == [str(paused_offer.id)]


async def test_deleted_offer_cannot_be_resumed(client, manager, create_offer, patch_offer):
    offer = await create_offer(manager.venue)
    await client.delete(f"/offers/{offer.id}", headers=manager.headers)

    assert (await patch_offer(offer, active=True)).status_code == 404


async def test_editing_and_deleting_keep_the_guests_savings(
    client, manager, guest, guest_headers, create_offer, create_redemption, patch_offer
):
    offer = await create_offer(manager.venue)
    await create_redemption(offer=offer, profile=guest)

    await patch_offer(offer, percent=90)
    await client.delete(f"/offers/{offer.id}", headers=manager.headers)

    savings = (await client.get("/me/savings", headers=guest_headers)).json()
    assert savings["totalSavedAmount"] == "50.00"


async def test_offer_is_available_only_with_a_published_event(session, create_event, create_offer):
    for status in EventStatus:
        await create_offer(event=await create_event(status=status), title=status)

    titles = await session.scalars(select(Offer.title).where(is_offer_available()))

    assert list(titles) == ["published"]
