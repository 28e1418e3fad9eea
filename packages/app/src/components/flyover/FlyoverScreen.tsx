import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { FlyoverSubjectId } from "../../db/user/flyoverExports";
import { useFlyoverSubject } from "../../hooks/flyover/useFlyoverSubject";
import { EmptyState, ErrorState, Screen } from "../ui";
import { FlyoverSkeleton, FlyoverView } from "./FlyoverView";

export function FlyoverScreen({ routeId, activityId }: FlyoverSubjectId) {
  const { t } = useTranslation();
  const query = useFlyoverSubject({ routeId, activityId });

  if (query.data) return <FlyoverView subject={query.data} />;
  if (query.isPending) return <FlyoverSkeleton />;
  return (
    <Screen title={t("flyover.title")} onBack={router.back}>
      {query.isError ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyState
          icon="videocam-outline"
          title={t("flyover.missing.title")}
          message={t("flyover.missing.message")}
          action={{ label: t("routes.planRoute"), onPress: () => router.replace("/planner") }}
          testID="flyover-missing"
        />
      )}
    </Screen>
  );
}
