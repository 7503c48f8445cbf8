import { router } from "expo-router";

import { useRequestCounts } from "../../lib/hooks/venueBookings";
import { useCurrentVenue } from "../../lib/hooks/venues";
import Screen from "../ui/Screen";
import ScreenTitle from "../ui/ScreenTitle";
import SegmentedControl from "../ui/SegmentedControl";
import { useIsNarrowWindow } from "../ui/windowWidth";
import VenueBookingList from "./VenueBookingList";

export default function VenueBookingsScreen({ view: viewParameter }) {
  const venue = useCurrentVenue();
  const requestCounts = useRequestCounts();
  // On a narrow window the count would wrap in its segment. The tab bar shows it too.
  const requestCount = !useIsNarrowWindow() && requestCounts[venue.id];
  const hasSeveralVenues = Object.keys(requestCounts).length > 1;
  const options = [
    { value: "requests", label: requestCount ? `Requests ${requestCount}` : "Requests" },
    { value: "confirmed", label: "Confirmed" },
    { value: "past", label: "Past" },
  ];
  const view = options.find(({ value }) => value === viewParameter)?.value ?? "requests";

  return (
    <Screen>
      <ScreenTitle title="Bookings" subtitle={hasSeveralVenues && venue.name} />
      <SegmentedControl
        label="Booking lists"
        options={options}
        value={view}
        className="mx-5"
        onChange={(selectedView) => router.setParams({ view: selectedView })}
      />
      <VenueBookingList key={`${venue.id}:${view}`} venueId={venue.id} view={view} />
    </Screen>
  );
}
