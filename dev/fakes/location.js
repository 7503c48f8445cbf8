/**
 * A location service whose `access` a test may change. The system prompt answers `promptResult`.
 * With no `position`, no position arrives until the test calls `emitPosition`.
 */
export function createLocationFake({
  permission = "undetermined",
  areServicesEnabled = true,
  isApproximate = false,
  promptResult = "granted",
  position = null,
  lastKnownPosition = null,
} = {}) {
  const listeners = new Set();
  const access = { permission, areServicesEnabled, isApproximate };

  return {
    access,
    listeners,
    emitPosition: (newPosition) => listeners.forEach((listener) => listener(newPosition)),

    getAccess: jest.fn(async () => ({ ...access })),
    requestPermission: jest.fn(async () => {
      access.permission = promptResult;
    }),
    getLastKnownPosition: jest.fn(async () => lastKnownPosition),
    watchPosition: jest.fn(async (onPosition) => {
      listeners.add(onPosition);
      if (position) onPosition(position);
      return { remove: () => listeners.delete(onPosition) };
    }),
    openAppSettings: jest.fn(async () => {}),
    openServicesSettings: jest.fn(async () => {}),
  };
}
