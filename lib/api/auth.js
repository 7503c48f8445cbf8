import { httpClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["SignInCodeResponse"]>} */
export async function requestSignInCode(email) {
  const response = await httpClient.post("/auth/email", { email });
  return response.data;
}

/**
 * @param {Schemas["SignInRequest"]} body
 * @returns {Promise<Schemas["SignInResponse"]>}
 */
export async function verifySignInCode(body) {
  const response = await httpClient.post("/auth/verify", body);
  return response.data;
}

/**
 * @param {Schemas["MfaPurpose"]} purpose
 * @returns {Promise<Schemas["MfaChallengeResponse"]>}
 */
export async function requestSecondFactor(purpose) {
  const response = await httpClient.post("/auth/mfa/challenge", { purpose });
  return response.data;
}

/**
 * @param {Schemas["MfaRequest"]} body
 * @returns {Promise<Schemas["TokenResponse"]>}
 */
export async function verifySecondFactor(body) {
  const response = await httpClient.post("/auth/mfa", body);
  return response.data;
}

/** Ends the session that token names, which need not be the current one. */
export async function revokeSession(token) {
  await httpClient.post("/auth/sign-out", null, { headers: { Authorization: `Bearer ${token}` } });
}
