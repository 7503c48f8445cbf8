const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const PRODUCT_FILES = ["index.js", "app/**", "components/**", "lib/**"];
const TEST_FILES = ["**/*.test.js"];

// A layer imports only from the layers after it.
const LAYERS = [
  "app",
  "components",
  "lib/hooks",
  "lib/notifications",
  "lib/realtime",
  "lib/session",
  "lib/api",
  "lib/domain",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `${layer} must not import from a higher layer.`,
}));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "server/", "lib/api/schema.d.ts", "test-results/"]),
  expoConfig,
  {
    rules: { "no-empty": "error", "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: LAYERS, from: "lib/device", message: "Read adapters with useAdapters()." },
            { target: ["index.js", "app", "components", "lib"], from: "dev" },
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXAttribute[name.name='style'] > JSXExpressionContainer > ArrowFunctionExpression",
          message: "NativeWind drops a function passed as style on iOS and Android. Use className.",
        },
        {
          selector:
            "JSXOpeningElement[name.name='ActivityIndicator'] > JSXAttribute[name.name='aria-label']",
          message: "ActivityIndicator drops aria-label on iOS and Android. Use accessibilityLabel.",
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "dev/testing/**", "dev/fakes/**", "__mocks__/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    // fast-check documents its default export as the namespace of all its functions.
    rules: { "import/no-named-as-default-member": "off" },
  },
  {
    files: ["*.config.js", "dev/*.config.js", "scripts/**", "e2e/**"],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright names its fixture callback `use` and requires a destructured first parameter.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
  },
]);
