import dayjs from "dayjs";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Activity } from "../../db/user/activities";
import { useActivityClimbs } from "../../hooks/activities/useClimbLog";
import { useRouteSummaries } from "../../hooks/routes/useRoutes";
import { useFormat } from "../../hooks/useFormat";
import { ShapeThumbnail } from "../charts/ShapeThumbnail";
import { Banner, ListRow, SectionHeading, Stat, StatRow } from "../ui";
import { ClimbRow } from "./ClimbRow";

/** The part of the sheet beneath the chart. It does not render again during a replay. */
export const ActivityDetails = memo(function ActivityDetails({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const climbs = useActivityClimbs(activity.id);
  const route = useRouteSummaries().data?.find(({ id }) => id === activity.routeId);

  return (
    <>
      <SecondaryStatistics activity={activity} />
      {activity.checkedFixCount < activity.fixCount && (
        <Banner
          tone="info"
          message={t("activities.detail.summitsPending")}
          testID="activity-summits-pending"
        />
      )}
      {climbs.length > 0 && (
        <View>
          <SectionHeading title={t("activities.sections.summits")} />
          {climbs.map((climb) => (
            <ClimbRow
              key={climb.id}
              climb={climb}
              timeText={dayjs(climb.climbedAt).format("HH:mm")}
            />
          ))}
        </View>
      )}
      {route && (
        <View>
          <SectionHeading title={t("activities.detail.followedRoute")} />
          <ListRow
            leading={<ShapeThumbnail outline={route.outline} size={40} />}
            title={route.name}
            onPress={() => router.push(`/routes/${route.id}`)}
          />
        </View>
      )}
    </>
  );
});

function SecondaryStatistics({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceM, durationS, descentM, maxElevationM, runCount, liftAscentM } = activity;
  const speedKmh = durationS > 0 ? (3.6 * distanceM) / durationS : 0;
  const elapsedS = Math.max(durationS, dayjs(activity.endedAt).diff(activity.startedAt, "second"));

  return (
    <>
      {activity.type === "ski" && (
        <StatRow>
          <Stat size="small" value={format.number(runCount)} label={t("activities.detail.runs")} />
          <Stat
            size="small"
            {...format.elevation(liftAscentM)}
            label={t("activities.detail.liftAscent")}
          />
          <Stat
            size="small"
            {...format.duration(elapsedS)}
            label={t("activities.detail.totalTime")}
          />
        </StatRow>
      )}
      <StatRow>
        <Stat
          size="small"
          {...format.speed(speedKmh)}
          label={t("activities.detail.averageSpeed")}
        />
        {maxElevationM !== null && (
          <Stat
            size="small"
            {...format.elevation(maxElevationM)}
            label={t("activities.detail.highestPoint")}
          />
        )}
        <Stat size="small" {...format.elevation(descentM)} label={t("activities.detail.descent")} />
      </StatRow>
    </>
  );
}
