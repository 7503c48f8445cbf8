import { useWindowDimensions, View } from "react-native";

import ActionButton from "./ActionButton";
import AppText from "./AppText";
import StyledImage from "./StyledImage";

const DEFAULT_COVERS = [
  require("../../assets/covers/dj_06.webp"),
  require("../../assets/covers/live_music_06.webp"),
  require("../../assets/covers/ladies_night_09.webp"),
];

// On a short screen the covers shrink, which keeps the button in view.
const SHORT_WINDOW_HEIGHT = 700;
const SHRUNK_STYLE = { marginVertical: -40, transform: [{ scale: 0.6 }] };

function FannedCovers({ covers: [leftCover, centerCover, rightCover] }) {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const sideClasses = "absolute top-5 h-[148px] w-[116px] rounded-corner20";
  return (
    <View className="h-[180px] w-[264px] items-center" style={isShort ? SHRUNK_STYLE : undefined}>
      <StyledImage
        source={leftCover}
        className={`left-0 ${sideClasses}`}
        style={{ transform: [{ rotate: "-10deg" }] }}
      />
      <StyledImage
        source={rightCover}
        className={`right-0 ${sideClasses}`}
        style={{ transform: [{ rotate: "10deg" }] }}
      />
      <View className="rounded-[24px] bg-background p-1">
        <StyledImage source={centerCover} className="h-[148px] w-[116px] rounded-corner20" />
      </View>
    </View>
  );
}

/** Three fanned covers, a headline and one way forward, centered in the available height. */
export default function EmptyLayout({
  covers = DEFAULT_COVERS,
  title,
  message,
  actionLabel,
  onAction,
  className = "",
  children,
}) {
  return (
    <View className={`grow items-center justify-center px-5 py-6 ${className}`}>
      <FannedCovers covers={covers} />
      <AppText role="heading" variant="headline" className="mt-6 max-w-[280px] text-center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="foregroundMuted" className="mt-2 max-w-[310px] text-center">
          {message}
        </AppText>
      )}
      {actionLabel && (
        <ActionButton label={actionLabel} onPress={onAction} className="mt-6 min-w-[188px]" />
      )}
      {children}
    </View>
  );
}
