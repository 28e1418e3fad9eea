/** Jest settings of the workspaces that contain no React Native code. */
module.exports = {
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: ["/node_modules/(?!(flatbush|flatqueue|pbf)/)"],
  // Global lookups are slow inside Jest's VM context, which dominates numeric loops.
  sandboxInjectedGlobals: ["Math", "Number"],
  testTimeout: 120_000,
};
