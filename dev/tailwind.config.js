// NativeWind runs Tailwind in the project root, which for the preview is this directory.
module.exports = {
  ...require("../tailwind.config"),
  content: ["../app/**/*.js", "../components/**/*.js"],
};
