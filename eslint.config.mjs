import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

/** Imports go one way: dev → app → map → shared. */
function forbidImports(directory, modules) {
  const message = `${directory} cannot depend on this module.`;
  return {
    files: [`${directory}/**`],
    rules: { "no-restricted-imports": ["error", { patterns: [{ group: modules, message }] }] },
  };
}

const DEV_MODULES = ["@toposcope/dev", "@toposcope/tests", "**/dev/**", "react-dom"];
const APP_MODULES = ["@toposcope/app", "**/app/src/**", "react", "react-native*", "expo*"];
const MAP_MODULES = ["@toposcope/map", "**/map/src/**", "maplibre-*"];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "**/generated/", "**/test-results/"]),
  js.configs.recommended,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["packages/app/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  forbidImports("packages/app", DEV_MODULES),
  forbidImports("packages/map", [...DEV_MODULES, ...APP_MODULES]),
  forbidImports("packages/shared", [...DEV_MODULES, ...APP_MODULES, ...MAP_MODULES]),
);
