import { useWindowDimensions, View } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import { POSTERS } from "../events/posters";
import StyledGradient from "../ui/StyledGradient";
import StyledImage from "../ui/StyledImage";

const { brunch, dj, ladies_night: ladiesNight, live_music: liveMusic } = POSTERS;
const COLUMNS = [
  { offset: -0.1, posters: [dj[4], dj[0], ladiesNight[0], dj[3]] },
  { offset: -0.55, posters: [liveMusic[2], liveMusic[1], brunch[2], ladiesNight[1]] },
  { offset: -0.2, posters: [brunch[1], dj[1], ladiesNight[3], liveMusic[3]] },
  { offset: -0.6, posters: [liveMusic[0], brunch[0], liveMusic[4], brunch[3]] },
];
const POSTER_WIDTH_RATIO = 0.35;
const POSTER_ASPECT_RATIO = 0.82;

/** Tilted posters that fill their parent's free height and fade into the page. */
export default function PosterWall() {
  const { background } = usePalette();
  const posterWidth = useWindowDimensions().width * POSTER_WIDTH_RATIO;
  const posterHeight = posterWidth / POSTER_ASPECT_RATIO;

  return (
    <View aria-hidden className="absolute inset-0 items-center overflow-hidden">
      <View className="flex-row gap-2.5" style={{ transform: [{ rotate: "-9deg" }] }}>
        {COLUMNS.map(({ offset, posters }) => (
          <View key={offset} className="gap-2.5" style={{ marginTop: offset * posterHeight }}>
            {posters.map((poster, index) => (
              <StyledImage
                key={index}
                source={poster}
                className="rounded-corner20"
                style={{ width: posterWidth, height: posterHeight }}
              />
            ))}
          </View>
        ))}
      </View>
      <StyledGradient
        colors={[`${background}E6`, `${background}00`]}
        className="absolute inset-x-0 top-0 h-28"
      />
      <StyledGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.94]}
        className="absolute inset-x-0 -bottom-px h-36"
      />
    </View>
  );
}
