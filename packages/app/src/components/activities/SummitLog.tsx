import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ClimbedPeak } from "../../db/user/climbs";
import { useClimbLog } from "../../hooks/activities/useClimbLog";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../providers/ServicesContext";
import { spacing } from "../../theme";
import { Stat, StatRow } from "../ui";
import { formatDay } from "./activityDates";
import { ClimbRow } from "./ClimbRow";
import { LogPlaceholder } from "./LogPlaceholder";

export function SummitLog() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const query = useClimbLog();

  if (!query.data?.length) {
    return (
      <LogPlaceholder
        query={query}
        icon="flag"
        title={t("activities.summits.emptyTitle")}
        message={t("activities.summits.emptyMessage")}
        testID="summits-empty"
      />
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ClimbRow climb={item} timeText={formatDay(item.date, clock.now())} />
      )}
      ListHeaderComponent={<SummitTotals climbs={query.data} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      testID="summit-log"
    />
  );
}

function countPeaks(climbs: ClimbedPeak[]): number {
  return new Set(climbs.map(({ peakId }) => peakId)).size;
}

function SummitTotals({ climbs }: { climbs: ClimbedPeak[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const peakCount = countPeaks(climbs);
  const elevationsM = climbs.flatMap(({ elevationM }) => elevationM ?? []);

  return (
    <StatRow style={styles.totals}>
      <Stat
        size="small"
        value={format.number(peakCount)}
        label={t("activities.summits.countLabel", { count: peakCount })}
      />
      <Stat
        size="small"
        value={format.number(countPeaks(climbs.filter(({ verified }) => verified)))}
        label={t("activities.summits.verified")}
      />
      {elevationsM.length > 0 && (
        <Stat
          size="small"
          {...format.elevation(Math.max(...elevationsM))}
          label={t("activities.summits.highest")}
        />
      )}
    </StatRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  totals: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
