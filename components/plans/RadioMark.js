import { View } from "react-native";

import Icon from "../ui/Icon";

export default function RadioMark({ isSelected }) {
  const surface = isSelected ? "bg-brand" : "border-2 border-outline";
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-cornerFull ${surface}`}>
      {isSelected && <Icon name="checkmark" size={17} color="onBrand" />}
    </View>
  );
}
