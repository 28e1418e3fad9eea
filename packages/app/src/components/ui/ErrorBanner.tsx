import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { useErrorText } from "../../hooks/useErrorText";
import { Banner } from "./Banner";

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => unknown;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The error of one section or action, on a screen that otherwise works. */
export function ErrorBanner({
  error,
  onRetry,
  testID = "error-banner",
  ...props
}: ErrorBannerProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { title, message } = getErrorText(error);

  return (
    <Banner
      tone="danger"
      title={title}
      message={message}
      action={onRetry && { label: t("common.retry"), onPress: onRetry, testID: `${testID}-retry` }}
      testID={testID}
      {...props}
    />
  );
}
