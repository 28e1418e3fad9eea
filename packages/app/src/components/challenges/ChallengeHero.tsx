import type { Challenge, Leaderboard } from "@toposcope/shared/api";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RemainingTime, Target } from "../../challenges/challengeStatus";
import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, spacing } from "../../theme";
import { Chip, FontScaleLimit, Text } from "../ui";
import { ChallengePicture } from "./ChallengePicture";
import { SegmentedProgress } from "./SegmentedProgress";

interface ChallengeHeroProps {
  challenge: Challenge;
  /** Undefined while signed out or loading. */
  leaderboard: Leaderboard | undefined;
  remainingTime: RemainingTime | null;
  targets: Target[];
}

export function ChallengeHero(props: ChallengeHeroProps) {
  const { challenge, leaderboard, remainingTime, targets } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const peakCount = targets.length;
  const climbedCount = leaderboard?.ownProgress.count;
  const month = dayjs(challenge.month).format("MMMM");

  return (
    <View style={styles.card}>
      <ChallengePicture targets={targets} />
      <View style={styles.chips}>
        <FontScaleLimit>
          <Chip
            tone="surface"
            icon={remainingTime ? "time-outline" : "flag-outline"}
            label={
              remainingTime
                ? t(`challenges.remaining.${remainingTime.unit}`, { count: remainingTime.count })
                : t("challenges.closed")
            }
            testID="challenge-remaining-time"
          />
          {leaderboard?.ownEntry && (
            <Chip
              tone="surface"
              icon="trophy-outline"
              label={t("challenges.rank", { rank: format.number(leaderboard.ownEntry.rank) })}
              testID="challenge-rank"
            />
          )}
        </FontScaleLimit>
      </View>
      <View style={styles.summary}>
        <Text variant="smallTitle" color="onInverse" role="heading" testID="challenge-title">
          {challenge.title}
        </Text>
        <View style={styles.progressText}>
          <Text variant="subtitle" color="onInverse" style={styles.month}>
            {climbedCount === peakCount
              ? t("challenges.monthCompleted", { month })
              : t("challenges.monthChallenge", { month })}
          </Text>
          <Text variant="heading" color="onInverse" testID="challenge-progress">
            {climbedCount === undefined
              ? t("challenges.peakCount", { count: peakCount })
              : t("challenges.progress", { climbedCount, peakCount })}
          </Text>
        </View>
        <SegmentedProgress targets={targets} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.sheet, overflow: "hidden", backgroundColor: colors.inverse },
  chips: {
    position: "absolute",
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  summary: { marginTop: -spacing.xl, paddingHorizontal: spacing.lg, paddingBottom: 18 },
  progressText: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  month: { flex: 1, opacity: 0.8 },
}));
