import { useQuery } from "@tanstack/react-query";

import { fetchDoorBookings } from "../api/door";
import { applyQueuedArrivals } from "../domain/doorList";
import { getNight } from "../domain/dubaiTime";
import { callWithDoorToken, useDoorStore } from "../session/door";
import { useDoorQueueStore } from "../session/doorQueue";
import { useNow } from "./clock";
import { useFrameRefetch } from "./frameRefetch";
import { ACCOUNT_OFFLINE_OPTIONS, queryClient } from "./queryClient";
import { refreshQueries } from "./queryHelpers";
import { useRealtimeRoom } from "./realtime";

const DOOR_BOOKINGS_KEY = ["doorBookings"];

function refetchDoorBookings() {
  refreshQueries(queryClient, { queryKey: DOOR_BOOKINGS_KEY });
}

export function updateCachedDoorBooking(updatedBooking) {
  queryClient.setQueriesData({ queryKey: DOOR_BOOKINGS_KEY }, (bookings) =>
    bookings?.map((booking) => (booking.id === updatedBooking.id ? updatedBooking : booking)),
  );
}

/** Returns tonight's bookings with the queued arrivals applied, kept live and available offline. */
export function useDoorBookings() {
  const venueId = useDoorStore((state) => state.pairing?.venueId);
  const queuedItems = useDoorQueueStore((state) => state.items);
  const night = getNight(useNow());
  const query = useQuery({
    queryKey: [...DOOR_BOOKINGS_KEY, venueId, night],
    queryFn: () => callWithDoorToken(fetchDoorBookings),
    ...ACCOUNT_OFFLINE_OPTIONS,
  });

  useRealtimeRoom("door", venueId, refetchDoorBookings);
  useFrameRefetch(DOOR_BOOKINGS_KEY, ({ type }) => type === "booking.status");

  return { query, bookings: query.data && applyQueuedArrivals(query.data, queuedItems) };
}
