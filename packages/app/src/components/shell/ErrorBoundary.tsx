import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "./FailureScreen";

/** What expo-router renders when a screen throws. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  return (
    <FailureScreen
      title={t("common.errors.unknown.title")}
      error={error}
      onRetry={() => void retry()}
    />
  );
}
