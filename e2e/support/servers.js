import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import sirv from "sirv";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
const STARTUP_OUTPUT = /Database: (?<databaseUrl>\S+).*API listening on (?<url>\S+) /s;

/** Serves the exported preview, answering deep links with index.html. */
export async function startPreviewServer() {
  const server = createServer(sirv(path.join(REPOSITORY_ROOT, "dev/dist"), { single: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}

/** Starts an API process on a database of its own, which the process drops when it stops. */
export async function startApiServer() {
  const apiProcess = spawn(
    path.join(SERVER_DIRECTORY, ".venv/bin/python"),
    ["-u", "-m", "dev", "--e2e", "--host", "127.0.0.1", "--port", "0"],
    { cwd: SERVER_DIRECTORY },
  );
  const exit = once(apiProcess, "close");

  const outputChunks = [];
  const takeOutput = () => outputChunks.splice(0).join("");
  apiProcess.stdout.on("data", (chunk) => outputChunks.push(chunk));
  apiProcess.stderr.on("data", (chunk) => outputChunks.push(chunk));

  const { url, databaseUrl } = await new Promise((resolve, reject) => {
    apiProcess.stdout.on("data", function parseStartupOutput() {
      const match = outputChunks.join("").match(STARTUP_OUTPUT);
      if (match) resolve(match.groups);
    });
    exit.then(
      ([code]) => reject(new Error(`API exited with code ${code}:\n${takeOutput()}`)),
      reject,
    );
  });

  async function stop() {
    apiProcess.kill("SIGTERM");
    await exit;
  }
  return { url, databaseUrl, takeOutput, stop };
}
