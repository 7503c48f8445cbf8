import { array, assert, constantFrom, property, string, uuid } from "fast-check";

import { isWellFormedCode, normalizeTypedCode, parseQrText } from "./doorCode";

const codeArbitrary = string({
  unit: constantFrom(..."ABCDEFGHIJKLMNOPQRSTUVWXYZ234567"),
  minLength: 6,
  maxLength: 6,
});

test.each([
  ["k7m-2qx", "K7M2QX"],
  ["018abc", "OIBABC"],
  ["K٧M٢QX", "K7M2QX"],
])("normalizes %s to %s", (text, expectedCode) => {
  expect(normalizeTypedCode(text)).toBe(expectedCode);
});

test("separators and case never change a code", () => {
  const separators = array(constantFrom("", " ", "-", "–"), { minLength: 6, maxLength: 6 });
  assert(
    property(codeArbitrary, separators, (code, gaps) => {
      const text = [...code.toLowerCase()].map((character, index) => character + gaps[index]);
      expect(normalizeTypedCode(text.join(""))).toBe(code);
    }),
  );
});

test.each(["K7M2Q", "K7M2QXA", "K9M2QX"])("%s is malformed", (code) => {
  expect(isWellFormedCode(code)).toBe(false);
});

test("parses an offer's QR text in either case", () => {
  assert(
    property(uuid(), codeArbitrary, (secretId, code) => {
      const text = `SAHRA:${secretId}:${code}`;
      expect(parseQrText(text)).toEqual({ secretId, code });
      expect(parseQrText(text.toUpperCase())).toEqual({ secretId, code });
    }),
  );
});

test.each(["https://example.com/menu", "SAHRA:not-a-uuid:K7M2QX", "K7M2QX", ""])(
  "%j is not an offer's QR text",
  (text) => expect(parseQrText(text)).toBeNull(),
);
