import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "../../server/api/openapi.yaml",
  output: "src/api/generated",
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    // Callers pass the injected client, so the SDK has no global one.
    { name: "@hey-api/sdk", client: false },
    "@hey-api/typescript",
  ],
});
