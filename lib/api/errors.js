import { isAxiosError, isCancel } from "axios";

/** True when the request got no response: no connection, or a timeout. */
export function isNetworkError(error) {
  return isAxiosError(error) && !isCancel(error) && !error.response;
}

/** True when the same request may succeed later: a network error or a 5xx status. */
export function isTransientError(error) {
  return isNetworkError(error) || error?.response?.status >= 500;
}

/** Returns the refusal's stable code, such as "under_age", or null. */
export function getRefusalCode(error) {
  return error?.response?.data?.code ?? null;
}

/** Returns the refusal's messages by field name. */
export function getFieldErrors(error) {
  return error?.response?.data?.fields ?? {};
}

/** Returns one sentence about error for the user. */
export function getErrorMessage(error) {
  if (isNetworkError(error)) return "We couldn’t reach Sahra. Check your connection and try again.";
  if (getRefusalCode(error)) return error.response.data.detail;
  return "Something went wrong on our side. Try again in a moment.";
}
