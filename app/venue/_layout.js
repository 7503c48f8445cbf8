import { Stack } from "expo-router";

import ThemedStack from "../../components/root/ThemedStack";
import VenueGate from "../../components/venue/VenueGate";

export const unstable_settings = { anchor: "(tabs)" };

const EDITOR_ROUTES = ["event/new", "event/[id]", "offer/new", "offer/[id]"];

export default function VenueLayout() {
  return (
    <VenueGate>
      <ThemedStack>
        <Stack.Screen name="(tabs)" />
        {EDITOR_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={{ animation: "slide_from_bottom" }} />
        ))}
      </ThemedStack>
    </VenueGate>
  );
}
