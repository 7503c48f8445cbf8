from datetime import datetime, timedelta
from uuid import uuid4

import pytest


@pytest.fixture
def build_scan(guest_secret, get_code, clock):
    """Build the queue item of a scan made now."""

    def build(**fields):
        return {
            "id": str(uuid4()),
            "code": get_code(guest_secret),
            "secretId": str(guest_secret.id),
            "scannedAt": clock.get_now().isoformat(),
        } | fields

    return build


@pytest.fixture
def sync_scans(client, door):
    async def post(*items):
        response = await client.post(
            "/redemptions/sync", json={"items": items}, headers=door.headers
        )
        assert response.status_code == 200, response.text
        return response.json()["items"]

    return post


async def test_scan_at_2310_synced_twice_at_2340_is_confirmed_once(
    sync_scans, build_scan, clock, client, guest_headers
):
    clock.set_now(datetime.fromisoformat("2027-01-15T19:10Z"))
    scan = build_scan()
    clock.set_now(datetime.fromisoformat("2027-01-15T19:40Z"))

    [first_result] = await sync_scans(scan)
    [second_result] = await sync_scans(scan)

    assert first_result == second_result
    assert first_result["status"] == "confirmed"
    assert first_result["redeemedAt"] == "2027-01-15T19:10:00Z"
    assert (await client.get("/me/savings", headers=guest_headers)).json()["redemptionCount"] == 1


async def test_scan_that_was_confirmed_live_keeps_its_result(sync_scans, build_scan, client, door):
    scan = build_scan()
    attempt = {name: scan[name] for name in ("id", "code", "secretId")}
    live_response = await client.post("/redemptions", json=attempt, headers=door.headers)

    assert await sync_scans(scan) == [live_response.json()]


@pytest.mark.parametrize("fields", [{}, {"secretId": None}], ids=["scanned", "typed"])
async def test_scan_whose_live_request_arrived_expired_is_judged_at_its_time(
    sync_scans, build_scan, client, door, clock, fields
):
    scan = build_scan(**fields)
    clock.advance(timedelta(seconds=20))
    live_response = await client.post("/redemptions", json=scan, headers=door.headers)

    [result] = await sync_scans(scan)

    assert (live_response.json()["reason"], result["status"]) == ("expired", "confirmed")


async def test_scan_is_judged_at_its_time_after_the_offer_ended(sync_scans, build_scan, clock):
    scan = build_scan(secretId=None)
    clock.advance(timedelta(days=2))

    [result] = await sync_scans(scan)

    assert result["status"] == "confirmed"


async def test_oldest_scan_wins_regardless_of_upload_order(sync_scans, build_scan, clock):
    older_scan = build_scan()
    clock.advance(timedelta(minutes=1))
    newer_scan = build_scan()

    results = await sync_scans(newer_scan, older_scan)

    assert {result["id"]: result["reason"] for result in results} == {
        older_scan["id"]: None,
        newer_scan["id"]: "limit_reached",
    }


async def test_duplicate_scan_is_rejected(sync_scans, build_scan):
    results = await sync_scans(build_scan(), build_scan())

    assert [result["reason"] for result in results] == [None, "already_used"]


async def test_future_scan_is_judged_now(sync_scans, build_scan, guest_secret, get_code, clock):
    scanned_at = (clock.get_now() + timedelta(minutes=10)).isoformat()

    [result] = await sync_scans(build_scan(code=get_code(guest_secret, 60), scannedAt=scanned_at))

    assert result["reason"] == "not_recognized"


@pytest.mark.parametrize(("lag_seconds", "expected_reason"), [(2, None), (3, "not_recognized")])
async def test_door_clock_may_trail_by_2_seconds(
    sync_scans, build_scan, clock, lag_seconds, expected_reason
):
    scan = build_scan(scannedAt=(clock.get_now() - timedelta(seconds=lag_seconds)).isoformat())
    clock.advance(timedelta(minutes=30))

    [result] = await sync_scans(scan)

    assert result["reason"] == expected_reason


async def test_conflicting_item_does_not_block_the_others(sync_scans, build_scan):
    stored_scan = build_scan(code="AAAAAA")
    await sync_scans(stored_scan)

    results = await sync_scans(build_scan(id=stored_scan["id"]), build_scan())

    assert [result["status"] for result in results] == ["rejected", "confirmed"]


async def test_more_than_20_items_are_refused(client, door, build_scan):
    body = {"items": [build_scan() for _ in range(21)]}

    response = await client.post("/redemptions/sync", json=body, headers=door.headers)

    assert response.status_code == 422
    assert "items" in response.json()["fields"]


@pytest.fixture(params=["pause", "delete", "cancel_event"])
async def withdraw_offer(request, session, client, door, door_offer, create_event):
    """Make door_offer unavailable in one of the three ways that a manager can."""
    event = await create_event(door.venue)
    door_offer.event_id = event.id
    await session.commit()
    method, path, body = {
        "pause": ("PATCH", f"/offers/{door_offer.id}", {"active": False}),
        "delete": ("DELETE", f"/offers/{door_offer.id}", None),
        "cancel_event": ("PATCH", f"/events/{event.id}", {"status": "cancelled"}),
    }[request.param]
    return lambda: client.request(method, path, json=body, headers=door.manager.headers)


async def test_scan_before_the_offer_was_withdrawn_is_confirmed(
    sync_scans, build_scan, withdraw_offer, clock
):
    scan = build_scan()
    clock.advance(timedelta(minutes=10))
    (await withdraw_offer()).raise_for_status()

    [result] = await sync_scans(scan)

    assert result["status"] == "confirmed"


async def test_scan_after_the_offer_was_withdrawn_is_rejected(
    sync_scans, build_scan, withdraw_offer
):
    await withdraw_offer()

    [result] = await sync_scans(build_scan())

    assert result["reason"] == "offer_not_valid"


async def test_deleting_a_paused_offer_does_not_validate_a_scan_during_the_pause(
    sync_scans, build_scan, client, door, door_offer, clock
):
    path = f"/offers/{door_offer.id}"
    await client.patch(path, json={"active": False}, headers=door.manager.headers)
    scan = build_scan()
    clock.advance(timedelta(minutes=10))
    await client.delete(path, headers=door.manager.headers)

    [result] = await sync_scans(scan)

    assert result["reason"] == "offer_not_valid"
