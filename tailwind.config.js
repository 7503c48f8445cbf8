const colors = require("./lib/theme/colors.json");

// ThemeScope assigns these variables from the active palette.
const themedColors = Object.fromEntries(
  Object.keys(colors.dark).map((token) => [token, `var(--color-${token})`]),
);

module.exports = {
  content: { relative: true, files: ["./app/**/*.js", "./components/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...themedColors, ...colors.fixed },
    extend: {
      borderRadius: {
        corner7: "7px",
        corner14: "14px",
        corner20: "20px",
        corner28: "28px",
        cornerFull: "9999px",
      },
      spacing: { 13: "52px" },
    },
  },
};
