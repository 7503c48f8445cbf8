import { revokeSession } from "../api/auth";
import { getRefusalCode } from "../api/errors";

/** Sign-out takes effect on the phone at once. The token waits here until the server revokes it. */
const PENDING_TOKEN_KEY = "sahra.pendingRevocation.v1";

export function queueRevocation(secureStore, token) {
  return secureStore.setItem(PENDING_TOKEN_KEY, token);
}

/** Rejects, and keeps the token queued, when the server cannot be reached. */
export async function sendPendingRevocation(secureStore) {
  const token = await secureStore.getItem(PENDING_TOKEN_KEY);
  if (token === null) return;
  try {
    await revokeSession(token);
  } catch (error) {
    const isAlreadyRevoked = getRefusalCode(error) === "not_signed_in";
    if (!isAlreadyRevoked) throw error;
  }
  await secureStore.deleteItem(PENDING_TOKEN_KEY);
}
