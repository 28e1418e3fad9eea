import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Target } from "../../challenges/challengeStatus";
import { createStyles, radii, spacing } from "../../theme";

/** One segment per target: first the counted ones, then those that wait to sync. */
export function SegmentedProgress({ targets }: { targets: Target[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countedCount = targets.filter(({ state }) => state === "counted").length;
  const pendingCount = targets.filter(({ state }) => state === "pending").length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("challenges.progressLabel")}
      aria-valuemin={0}
      aria-valuemax={targets.length}
      aria-valuenow={countedCount}
      style={styles.bar}
    >
      {targets.map((_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < countedCount + pendingCount && styles.pending,
            index < countedCount && styles.counted,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: "row", gap: spacing.xs },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onInverse,
    opacity: 0.22,
  },
  pending: { backgroundColor: colors.primaryOnInverse, opacity: 0.5 },
  counted: { opacity: 1 },
}));
