import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchDoorDevices, pairDoorDevice, unpairDoorDevice, updateDoorPin } from "../api/door";
import { saveDoorState, useDoorStore } from "../session/door";
import { useAdapters } from "./adapters";
import { useVenueCacheUpdate } from "./venues";

function getDoorDevicesKey(venueId) {
  return ["venue", venueId, "doorDevices"];
}

export function useIsPairedWith(venueId) {
  return useDoorStore((state) => state.pairing?.venueId === venueId);
}

export function useUpdateDoorPinMutation(venueId) {
  const { secureStore } = useAdapters();
  const updateVenueCache = useVenueCacheUpdate(venueId);
  const isPaired = useIsPairedWith(venueId);
  return useMutation({
    mutationFn: (pins) => updateDoorPin(venueId, pins),
    async onSuccess({ pinUpdatedAt }) {
      // A new PIN clears the lockouts of the venue's devices on the server.
      if (isPaired) await saveDoorState(secureStore, { lockedUntil: null });
      updateVenueCache((venue) => ({ ...venue, pinUpdatedAt }));
    },
    gcTime: 0,
  });
}

export function useDoorDevicesQuery(venueId) {
  return useQuery({
    queryKey: getDoorDevicesKey(venueId),
    queryFn: () => fetchDoorDevices(venueId),
  });
}

export function usePairDeviceMutation(venue) {
  const { secureStore } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(name) {
      const { id, deviceToken } = await pairDoorDevice(venue.id, name);
      const pairing = { deviceId: id, deviceToken, venueId: venue.id, venueName: venue.name };
      await saveDoorState(secureStore, { pairing, lockedUntil: null });
    },
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: getDoorDevicesKey(venue.id) });
    },
  });
}

export function useUnpairDeviceMutation(venueId) {
  const { secureStore } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (deviceId) => unpairDoorDevice(venueId, deviceId),
    async onSuccess(_, deviceId) {
      if (useDoorStore.getState().pairing?.deviceId === deviceId) {
        await saveDoorState(secureStore, { pairing: null, lockedUntil: null });
      }
      queryClient.setQueryData(getDoorDevicesKey(venueId), (devices) =>
        devices?.filter((device) => device.id !== deviceId),
      );
    },
  });
}
