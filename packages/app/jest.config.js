const preset = require("jest-expo/jest-preset");

/** Packages that ship only ES modules, in addition to those that the preset transforms. */
const ES_MODULE_PACKAGES = "@shopify|d3-|flatbush|flatqueue|internmap|jose|pbf";

module.exports = {
  preset: "jest-expo",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["./testing/setup.ts"],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
  ),
  // React Native loads its components lazily, so on a cold cache the first test compiles them.
  testTimeout: 300_000,
};
