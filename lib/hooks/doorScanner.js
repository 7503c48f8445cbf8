import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { getNow } from "../api/serverClock";
import { FOREIGN_QR_REASON } from "../domain/doorResults";
import { submitScan } from "../session/doorSync";
import { useAdapters } from "./adapters";
import { useDoorQueue } from "./doorQueue";

const CAMERA_PERMISSION_KEY = ["cameraPermission"];
const VERIFICATION_KEY = ["codeVerification"];
const RESCAN_DELAY_MS = 2000;

/** status is "granted", "requestable", "denied", or undefined while it is being read. */
export function useCameraPermission() {
  const { scanner } = useAdapters();
  const queryClient = useQueryClient();
  // The query refetches in the foreground, so it sees a change made in the system's Settings.
  const query = useQuery({ queryKey: CAMERA_PERMISSION_KEY, queryFn: scanner.getPermission });

  async function requestPermission() {
    queryClient.setQueryData(CAMERA_PERMISSION_KEY, await scanner.requestPermission());
  }

  return { status: query.isError ? "denied" : query.data, requestPermission };
}

async function verifyCode(parsedCode) {
  if (parsedCode) return submitScan(parsedCode);
  const createdAt = new Date(getNow()).toISOString();
  return { status: "rejected", reason: FOREIGN_QR_REASON, createdAt };
}

/**
 * Checks one code at a time. submitCode takes { code, secretId? }, or null for a foreign QR, and
 * is ignored until dismissResult. A pending result is replaced once the queue has synced it.
 */
export function useCodeVerification() {
  const mutation = useMutation({ mutationKey: VERIFICATION_KEY, mutationFn: verifyCode });
  const { results: syncedResults } = useDoorQueue();
  // The camera repeats a code faster than state updates render.
  const isLockedRef = useRef(false);
  // The previous guest's QR may still be in view, and its next code would redeem the offer again.
  const dismissedScanRef = useRef(null);

  function isRescan(secretId) {
    const scan = dismissedScanRef.current;
    return scan !== null && scan.secretId === secretId && getNow() < scan.ignoredUntil;
  }

  function submitCode(parsedCode) {
    if (isLockedRef.current || isRescan(parsedCode?.secretId)) return;
    isLockedRef.current = true;
    mutation.mutate(parsedCode);
  }

  function dismissResult() {
    const { secretId, status } = mutation.data ?? {};
    if (secretId && status !== "rejected") {
      dismissedScanRef.current = { secretId, ignoredUntil: getNow() + RESCAN_DELAY_MS };
    }
    isLockedRef.current = false;
    mutation.reset();
  }

  const storageFailure = mutation.isError && {
    status: "rejected",
    detail: "This phone couldn’t save the scan. Free some storage and try again.",
  };
  const syncedResult = syncedResults.find(({ id }) => id === mutation.data?.id);
  const result = storageFailure || (syncedResult ?? mutation.data);
  return { result, isChecking: mutation.isPending, submitCode, dismissResult };
}

export function useIsVerifyingCode() {
  return useIsMutating({ mutationKey: VERIFICATION_KEY }) > 0;
}
