// Compiles the production entry point to Hermes bytecode for both platforms.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { before, test } = require("node:test");

const { createTemporaryDirectory, runExpo } = require("./expoCli");

const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_EXPORT_BYTES = 10_800_000;
const DEVELOPMENT_SOURCE = /^\/?dev\/|\.test\.js$|maplibre-gl|react-native-web\//;

const outputDirectory = createTemporaryDirectory();

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), "utf8"));
}

function getPlatformFiles(platform) {
  return readOutputJson("metadata.json").fileMetadata[platform];
}

function getByteCount(relativePath) {
  return fs.statSync(path.join(outputDirectory, relativePath)).size;
}

before(() => {
  const platformArguments = ["--platform", "android", "--platform", "ios"];
  runExpo(["export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory]);
});

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle holds the real adapters and no development code`, () => {
    const { sources } = readOutputJson(`${getPlatformFiles(platform).bundle}.map`);

    assert.ok(sources.includes("/lib/device/map.js"));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  });
}

test("the Android bytecode is within its size budget", (context) => {
  const byteCount = getByteCount(getPlatformFiles("android").bundle);

  context.diagnostic(`Android bytecode: ${byteCount} bytes`);
  assert.ok(byteCount <= MAX_BYTECODE_BYTES);
});

test("the Android export with its assets is within its size budget", (context) => {
  const { bundle, assets } = getPlatformFiles("android");
  const files = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...files].reduce((sum, file) => sum + getByteCount(file), 0);

  context.diagnostic(`Android bytecode and assets: ${byteCount} bytes`);
  assert.ok(byteCount < MAX_EXPORT_BYTES);
});
