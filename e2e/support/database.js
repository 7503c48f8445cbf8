import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { Client, defaults } from "pg";

// For an address without a host or user, libpq and asyncpg use the local socket and the system
// user. node-postgres would use TCP and $USER.
defaults.host = existsSync("/var/run/postgresql") ? "/var/run/postgresql" : "/tmp";
defaults.user = userInfo().username;

export async function connectToDatabase(databaseUrl) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  return client;
}
