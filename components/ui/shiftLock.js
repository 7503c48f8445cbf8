import { useEffect, useState } from "react";

const LOCK_DURATION_MS = 500;

/**
 * Returns getRowStyle(index), which disables touches on a row that has just replaced another at
 * that index. A tap aimed at the previous row would otherwise act on the wrong one.
 * @param {string[]} rowKeys The keys of the list's rows, in order.
 */
export function useShiftLock(rowKeys) {
  const serializedKeys = JSON.stringify(rowKeys);
  const [settledKeys, setSettledKeys] = useState(rowKeys);

  useEffect(() => {
    const timerId = setTimeout(() => setSettledKeys(JSON.parse(serializedKeys)), LOCK_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [serializedKeys]);

  return function getRowStyle(index) {
    const isReplaced = index < settledKeys.length && settledKeys[index] !== rowKeys[index];
    return { pointerEvents: isReplaced ? "none" : "auto" };
  };
}
