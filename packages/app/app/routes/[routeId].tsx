import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { RouteDetail, RouteDetailSkeleton } from "../../src/components/routes/RouteDetail";
import { EmptyState, ErrorState, Screen } from "../../src/components/ui";
import { useRoute } from "../../src/hooks/routes/useRoutes";

export default function RouteScreen() {
  const { t } = useTranslation();
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const routeQuery = useRoute(routeId);

  if (routeQuery.data) return <RouteDetail route={routeQuery.data} />;
  if (routeQuery.isPending) return <RouteDetailSkeleton />;
  return (
    <Screen onBack={router.back}>
      {routeQuery.isError ? (
        <ErrorState error={routeQuery.error} onRetry={routeQuery.refetch} />
      ) : (
        <EmptyState
          icon="trail-sign-outline"
          title={t("routes.missing.title")}
          message={t("routes.missing.message")}
          action={{ label: t("routes.planRoute"), onPress: () => router.replace("/planner") }}
          testID="route-missing"
        />
      )}
    </Screen>
  );
}
