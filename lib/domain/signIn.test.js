import { applyCodeInput, emailFormSchema, nameFormSchema } from "./signIn";

test.each([" Guest@Example.com", "\u200fguest@example.com\u200e\n"])(
  "%j is normalized",
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: "guest@example.com" });
  },
);

test.each(["", "guest", "guest@example", "gu est@example.com", "guest@example..com"])(
  "%j is not an address",
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each([
  ["", "4", "4"],
  ["409", "40", "40"],
  ["", "409 218", "409218"],
  ["", "٤٠٩٢١٨", "409218"],
  ["", "Your 6-digit code is 409218. It lasts 10 minutes.", "409218"],
  ["77", "77409218", "409218"],
  ["409218", "4092187", "409218"],
])("the code %j edited to %j becomes %j", (currentCode, text, expectedCode) => {
  expect(applyCodeInput(currentCode, text)).toBe(expectedCode);
});

test("a name's length counts code points", () => {
  expect(nameFormSchema.safeParse({ displayName: `N${"🌙".repeat(59)}` }).success).toBe(true);
  expect(nameFormSchema.safeParse({ displayName: `N${"🌙".repeat(60)}` }).success).toBe(false);
});
