// Starts the API, Metro for a phone's development build, and the browser preview.
const fs = require("node:fs");
const path = require("node:path");
const { concurrently } = require("concurrently");
const { lanNetworkSync } = require("lan-network");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
const API_PORT = process.env.API_PORT ?? "8000";
const METRO_PORT = process.env.METRO_PORT ?? "8081";
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8082";

if (!fs.existsSync(path.join(SERVER_DIRECTORY, ".venv/bin/python"))) {
  console.error(
    "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
  );
  process.exit(1);
}

const lanAddress = lanNetworkSync().address;
const apiUrl = `http://${lanAddress}:${API_PORT}`;

console.log(`
  Preview        http://localhost:${PREVIEW_PORT}
  Sign-in codes  http://localhost:${API_PORT}/dev/emails
  API            ${apiUrl}
  Phone (Metro)  http://${lanAddress}:${METRO_PORT}
`);

const { result } = concurrently(
  [
    {
      name: "api",
      command: `.venv/bin/python -m dev --host 0.0.0.0 --port ${API_PORT}`,
      cwd: SERVER_DIRECTORY,
      env: { PUBLIC_URL: apiUrl, PYTHONUNBUFFERED: "1" },
    },
    {
      name: "phone",
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { APP_VARIANT: "development", API_URL: apiUrl },
    },
    {
      name: "preview",
      command: `expo start --web --port ${PREVIEW_PORT}`,
      cwd: path.join(REPOSITORY_ROOT, "dev"),
      env: { EXPO_PUBLIC_PREVIEW_API_PORT: API_PORT },
    },
  ],
  { cwd: REPOSITORY_ROOT, killOthersOn: ["success", "failure"], prefixColors: ["auto"] },
);

// The failed command has already printed its reason.
result.catch(() => process.exit(1));
