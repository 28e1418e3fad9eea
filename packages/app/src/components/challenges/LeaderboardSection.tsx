import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LeaderboardQuery } from "../../hooks/challenges/useStandings";
import { createStyles, radii } from "../../theme";
import { Card, EmptyState, ErrorBanner, ListSkeleton, SectionHeading, Text } from "../ui";
import { LeaderboardList } from "./LeaderboardList";

interface LeaderboardSectionProps {
  query: LeaderboardQuery;
  isClosed: boolean;
}

export function LeaderboardSection(props: LeaderboardSectionProps) {
  const { t } = useTranslation();

  return (
    <View testID="leaderboard">
      <SectionHeading
        title={t(`challenges.leaderboard.${props.isClosed ? "results" : "title"}`)}
        trailing={<Freshness {...props} />}
      />
      <LeaderboardBody {...props} />
    </View>
  );
}

function Freshness({ query: { data, isLive }, isClosed }: LeaderboardSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!data || (isLive && isClosed)) return null;
  if (isLive) {
    return (
      <View style={styles.live} testID="leaderboard-live">
        <View style={styles.dot} />
        <Text variant="label" color="primary">
          {t("challenges.leaderboard.live")}
        </Text>
      </View>
    );
  }
  return (
    <Text variant="label" color="caption" testID="leaderboard-updated">
      {t("challenges.leaderboard.updated", { time: dayjs(data.fetchedAt).format("D MMM, HH:mm") })}
    </Text>
  );
}

function LeaderboardBody({ query: { data, error, refetch }, isClosed }: LeaderboardSectionProps) {
  const { t } = useTranslation();

  if (!data) return error ? <ErrorBanner error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (data.entries.length > 0) return <LeaderboardList leaderboard={data} />;
  return (
    <Card>
      <EmptyState
        isCompact
        icon="podium"
        title={t(`challenges.leaderboard.${isClosed ? "emptyClosed" : "empty.title"}`)}
        message={isClosed ? undefined : t("challenges.leaderboard.empty.message")}
        testID="leaderboard-empty"
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  live: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
