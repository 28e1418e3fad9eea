import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../src/components/ui";

export default function NotFoundRoute() {
  const { t } = useTranslation();

  return (
    <Screen testID="not-found-screen">
      <EmptyState
        icon="trail-sign-outline"
        title={t("common.unknownLink.title")}
        message={t("common.unknownLink.message")}
        action={{ label: t("common.unknownLink.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
