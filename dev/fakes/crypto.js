import { createHash } from "node:crypto";

/** The parts of expo-crypto that the app uses, on Node's crypto module. */

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export async function digest(algorithm, data) {
  // The native module accepts typed arrays only.
  if (!ArrayBuffer.isView(data)) throw new TypeError("data must be a typed array");
  return Uint8Array.from(createHash(algorithm).update(data).digest()).buffer;
}
