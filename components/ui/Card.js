import { View } from "react-native";

import { useShadow } from "../../lib/theme/palette";
import PressableScale from "./PressableScale";

/** The one level of container. With `onPress` the whole card is a button. */
export default function Card({ padded = true, className = "", style, ...containerProps }) {
  const shadow = useShadow("card");
  const Container = containerProps.onPress ? PressableScale : View;
  return (
    <Container
      className={`rounded-corner20 bg-container ${padded ? "p-4" : ""} ${className}`}
      style={[shadow, style]}
      {...containerProps}
    />
  );
}
