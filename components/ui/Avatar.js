import { View } from "react-native";

import AppText from "./AppText";

function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => Array.from(word)[0].toUpperCase()).join("");
}

export default function Avatar({ name, size = 56, className = "" }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-cornerFull bg-brandDeep ${className}`}
      style={{ width: size, height: size }}
    >
      <AppText
        variant={size >= 48 ? "section" : "caption"}
        weight={800}
        color="onBrandDeep"
        maxFontSizeMultiplier={1}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
