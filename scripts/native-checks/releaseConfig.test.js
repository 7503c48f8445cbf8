const assert = require("node:assert/strict");
const { test } = require("node:test");

const { runExpo } = require("./expoCli");

const readConfig = (env) => JSON.parse(runExpo(["config", "--json"], { env }));

test("a release refuses a missing API address", () => {
  assert.throws(() => readConfig({ API_URL: "" }), /API_URL must be an absolute URL/);
});

test("a release refuses an HTTP API address", () => {
  assert.throws(() => readConfig({ API_URL: "http://api.example.com" }), /must start with https/);
});

test("a development build accepts an HTTP API address", () => {
  const config = readConfig({ APP_VARIANT: "development", API_URL: "http://api.example.com:8000" });

  assert.equal(config.extra.apiUrl, "http://api.example.com:8000");
});
