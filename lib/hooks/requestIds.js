import { randomUUID } from "expo-crypto";
import { useRef } from "react";

/**
 * Returns getRequestId(request), which gives equal requests the same id while the caller is
 * mounted. A retry after a lost response then creates no second row.
 */
export function useRequestIds() {
  const idsByRequest = useRef({});
  return (request) => (idsByRequest.current[JSON.stringify(request)] ??= randomUUID());
}
