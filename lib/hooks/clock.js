import { useEffect, useState } from "react";

import { getNow, useClockStore } from "../api/serverClock";
import { useIsAppActive } from "./appState";

/**
 * Returns the server's time in epoch milliseconds. The value updates at each multiple of
 * intervalMs, when the clock is corrected, and when the app returns to the foreground.
 */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(getNow);
  const offsetMs = useClockStore((state) => state.offsetMs);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    let timerId;
    function updateNow() {
      const currentTime = getNow();
      // A difference below one second would only cause a second render after mounting.
      setNow((previousTime) =>
        isSameSecond(previousTime, currentTime) && intervalMs >= 1000 ? previousTime : currentTime,
      );
      timerId = setTimeout(updateNow, intervalMs - (currentTime % intervalMs));
    }
    updateNow();
    return () => clearTimeout(timerId);
  }, [intervalMs, offsetMs, isAppActive]);

  return now;
}

function isSameSecond(firstTime, secondTime) {
  return Math.floor(firstTime / 1000) === Math.floor(secondTime / 1000);
}
