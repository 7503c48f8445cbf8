import { View } from "react-native";

function getEdgeClasses(isFocused, hasError) {
  if (hasError) return "border-2 border-statusNegative";
  return isFocused ? "border-2 border-brand" : "border border-outline";
}

/** The box of a field. Its edge is an overlay, so a thicker edge does not move the content. */
export default function FieldFrame({ isFocused = false, hasError = false, children }) {
  return (
    <View className="min-h-13 flex-row items-center gap-2 rounded-corner14 bg-container px-4">
      <View
        className={`pointer-events-none absolute inset-0 rounded-corner14 ${getEdgeClasses(isFocused, hasError)}`}
      />
      {children}
    </View>
  );
}
