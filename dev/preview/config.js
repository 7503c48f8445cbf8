// `npm run dev` sets the port. Playwright sets window.previewConfig: each worker has its own API.
const apiPort = process.env.EXPO_PUBLIC_PREVIEW_API_PORT ?? "8000";

export const configAdapter = {
  apiUrl: `http://${window.location.hostname}:${apiPort}`,
  // The preview's map needs no account; any non-empty token enables it.
  mapboxAccessToken: "preview",
  ...window.previewConfig,
};
