import { getLocationStatus } from "./locationStatus";

const GRANTED = { permission: "granted", areServicesEnabled: true, isApproximate: false };

test.each([
  ["Hatta", { lat: 24.8, lng: 56.12 }, "precise"],
  ["Ajman", { lat: 25.41, lng: 55.44 }, "precise"],
  ["Abu Dhabi", { lat: 24.45, lng: 54.38 }, "farAway"],
  ["London", { lat: 51.5, lng: -0.12 }, "farAway"],
])("classifies a position in %s", (city, position, expected) => {
  expect(getLocationStatus({ access: GRANTED, position, hasFailed: false })).toBe(expected);
});

test("disabled services take precedence over the permission", () => {
  const access = { ...GRANTED, permission: "blocked", areServicesEnabled: false };

  expect(getLocationStatus({ access, position: null, hasFailed: false })).toBe("servicesOff");
});

test("a revoked permission takes precedence over an earlier position", () => {
  const access = { ...GRANTED, permission: "blocked" };
  const position = { lat: 25.2, lng: 55.27 };

  expect(getLocationStatus({ access, position, hasFailed: false })).toBe("blocked");
});
