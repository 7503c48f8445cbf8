import { test as base, expect } from "@playwright/test";

import { createApiClient } from "./api";
import { connectToDatabase } from "./database";
import { launchApp, recordPageErrors } from "./device";
import { startApiServer, startPreviewServer } from "./servers";

export { expect };
export { LOGINS } from "./api";

export const test = base.extend({
  /** The server's time when a test starts; it runs on from there. Override with test.use. */
  now: ["2027-01-15T21:40:00+04:00", { option: true }],
  isSeeded: [true, { option: true }],

  apiServer: [
    async ({}, use) => {
      const server = await startApiServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 150_000 },
  ],

  previewServer: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server);
      server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ previewServer }, use) => use(previewServer.url),

  /** The API, with its database reset for this test. */
  api: async ({ apiServer, now, isSeeded }, use, testInfo) => {
    const api = createApiClient(apiServer.url);
    await api.request("POST", "/dev/reset", { body: { now, seed: isSeeded } });
    await use({ ...api, databaseUrl: apiServer.databaseUrl });
    await testInfo.attach("API output", { body: apiServer.takeOutput() });
  },

  /** queryDatabase(sql, values) returns the rows. */
  queryDatabase: async ({ api }, use) => {
    const client = await connectToDatabase(api.databaseUrl);
    await use(async (sql, values) => (await client.query(sql, values)).rows);
    await client.end();
  },

  /** Fails the test if any of its pages throws or logs an error. */
  pageErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors).toEqual([]);
  },

  /** openApp(path, options) launches the app in the test's `page`. */
  openApp: async ({ page, api, pageErrors }, use) => {
    recordPageErrors(page, pageErrors);
    await use((path = "/", options = {}) => launchApp(page, api, path, options));
  },

  /** Like openApp, on another phone: a browser context of its own. */
  openAppOnOtherDevice: async ({ browser, api, pageErrors }, use) => {
    const contexts = [];
    await use(async (path = "/", options = {}) => {
      contexts.push(await browser.newContext(options.contextOptions));
      const page = await contexts.at(-1).newPage();
      recordPageErrors(page, pageErrors);
      return launchApp(page, api, path, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
