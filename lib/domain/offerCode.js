import { encodeBase32 } from "./base32";
import { computeHmacSha256 } from "./hmac";

export const CODE_WINDOW_MS = 10_000;

const CODE_LENGTH = 6;

export function getCodeWindow(now) {
  return Math.floor(now / CODE_WINDOW_MS);
}

/** Returns the time until the next code, from CODE_WINDOW_MS down to 1. */
export function getRemainingMs(now) {
  return CODE_WINDOW_MS - (now % CODE_WINDOW_MS);
}

/** Returns the first six base32 characters of HMAC-SHA256(secret, 8-byte big-endian window). */
export async function computeOfferCode(secretBase64, codeWindow) {
  const secret = Uint8Array.from(atob(secretBase64), (character) => character.charCodeAt(0));
  const message = new DataView(new ArrayBuffer(8));
  message.setBigUint64(0, BigInt(codeWindow));

  const signature = await computeHmacSha256(secret, new Uint8Array(message.buffer));
  return encodeBase32(signature).slice(0, CODE_LENGTH);
}

export function buildQrText(secretId, code) {
  return `SAHRA:${secretId}:${code}`;
}
