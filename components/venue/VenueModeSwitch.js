import { useProfileQuery } from "../../lib/hooks/account";
import { useVenueModeStore } from "../../lib/session/venueMode";
import SettingsGroup from "../ui/SettingsGroup";
import SettingsSwitchRow from "../ui/SettingsSwitchRow";
import { useVenueModeChange } from "./navigation";

/** The way into venue mode on the Profile tab. Renders nothing for a guest. */
export default function VenueModeSwitch() {
  const { data: profile } = useProfileQuery();
  const isVenueMode = useVenueModeStore((state) => state.isVenueMode);
  const changeVenueMode = useVenueModeChange();

  if (profile?.role !== "manager") return null;
  return (
    <SettingsGroup>
      <SettingsSwitchRow
        icon="storefront-outline"
        label="Venue mode"
        detail="Bookings, events and the door"
        value={isVenueMode}
        onValueChange={changeVenueMode}
      />
    </SettingsGroup>
  );
}
