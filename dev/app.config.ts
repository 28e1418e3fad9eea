import type { ExpoConfig } from "expo/config";
import { require as requireTypeScript } from "tsx/cjs/api";

import type * as AppConfig from "../packages/app/app.config";

// Expo compiles this file, but not the TypeScript files that it imports.
const { createAppConfig } = requireTypeScript(
  "../packages/app/app.config.ts",
  __filename,
) as typeof AppConfig;

/** Its own application ID lets a development build be installed beside the released app. */
const config: ExpoConfig = {
  ...createAppConfig({
    name: "Toposcope Dev",
    applicationId: "app.toposcope.dev",
    assetDirectory: "../packages/app/assets",
    allowsLocalCleartext: true,
  }),
  platforms: ["ios", "android", "web"],
  web: { name: "Toposcope", output: "single", favicon: "../packages/app/assets/splash-light.png" },
};

export default config;
