import { ActivityIndicator, View } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import Icon from "../ui/Icon";

/** The end of a row that adds a night to a plan: a plus, a spinner or a check mark. */
export default function AddMark({ isAdded, isBusy }) {
  const palette = usePalette();
  const color = isAdded ? "onBrand" : "foreground";

  return (
    <View
      aria-hidden
      className={`h-9 w-9 items-center justify-center rounded-cornerFull ${isAdded ? "bg-brand" : "bg-containerHigh"}`}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        <Icon name={isAdded ? "checkmark" : "add"} color={color} />
      )}
    </View>
  );
}
