const os = require("node:os");
const { defineConfig } = require("@playwright/test");
const which = require("which");

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

module.exports = defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  // A worker runs a browser, an API process and its PostgreSQL connections.
  workers: Math.min(3, Math.max(1, os.availableParallelism() - 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: "dark",
    locale: "en-GB",
    timezoneId: "Asia/Dubai",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  projects: [
    { name: "flows", testMatch: "*.spec.js" },
    { name: "screens", testMatch: "screens/*.screens.js" },
    { name: "benchmarks", testMatch: "benchmarks/*.benchmark.js", timeout: 600_000 },
  ],
});
