import fs from "node:fs";
import path from "node:path";

import openApiDocument from "../../server/openapi.json";

const CALL_PATTERN = /httpClient\s*\.(get|post|put|patch|delete)\(\s*(?:"([^"]+)"|`([^`]+)`)?/g;
const SCHEMA_REFERENCE_PATTERN = /Schemas\["([^"]+)"\]/g;

const sources = fs
  .readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"))
  .map((fileName) => fs.readFileSync(path.join(__dirname, fileName), "utf8"));

function formatOperation(method, pathTemplate) {
  return `${method.toUpperCase()} ${pathTemplate.replace(/\$?\{[^}]*\}/g, "{}")}`;
}

function findMatches(pattern) {
  return sources.flatMap((source) => [...source.matchAll(pattern)]);
}

const documentedOperations = Object.entries(openApiDocument.paths).flatMap(([apiPath, methods]) =>
  Object.keys(methods).map((method) => formatOperation(method, apiPath)),
);

// A call whose path is not a literal cannot be checked, so it fails.
const calledOperations = findMatches(CALL_PATTERN).map(([, method, stringPath, templatePath]) =>
  formatOperation(method, stringPath ?? templatePath ?? "<not a literal>"),
);

const referencedSchemaNames = new Set(
  findMatches(SCHEMA_REFERENCE_PATTERN).map(([, name]) => name),
);

test.each(calledOperations)("%s is an operation in openapi.json", (operation) => {
  expect(documentedOperations).toContain(operation);
});

test.each([...referencedSchemaNames])("the JSDoc type %s is a schema in openapi.json", (name) => {
  expect(Object.keys(openApiDocument.components.schemas)).toContain(name);
});
