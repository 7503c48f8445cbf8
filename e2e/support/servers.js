import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { userInfo } from "node:os";
import path from "node:path";

import { expect } from "@playwright/test";
import sirv from "sirv";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const API_START_TIMEOUT_MS = 120_000;

async function listenOnFreePort(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

function createDatabaseUrl() {
  const url = new URL(
    process.env.DATABASE_URL ?? `postgresql://${userInfo().username}@localhost/postgres`,
  );
  url.pathname = `/sahra_e2e_${randomBytes(4).toString("hex")}`;
  return url.href;
}

/** Serves the exported preview, answering deep links with index.html. */
export async function startPreviewServer() {
  const server = createServer(sirv(path.join(REPOSITORY_ROOT, "dev/dist"), { single: true }));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

/** Starts an API process on a database of its own, which the process drops when it stops. */
export async function startApiServer() {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = createDatabaseUrl();
  const serverDirectory = path.join(REPOSITORY_ROOT, "server");
  const apiProcess = spawn(
    path.join(serverDirectory, ".venv/bin/python"),
    ["-m", "dev", "--e2e", "--host", "127.0.0.1", "--port", String(port)],
    { cwd: serverDirectory, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );

  const outputChunks = [];
  apiProcess.stdout.on("data", (chunk) => outputChunks.push(chunk));
  apiProcess.stderr.on("data", (chunk) => outputChunks.push(chunk));
  const takeOutput = () => outputChunks.splice(0).join("");

  const exit = once(apiProcess, "close");
  const startup = expect(() => fetch(`${url}/health`)).toPass({ timeout: API_START_TIMEOUT_MS });
  await Promise.race([startup, exit]);
  if (apiProcess.exitCode !== null) {
    throw new Error(`The API exited with code ${apiProcess.exitCode}:\n${takeOutput()}`);
  }

  async function stop() {
    apiProcess.kill("SIGTERM");
    await exit;
  }
  return { url, databaseUrl, takeOutput, stop };
}
