import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";

import { TrackingMonitor } from "../components/tracking/TrackingMonitor";
import { i18n } from "../i18n";
import type { Services } from "../services/services";
import { AppDataProvider } from "./AppDataProvider";
import { QueryProvider } from "./QueryProvider";
import { ServicesContext } from "./ServicesContext";
import { TerrainProvider } from "./TerrainProvider";
import { ThemeProvider } from "./ThemeProvider";

/** The providers above the router. Their state survives an error in any screen. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <QueryProvider>
            <AppDataProvider>
              <TrackingMonitor />
              <TerrainProvider>{children}</TerrainProvider>
            </AppDataProvider>
          </QueryProvider>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
