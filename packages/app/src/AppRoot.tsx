import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";

import { AppProviders } from "./providers/AppProviders";
import type { Services } from "./services/services";

void SplashScreen.preventAutoHideAsync();

/** The whole app. Each entry point registers it with its own `services`. */
export function AppRoot({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context("../app")} />
    </AppProviders>
  );
}
