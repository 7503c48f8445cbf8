// Regenerates the API files and fails if that changed them.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");

const GENERATED_FILES = ["server/openapi.json", "lib/api/schema.d.ts"];

const readGeneratedFiles = () => GENERATED_FILES.map((file) => fs.readFileSync(file, "utf8"));

const previousContents = readGeneratedFiles();
execFileSync("npm", ["run", "--silent", "api:generate"], { stdio: "inherit" });
const currentContents = readGeneratedFiles();

const staleFiles = GENERATED_FILES.filter(
  (_, index) => previousContents[index] !== currentContents[index],
);
if (staleFiles.length > 0) {
  console.error(`Stale and now regenerated: ${staleFiles.join(", ")}. Commit the result.`);
  process.exit(1);
}
