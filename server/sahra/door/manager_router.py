"""A manager's routes for the PIN and the paired devices."""

from uuid import UUID

from fastapi import APIRouter

from sahra.accounts.dependencies import CurrentAccount
from sahra.core.dependencies import AppSettings, DatabaseSession, Now
from sahra.core.schemas import Page
from sahra.door.devices import list_devices, pair_device, unpair_device
from sahra.door.pin_changes import set_door_pin
from sahra.door.schemas import (
    DoorDeviceResponse,
    DoorPinResponse,
    DoorPinUpdate,
    PairingRequest,
    PairingResponse,
)
from sahra.venues.access import ManagedVenue

router = APIRouter(prefix="/venues/{venue_id}")


@router.put("/door-pin")
async def update_door_pin(
    body: DoorPinUpdate,
    venue: ManagedVenue,
    account: CurrentAccount,
    session: DatabaseSession,
    settings: AppSettings,
    now: Now,
) -> DoorPinResponse:
    await set_door_pin(
        session,
        settings,
        venue=venue,
        account=account,
        pin=body.pin,
        current_pin=body.current_pin,
        now=now,
    )
    return DoorPinResponse(pin_updated_at=now)


@router.get("/door-devices")
async def read_door_devices(
    venue: ManagedVenue, session: DatabaseSession
) -> Page[DoorDeviceResponse]:
    return Page(items=await list_devices(session, venue.id), next_cursor=None)


@router.post("/door-devices", status_code=201)
async def create_door_device(
    body: PairingRequest,
    venue: ManagedVenue,
    account: CurrentAccount,
    session: DatabaseSession,
    now: Now,
) -> PairingResponse:
    return await pair_device(session, venue_id=venue.id, account=account, name=body.name, now=now)


@router.delete("/door-devices/{device_id}", status_code=204)
async def delete_door_device(
    device_id: UUID, venue: ManagedVenue, session: DatabaseSession
) -> None:
    await unpair_device(session, venue_id=venue.id, device_id=device_id)
