import { View } from "react-native";

import { setAppearance, useAppearanceStore } from "../../lib/theme/appearance";
import AppText from "../ui/AppText";
import SegmentedControl from "../ui/SegmentedControl";

const APPEARANCE_OPTIONS = [
  { value: "system", label: "System" },
  { value: "dark", label: "Dark" },
  { value: "light", label: "Light" },
];

export default function AppearanceSettings() {
  const preference = useAppearanceStore((state) => state.preference);

  return (
    <View className="gap-2">
      <AppText role="heading" variant="label">
        Appearance
      </AppText>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preference}
        onChange={setAppearance}
      />
    </View>
  );
}
