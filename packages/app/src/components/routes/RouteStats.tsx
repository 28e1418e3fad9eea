import type { RoutePlan } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { Stat, StatRow } from "../ui";

export function RouteStats({ plan }: { plan: RoutePlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasElevation = plan.samples.some(({ elevationM }) => elevationM !== null);

  function getTimeLabel(): string {
    if (plan.profile?.mode === "bike") return t("routes.onFoot");
    if (plan.estMinutes < 60) return t("routes.time");
    return t("routes.minutes", { minutes: format.number(plan.estMinutes) });
  }

  return (
    <StatRow testID="route-stats">
      <Stat
        size="small"
        {...format.duration(plan.estMinutes * 60)}
        label={getTimeLabel()}
        testID="route-time"
      />
      <Stat
        size="small"
        {...format.distance(plan.distanceM)}
        label={t("routes.distance")}
        testID="route-distance"
      />
      {hasElevation && (
        <Stat
          size="small"
          {...format.elevation(plan.ascentM)}
          label={t("routes.ascent")}
          testID="route-ascent"
        />
      )}
      {hasElevation && (
        <Stat
          size="small"
          {...format.elevation(plan.descentM)}
          label={t("routes.descent")}
          testID="route-descent"
        />
      )}
    </StatRow>
  );
}
