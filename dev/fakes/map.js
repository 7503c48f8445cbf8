import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

/**
 * A map that draws only its marker. `props` holds the latest props of the mounted Surface, through
 * which a test presses pins and moves the camera; `renderedProps` holds those of every render.
 * @param {{ isConfigured?: boolean, loadResult?: "load" | "error" | "none" }} options
 */
export function createMapFake({ isConfigured = true, loadResult = "load" } = {}) {
  const renderedProps = [];

  function Surface(props) {
    useEffect(() => {
      renderedProps.push(props);
    });

    const reportLoadResult = useEffectEvent(() => {
      if (fake.loadResult === "load") props.onLoad();
      if (fake.loadResult === "error") props.onError();
    });
    useEffect(() => reportLoadResult(), []);

    return <View testID="map-surface">{props.marker?.element}</View>;
  }

  const fake = {
    initialize: jest.fn(async () => isConfigured),
    Surface,
    loadResult,
    renderedProps,
    get props() {
      return renderedProps.at(-1);
    },
  };
  return fake;
}
