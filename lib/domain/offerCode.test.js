import fc from "fast-check";
import { createHmac } from "node:crypto";

import offerCodeVectors from "../../dev/testing/offerCodeVectors.json";
import { encodeBase32 } from "./base32";
import { computeHmacSha256 } from "./hmac";
import { computeOfferCode, getCodeWindow } from "./offerCode";

const toHex = (bytes) => Buffer.from(bytes).toString("hex");

// Test case 5 of RFC 4231 truncates its output to 128 bits.
test.each([
  [
    1,
    Buffer.alloc(20, 0x0b),
    "Hi There",
    "b0344c61d8db38535ca8afceaf0bf12b881dc200c9833da726e9376c2e32cff7",
  ],
  [
    2,
    Buffer.from("Jefe"),
    "what do ya want for nothing?",
    "5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843",
  ],
  [
    3,
    Buffer.alloc(20, 0xaa),
    Buffer.alloc(50, 0xdd),
    "773ea91e36800e46854db8ebd09181a72959098b3ef8c122d9635514ced565fe",
  ],
  [
    4,
    Buffer.from("0102030405060708090a0b0c0d0e0f10111213141516171819", "hex"),
    Buffer.alloc(50, 0xcd),
    "82558a389a443c0ea4cc819899f2083a85f0faa3e578f8077a2e3ff46729665b",
  ],
  [5, Buffer.alloc(20, 0x0c), "Test With Truncation", "a3b6167473100ee06e0c796c2955552b"],
  [
    6,
    Buffer.alloc(131, 0xaa),
    "Test Using Larger Than Block-Size Key - Hash Key First",
    "60e431591ee0b67f0d8a26aacbf5b77f8e0bc6213728c5140546040f0ee37f54",
  ],
  [
    7,
    Buffer.alloc(131, 0xaa),
    "This is a test using a larger than block-size key and a larger than block-size data. " +
      "The key needs to be hashed before being used by the HMAC algorithm.",
    "9b09ffa71b942fcb27635fbcd5b0e944bfdc63644f0713938a7f51535c3a35e2",
  ],
])("HMAC-SHA256 passes RFC 4231 test case %i", async (_, key, message, expectedHex) => {
  const signature = await computeHmacSha256(key, Buffer.from(message));

  expect(toHex(signature).slice(0, expectedHex.length)).toBe(expectedHex);
});

test("HMAC-SHA256 equals Node's for any key and message", async () => {
  const arbitraryBytes = fc.uint8Array({ maxLength: 130, size: "max" });
  await fc.assert(
    fc.asyncProperty(arbitraryBytes, arbitraryBytes, async (key, message) => {
      const expectedHex = createHmac("sha256", key).update(message).digest("hex");

      expect(toHex(await computeHmacSha256(key, message))).toBe(expectedHex);
    }),
  );
});

test.each([
  ["", ""],
  ["f", "MY"],
  ["fo", "MZXQ"],
  ["foo", "MZXW6"],
  ["foob", "MZXW6YQ"],
  ["fooba", "MZXW6YTB"],
  ["foobar", "MZXW6YTBOI"],
])("base32 of %j is %j, as in RFC 4648", (text, expected) => {
  expect(encodeBase32(Buffer.from(text))).toBe(expected);
});

test.each(offerCodeVectors)(
  "the code at Unix time $unixTime is $expectedCode",
  async ({ secretBase64, unixTime, expectedCode }) => {
    expect(await computeOfferCode(secretBase64, getCodeWindow(unixTime * 1000))).toBe(expectedCode);
  },
);
