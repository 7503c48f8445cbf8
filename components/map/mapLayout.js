import { useMemo, useState } from "react";

export const CARD_MIN_HEIGHT = 124;

/** Measures the screen and its overlays, and derives the part of the map that stays uncovered. */
export function useMapLayout() {
  const [screen, setScreen] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [pagerHeight, setPagerHeight] = useState(CARD_MIN_HEIGHT);
  const [noticeInset, setNoticeInset] = useState(0);

  // A screen that is out of view can be laid out at zero size, which must not move the camera.
  const createHandler =
    (onMeasure) =>
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) onMeasure(layout);
    };

  const { width, height } = screen;
  const padding = useMemo(
    () => ({ top: headerHeight, bottom: pagerHeight }),
    [headerHeight, pagerHeight],
  );
  const viewport = useMemo(
    () => ({ width, height: height - padding.top - padding.bottom }),
    [width, height, padding],
  );

  return {
    isMeasured: width > 0,
    padding,
    viewport,
    noticeInset,
    onScreenLayout: createHandler(setScreen),
    onHeaderLayout: createHandler((layout) => setHeaderHeight(layout.height)),
    onPagerLayout: createHandler((layout) => setPagerHeight(layout.height)),
    onNoticeLayout: createHandler((layout) => setNoticeInset(layout.height)),
  };
}
