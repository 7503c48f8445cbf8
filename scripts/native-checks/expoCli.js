const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: "",
  API_URL: "https://api.example.com",
  PUBLIC_URL: "https://links.example.com",
  EXPO_NO_DOTENV: "1",
  CI: "1",
};

/** Runs the Expo CLI with release settings and returns its output. Throws if it fails. */
function runExpo(args, { cwd = REPOSITORY_ROOT, env = {} } = {}) {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd,
    env: { ...process.env, ...RELEASE_ENVIRONMENT, ...env },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Returns a new directory that is removed when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "sahra-"));
  process.on("exit", () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

module.exports = { createTemporaryDirectory, REPOSITORY_ROOT, runExpo };
