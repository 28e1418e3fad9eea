import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Activity } from "../../db/user/activities";
import { useActivities } from "../../hooks/activities/useActivities";
import { useClimbLog } from "../../hooks/activities/useClimbLog";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../providers/ServicesContext";
import { spacing, useTheme } from "../../theme";
import { ShapeThumbnail } from "../charts/ShapeThumbnail";
import { ListRow, SectionHeading, Stat, StatRow, Text } from "../ui";
import { formatDay, formatMonth } from "./activityDates";
import { LatestActivityCard } from "./LatestActivityCard";
import { LogPlaceholder } from "./LogPlaceholder";
import { getMonthKey, groupByMonth, type MonthGroup } from "./monthGroups";

export function ActivityList() {
  const { t } = useTranslation();
  const query = useActivities();
  const groups = useMemo(() => groupByMonth(query.data ?? []), [query.data]);
  const [latestGroup] = groups;

  if (!latestGroup) {
    return (
      <LogPlaceholder
        query={query}
        icon="footsteps"
        title={t("activities.empty.title")}
        message={t("activities.empty.message")}
        testID="activities-empty"
      />
    );
  }

  // The header holds the first heading and activity, so that recycling never reloads its map.
  const items = groups.flatMap((group) => [group, ...group.activities]).slice(2);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => ("month" in item ? item.month : item.id)}
      getItemType={(item) => ("month" in item ? "heading" : "row")}
      renderItem={({ item }) =>
        "month" in item ? <MonthHeading group={item} /> : <ActivityRow activity={item} />
      }
      ListHeaderComponent={
        <>
          <CurrentMonthTotals groups={groups} />
          <MonthHeading group={latestGroup} />
          <LatestActivityCard activity={latestGroup.activities[0]!} />
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      testID="activity-list"
    />
  );
}

function CurrentMonthTotals({ groups }: { groups: MonthGroup[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentMonth = getMonthKey(useServices().clock.now());
  const { distanceM = 0, ascentM = 0 } = groups.find(({ month }) => month === currentMonth) ?? {};
  const climbs = useClimbLog().data?.filter(({ date }) => date.startsWith(currentMonth)) ?? [];

  return (
    <StatRow style={styles.totals}>
      <Stat size="small" {...format.distance(distanceM)} label={t("activities.thisMonth")} />
      <Stat size="small" {...format.elevation(ascentM)} label={t("tracking.ascent")} />
      <Stat
        size="small"
        value={format.number(climbs.length)}
        label={t("activities.summits.countLabel", { count: climbs.length })}
      />
    </StatRow>
  );
}

function useTotalsText({ distanceM, ascentM }: Pick<Activity, "distanceM" | "ascentM">): string {
  const { t } = useTranslation();
  const format = useFormat();
  const ascentText = t("tracking.ascentSummary", { ascent: format.elevation(ascentM).text });
  return `${format.distance(distanceM).text} · ${ascentText}`;
}

function MonthHeading({ group }: { group: MonthGroup }) {
  const { clock } = useServices();
  const totalsText = useTotalsText(group);
  const isCurrentMonth = group.month === getMonthKey(clock.now());

  return (
    <SectionHeading
      title={formatMonth(group.month, clock.now())}
      trailing={!isCurrentMonth && <Text variant="caption">{totalsText}</Text>}
      style={styles.heading}
    />
  );
}

function ActivityRow({ activity }: { activity: Activity }) {
  const { clock } = useServices();
  const { colors } = useTheme();
  const totalsText = useTotalsText(activity);

  return (
    <ListRow
      leading={<ShapeThumbnail outline={activity.outline} size={48} color={colors.recordedTrack} />}
      title={activity.name}
      subtitle={`${formatDay(activity.startedAt, clock.now())} · ${totalsText}`}
      onPress={() => router.push(`/activities/${activity.id}`)}
      testID={`activity-item-${activity.id}`}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  totals: { paddingTop: spacing.sm },
  heading: { paddingTop: spacing.screen },
});
