import DashboardScreen from "../../../components/dashboard/DashboardScreen";
import { useCurrentVenue } from "../../../lib/hooks/venues";

export default function DashboardRoute() {
  const venue = useCurrentVenue();
  return <DashboardScreen key={venue.id} venue={venue} />;
}
