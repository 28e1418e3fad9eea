import { useTranslation } from "react-i18next";

import { useErrorText } from "../../hooks/useErrorText";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  /** Omits the illustration, for a sheet or a card. */
  isCompact?: boolean;
  testID?: string;
}

/** Replaces content that failed to load. See also `ErrorBanner`. */
export function ErrorState({ error, onRetry, isCompact, testID = "error-state" }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { cause, title, message } = getErrorText(error);

  return (
    <EmptyState
      icon={cause === "unreachable" || cause === "timeout" ? "cloud-offline-outline" : "alert"}
      title={title}
      message={message}
      action={{
        label: t("common.retry"),
        icon: "refresh",
        onPress: onRetry,
        testID: `${testID}-retry`,
      }}
      isCompact={isCompact}
      testID={testID}
    />
  );
}
