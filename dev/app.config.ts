// Lets this file import another TypeScript file.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { createAppConfig } from "../packages/app/app.config";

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
