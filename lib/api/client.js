import { create } from "axios";

import { correctClock } from "./serverClock";

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl) {
  httpClient.defaults.baseURL = apiUrl;
}

/** Sets the bearer token of every request without its own Authorization header; null removes it. */
export function setAccessToken(token) {
  if (token) {
    httpClient.defaults.headers.common.Authorization = `Bearer ${token}`;
  } else {
    delete httpClient.defaults.headers.common.Authorization;
  }
}

/** Returns the absolute URL of a server path such as "/photos/1". An absolute URL is unchanged. */
export function resolveApiUrl(path) {
  return httpClient.getUri({ url: path });
}

function isCacheable(headers) {
  return "age" in headers || /max-age=[1-9]/.test(headers["cache-control"] ?? "");
}

httpClient.interceptors.request.use((config) => ({ ...config, sentAt: Date.now() }));

httpClient.interceptors.response.use((response) => {
  const serverTime = Date.parse(response.headers.date);
  if (serverTime && !isCacheable(response.headers)) {
    correctClock({ serverTime, sentAt: response.config.sentAt, receivedAt: Date.now() });
  }
  return response;
});
