import { Image } from "expo-image";
import { View } from "react-native";

const FILL_STYLE = { width: "100%", height: "100%" };

/** expo-image, sized and clipped by `className` and `style`. Decorative unless given `alt`. */
export default function StyledImage({ className = "", style, alt, ...imageProps }) {
  return (
    <View aria-hidden={!alt} className={`overflow-hidden ${className}`} style={style}>
      <Image contentFit="cover" accessibilityLabel={alt} style={FILL_STYLE} {...imageProps} />
    </View>
  );
}
