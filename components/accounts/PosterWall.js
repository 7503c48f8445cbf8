import { useWindowDimensions, View } from "react-native";

import { usePalette } from "../../lib/theme/palette";
import { POSTERS } from "../events/posters";
import StyledGradient from "../ui/StyledGradient";
import StyledImage from "../ui/StyledImage";

const { brunch, dj, ladies_night: ladiesNight, live_music: liveMusic } = POSTERS;
const COLUMNS = [
  { offset: -0.35, posters: [brunch[3], dj[0], ladiesNight[12], dj[7], brunch[7]] },
  { offset: -0.5, posters: [liveMusic[2], liveMusic[5], brunch[14], ladiesNight[1], dj[2]] },
  { offset: -0.15, posters: [brunch[5], dj[5], ladiesNight[3], liveMusic[7], ladiesNight[6]] },
  { offset: -0.45, posters: [liveMusic[3], brunch[0], ladiesNight[13], liveMusic[0], dj[3]] },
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
