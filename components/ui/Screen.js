import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The page background and safe area. TabBar and ActionFooter add the bottom inset themselves. */
export default function Screen({ edges = ["top"], className = "", children }) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: edges.includes("top") ? insets.top : 0,
    paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
  };
  return (
    <View className="flex-1 bg-background" style={insetStyle}>
      <View className={`flex-1 ${className}`}>{children}</View>
    </View>
  );
}
