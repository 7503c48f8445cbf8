import pytest
from sqlalchemy import delete, select

from sahra.notifications.models import Device
from sahra.venues.models import VenueMember

REGISTRATION = {"pushToken": "installation-1", "platform": "android"}


async def test_notification_stays_pending_until_acknowledged(
    client, guest, guest_headers, send_notification, fetch_notifications
):
    await send_notification(guest)
    [notification] = await fetch_notifications(guest_headers)
    assert await fetch_notifications(guest_headers) == [notification]

    await client.post(
        "/notifications/ack", json={"ids": [notification["id"]]}, headers=guest_headers
    )

    assert await fetch_notifications(guest_headers) == []


async def test_pending_notifications_are_paged_oldest_first(
    client, guest, guest_headers, send_notification
):
    for title in ("First", "Second", "Third"):
        await send_notification(guest, title=title)

    first = (await client.get("/notifications?limit=2", headers=guest_headers)).json()
    cursor = {"cursor": first["nextCursor"]}
    second = (await client.get("/notifications", params=cursor, headers=guest_headers)).json()

    titles = [item["title"] for item in first["items"] + second["items"]]
    assert (titles, second["nextCursor"]) == (["First", "Second", "Third"], None)


async def test_another_profile_cannot_list_a_notification(
    create_profile, guest_headers, send_notification, fetch_notifications
):
    await send_notification(await create_profile())

    assert await fetch_notifications(guest_headers) == []


async def test_another_profile_cannot_acknowledge_a_notification(
    client, guest, guest_headers, manager, send_notification, fetch_notifications
):
    await send_notification(guest)
    [notification] = await fetch_notifications(guest_headers)

    await client.post(
        "/notifications/ack", json={"ids": [notification["id"]]}, headers=manager.headers
    )

    assert await fetch_notifications(guest_headers) == [notification]


async def test_removed_manager_keeps_only_notifications_of_their_own_bookings(
    session, manager, create_booking, send_notification, fetch_notifications
):
    guest_booking = await create_booking(manager.venue)
    own_booking = await create_booking(manager.venue, manager.profile)
    await send_notification(manager.profile, booking_id=guest_booking.id)
    await send_notification(manager.profile, booking_id=own_booking.id)

    await session.execute(delete(VenueMember))
    await session.commit()

    booking_ids = [item["bookingId"] for item in await fetch_notifications(manager.headers)]
    assert booking_ids == [str(own_booking.id)]


async def test_registering_twice_stores_one_device(client, session, guest, guest_headers):
    for _ in range(2):
        await client.post("/devices", json=REGISTRATION, headers=guest_headers)

    assert list(await session.scalars(select(Device.profile_id))) == [guest.id]


async def test_device_moves_to_the_account_that_registered_it_last(
    client, session, guest_headers, manager
):
    await client.post("/devices", json=REGISTRATION, headers=guest_headers)

    await client.post("/devices", json=REGISTRATION, headers=manager.headers)

    assert list(await session.scalars(select(Device.profile_id))) == [manager.profile.id]


async def test_sign_out_deletes_the_device(client, session, guest_headers):
    response = await client.post("/devices", json=REGISTRATION, headers=guest_headers)
    assert response.status_code == 204

    await client.post("/auth/sign-out", headers=guest_headers)

    assert list(await session.scalars(select(Device))) == []


async def test_open_page_links_to_the_app_route(client):
    response = await client.get("/open", params={"path": "/venue/booking/42"})

    assert 'href="sahra://venue/booking/42"' in response.text


@pytest.mark.parametrize("path", ["//example.com", '/"><script>', "booking"])
async def test_open_page_refuses_anything_but_an_app_route(client, path):
    response = await client.get("/open", params={"path": path})

    assert response.status_code == 422
