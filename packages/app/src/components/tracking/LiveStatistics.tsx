import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLiveStatistics } from "../../hooks/tracking/useLiveStatistics";
import { useFormat } from "../../hooks/useFormat";
import { spacing } from "../../theme";
import { hasSignal, type Recording } from "../../tracking/recording";
import { joinFacts } from "../details/detailText";
import { Chip, Stat, StatRow, Text } from "../ui";
import { STATUS_STYLES } from "./trackingIcons";

const UNKNOWN_VALUE = { value: "–" };

export function LiveStatistics({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, totals } = useLiveStatistics(recording);
  const { lastFix, statistics } = recording.state;
  const elevationM = lastFix?.ele ?? null;
  const details = [
    totals.runCount > 0
      ? t("tracking.runCount", { count: totals.runCount })
      : t(`tracking.types.${statistics.type}`),
    hasSignal(status) &&
      lastFix &&
      t("tracking.accuracy", { accuracy: format.elevation(lastFix.acc).text }),
  ];

  return (
    <View style={styles.statistics}>
      <View style={styles.header}>
        <View aria-live="polite">
          <Chip
            {...STATUS_STYLES[status]}
            label={t(`tracking.status.${status}`)}
            testID="track-status"
          />
        </View>
        <Text variant="caption" align="right" style={styles.details}>
          {joinFacts(details)}
        </Text>
      </View>
      <StatRow>
        <Stat
          size="large"
          value={format.elapsedTime(totals.durationS)}
          label={t("tracking.time")}
          testID="track-time"
        />
        <Stat
          size="large"
          {...format.preciseDistance(totals.distanceM)}
          label={t("tracking.distance")}
          testID="track-distance"
        />
      </StatRow>
      <StatRow>
        <Stat
          {...format.elevation(totals.ascentM)}
          label={t("tracking.ascent")}
          testID="track-ascent"
        />
        <Stat
          {...(elevationM === null ? UNKNOWN_VALUE : format.elevation(elevationM))}
          label={t("tracking.elevation")}
          testID="track-elevation"
        />
      </StatRow>
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  details: { flex: 1 },
});
