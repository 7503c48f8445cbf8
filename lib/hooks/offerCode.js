import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { computeOfferCode, getCodeWindow, getRemainingMs } from "../domain/offerCode";
import { useNow } from "./clock";

const SECOND_MS = 1000;

/** Returns the current code, which is undefined until the first digest has been computed. */
export function useOfferCode(offerSecret) {
  const now = useNow(SECOND_MS);
  const codeWindow = getCodeWindow(now);
  const { data: code } = useQuery({
    queryKey: ["offerCode", offerSecret.id, codeWindow],
    queryFn: () => computeOfferCode(offerSecret.secret, codeWindow),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });
  return { code, codeWindow, secondCount: Math.ceil(getRemainingMs(now) / SECOND_MS) };
}
