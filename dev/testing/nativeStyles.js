import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

// NativeWind ignores className under Jest. Importing this module resolves it as a phone build does.
const css = execFileSync(
  process.execPath,
  [require.resolve("tailwindcss/lib/cli"), "--input", "global.css", "--no-autoprefixer"],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: "utf8", stdio: "pipe" },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

export { getWarnings as getStyleWarnings } from "react-native-css-interop/test";
