const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@rnmapbox",
  "@shopify/flash-list",
  "nativewind",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/components", "<rootDir>/lib", "<rootDir>/dev", "<rootDir>/__mocks__"],
    modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
    testMatch: ["**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a cold run also waits for Babel.
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
};
