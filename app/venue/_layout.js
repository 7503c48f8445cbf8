import ThemedStack from "../../components/root/ThemedStack";
import VenueGate from "../../components/venue/VenueGate";

export const unstable_settings = { anchor: "(tabs)" };

export default function VenueLayout() {
  return (
    <VenueGate>
      <ThemedStack />
    </VenueGate>
  );
}
