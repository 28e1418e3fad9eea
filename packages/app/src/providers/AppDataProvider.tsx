import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "../components/shell/FailureScreen";
import { invalidateApiQueries, subscribeToAttempts } from "../data/queryClient";
import { useStartup } from "../hooks/useStartup";
import { AppDataContext } from "./AppDataContext";

/** Renders `children` once start-up has succeeded. The splash screen shows until then. */
export function AppDataProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { appData, error, retry } = useStartup();

  useEffect(
    () =>
      appData?.responseCache.subscribe(
        (revalidation) => void invalidateApiQueries(queryClient, revalidation),
      ),
    [appData, queryClient],
  );

  useEffect(
    () =>
      subscribeToAttempts(queryClient, () => appData?.responseCache.circuitBreaker.allowRequests()),
    [appData, queryClient],
  );

  if (appData) return <AppDataContext value={appData}>{children}</AppDataContext>;
  if (error)
    return <FailureScreen title={t("common.startupFailed")} error={error} onRetry={retry} />;
  return null;
}
