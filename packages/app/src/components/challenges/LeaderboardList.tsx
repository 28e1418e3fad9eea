import type { Leaderboard } from "@toposcope/shared/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { useUser } from "../../hooks/useUser";
import { sizes, spacing } from "../../theme";
import { Chip, Text } from "../ui";
import { LeaderboardRow } from "./LeaderboardRow";

const COLLAPSED_ENTRY_COUNT = 5;

export function LeaderboardList({ leaderboard }: { leaderboard: Leaderboard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const displayName = useUser()?.displayName ?? "";
  const [isExpanded, setIsExpanded] = useState(false);

  const { entries, ownEntry, participantCount } = leaderboard;
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const expandLabel =
    participantCount > entries.length
      ? t("challenges.leaderboard.showMore", { count: entries.length })
      : t("challenges.leaderboard.showAll");

  return (
    <>
      {shownEntries.map((entry, index) => (
        <LeaderboardRow key={index} {...entry} />
      ))}
      {!shownEntries.some(({ isOwn }) => isOwn) && (
        <LeaderboardRow
          isOwn
          displayName={displayName}
          count={ownEntry?.count ?? 0}
          rank={ownEntry?.rank}
        />
      )}
      <View style={styles.footer}>
        <Text variant="caption" style={styles.participants} testID="leaderboard-participants">
          {t("challenges.leaderboard.participants", {
            count: participantCount,
            formattedCount: format.number(participantCount),
          })}
        </Text>
        {entries.length > COLLAPSED_ENTRY_COUNT && (
          <Chip
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={isExpanded ? t("challenges.leaderboard.showFewer") : expandLabel}
            onPress={() => setIsExpanded(!isExpanded)}
            testID="leaderboard-toggle"
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  participants: { flex: 1 },
});
