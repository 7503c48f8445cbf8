import { View } from "react-native";

/** A placeholder block. `className` sets its size and radius. */
export default function SkeletonBlock({ className = "", style }) {
  return <View className={`bg-skeleton ${className}`} style={style} />;
}
