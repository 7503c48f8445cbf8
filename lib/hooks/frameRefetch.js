import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { subscribeToFrames } from "../realtime/client";
import { refreshQueries } from "./queryHelpers";

// Cancelling an event sends one frame per booking, and a door sync one per redemption.
export const REFETCH_DELAY_MS = 300;

/**
 * Refetches queryKey after each frame for which isRelevant(frame) is true. Frames that arrive
 * within REFETCH_DELAY_MS share one refetch.
 */
export function useFrameRefetch(queryKey, isRelevant) {
  const queryClient = useQueryClient();
  const isFrameRelevant = useEffectEvent(isRelevant);
  const refetch = useEffectEvent(() => refreshQueries(queryClient, { queryKey }));

  useEffect(() => {
    let timerId = null;
    const unsubscribe = subscribeToFrames((frame) => {
      if (timerId !== null || !isFrameRelevant(frame)) return;
      timerId = setTimeout(() => {
        timerId = null;
        refetch();
      }, REFETCH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timerId);
    };
  }, []);
}
