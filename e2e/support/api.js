/** The seeded accounts; server/dev/README.md describes them. */
export const LOGINS = {
  guest: "nadia@example.com",
  secondGuest: "omar@example.com",
  manager: "manager@example.com",
  pendingManager: "pending@example.com",
};

/** An HTTP client for the API under test, including its development-only routes. */
export function createApiClient(apiUrl) {
  /** Returns the JSON body, and throws on any status outside 2xx. */
  async function request(method, path, { body, token } = {}) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body && { "Content-Type": "application/json" }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  async function listEmails(address) {
    const { items } = await request("GET", `/dev/emails.json?to=${encodeURIComponent(address)}`);
    return items;
  }

  /** Returns the code in the newest email to address. */
  async function readEmailCode(address) {
    return (await listEmails(address)).at(-1).text.match(/\b\d{6}\b/)[0];
  }

  async function passSecondFactor(email, token) {
    await request("POST", "/auth/mfa/challenge", { token, body: { purpose: "sign_in" } });
    const body = { code: await readEmailCode(email) };
    return (await request("POST", "/auth/mfa", { token, body })).token;
  }

  /** Returns a session token, after the second factor for a manager. */
  async function signIn(email, signUpFields = {}) {
    await request("POST", "/auth/email", { body: { email } });
    const body = { email, code: await readEmailCode(email), ...signUpFields };
    const { token, mfaRequired } = await request("POST", "/auth/verify", { body });
    return mfaRequired ? passSecondFactor(email, token) : token;
  }

  async function readServerTime() {
    const response = await fetch(`${apiUrl}/health`);
    return Date.parse(response.headers.get("date"));
  }

  return {
    url: apiUrl,
    request,
    listEmails,
    readEmailCode,
    signIn,
    readServerTime,
    setClock: (now) => request("POST", "/dev/clock", { body: { now } }),
    runJobs: () => request("POST", "/dev/jobs"),
  };
}
