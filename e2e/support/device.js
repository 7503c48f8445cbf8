const PHONE_SAFE_AREA_INSETS = { top: 47, bottom: 34 };

// Runs in the page before the app. The marker keeps a reload from restoring the initial storage.
function initializeDevice({ apiUrl, previewConfig, storageItems }) {
  if (!window.location.protocol.startsWith("http")) return;
  window.previewConfig = { apiUrl, ...previewConfig };
  if (sessionStorage.getItem("isDeviceInitialized")) return;
  sessionStorage.setItem("isDeviceInitialized", "true");
  for (const [key, value] of Object.entries(storageItems)) localStorage.setItem(key, value);
}

async function buildStorageItems(api, { isFreshInstall, token, notificationPermission }) {
  if (isFreshInstall) return {};
  const serverTime = await api.readServerTime();
  return {
    ageConfirmedAt: new Date(serverTime).toISOString(),
    "sahra.clock": JSON.stringify({ state: { offsetMs: serverTime - Date.now() }, version: 1 }),
    "preview:notificationPermission": notificationPermission,
    ...(token && { "secureStore:sahra.account.v1": JSON.stringify({ token, mfaRequired: false }) }),
  };
}

/** Gives page a phone's safe areas and stored state, then opens path. */
export async function launchApp(page, api, path, options) {
  const { signedInAs, isFreshInstall = false, notificationPermission = "granted" } = options;
  const token = options.token ?? (signedInAs && (await api.signIn(signedInAs)));
  const storageItems = {
    ...(await buildStorageItems(api, { isFreshInstall, token, notificationPermission })),
    ...options.storageItems,
  };

  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets: PHONE_SAFE_AREA_INSETS });
  await page.addInitScript(initializeDevice, {
    apiUrl: api.url,
    previewConfig: options.previewConfig,
    storageItems,
  });
  await page.goto(path);
  return { page, token };
}

/** Appends uncaught exceptions and console errors of page to errors. */
export function recordPageErrors(page, errors) {
  page.on("pageerror", (error) => errors.push(error.stack));
  page.on("console", (message) => {
    // Chromium itself logs each refused request and dropped socket, which tests cause on purpose.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === "error" && !isNetworkLog) errors.push(message.text());
  });
}
