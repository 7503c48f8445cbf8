import { ScrollView } from "react-native";

import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import Screen from "../ui/Screen";
import { useVenueModeChange } from "./navigation";

/** The frame of a screen that is shown instead of the venue tabs, with a way out of venue mode. */
export default function VenueGateScreen({ children }) {
  const changeVenueMode = useVenueModeChange();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">{children}</ScrollView>
      <ActionFooter>
        <ActionButton
          label="Leave venue mode"
          variant="tonal"
          onPress={() => changeVenueMode(false)}
        />
      </ActionFooter>
    </Screen>
  );
}
