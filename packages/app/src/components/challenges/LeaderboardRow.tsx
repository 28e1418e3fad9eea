import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, spacing } from "../../theme";
import { lightColors } from "../../theme/colors";
import { Avatar } from "../account/Avatar";
import { Text } from "../ui";

/** Gold, silver and bronze, by rank. They carry dark text in both themes. */
const MEDAL_COLORS: Record<number, string> = { 1: "#fbbf24", 2: "#cbd5e1", 3: "#e8a56b" };

interface LeaderboardRowProps {
  displayName: string;
  count: number;
  /** Undefined for a user without a counted climb. */
  rank: number | undefined;
  isOwn: boolean;
}

export function LeaderboardRow({ displayName, count, rank, isOwn }: LeaderboardRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const name = isOwn ? t("challenges.leaderboard.you") : displayName;
  const rankLabel = rank ? t("challenges.rank", { rank }) : t("challenges.leaderboard.unranked");
  const medalColor = rank ? MEDAL_COLORS[rank] : undefined;

  return (
    <View
      accessible
      aria-label={[rankLabel, name, t("challenges.peakCount", { count })].join(", ")}
      style={[styles.row, isOwn && styles.ownRow]}
      testID={isOwn ? "leaderboard-own-row" : "leaderboard-row"}
    >
      <View style={[styles.rank, { backgroundColor: medalColor }]}>
        <Text
          variant="control"
          maxFontSizeMultiplier={1.3}
          color={isOwn ? "success" : "caption"}
          style={[styles.digits, medalColor !== undefined && styles.medalText]}
        >
          {rank ? format.number(rank) : "–"}
        </Text>
      </View>
      <Avatar displayName={displayName} size={32} isMuted={!isOwn} />
      <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.name}>
        {name}
      </Text>
      <View style={styles.score}>
        <Text variant="heading" style={styles.digits}>
          {count}
        </Text>
        <Text variant="caption" allowFontScaling={false} style={styles.unit}>
          {t("challenges.leaderboard.peaks", { count })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  ownRow: { backgroundColor: colors.successTint },
  rank: {
    minWidth: 26,
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  digits: { fontVariant: ["tabular-nums"] },
  medalText: { color: lightColors.text },
  name: { flex: 1 },
  score: { flexDirection: "row", alignItems: "baseline", gap: spacing.xs },
  unit: { minWidth: 38 },
}));
