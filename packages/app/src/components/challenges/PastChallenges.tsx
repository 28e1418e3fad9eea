import dayjs from "dayjs";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getRemainingTime } from "../../challenges/challengeStatus";
import { useChallengeList } from "../../hooks/challenges/useChallenges";
import { useChallengeResults } from "../../hooks/challenges/useStandings";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { ListRow, SectionHeading } from "../ui";

export function PastChallenges({ currentId }: { currentId: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const challenges = useChallengeList().data?.filter(
    (challenge) => challenge.id !== currentId && getRemainingTime(challenge, now) === null,
  );
  const results = useChallengeResults();
  if (!challenges?.length) return null;

  return (
    <View testID="past-challenges">
      <SectionHeading title={t("challenges.past.title")} />
      {challenges.map(({ id, month, title, peakIds: { length: peakCount } }) => {
        const result = results.find(({ challengeId }) => challengeId === id);
        const peaksText = result
          ? t("challenges.progress", { climbedCount: result.count, peakCount })
          : t("challenges.peakCount", { count: peakCount });

        return (
          <ListRow
            key={id}
            icon={result ? "trophy" : "calendar-clear-outline"}
            title={title}
            subtitle={`${dayjs(month).format("MMMM YYYY")} · ${peaksText}`}
            value={result && t("challenges.rank", { rank: format.number(result.rank) })}
            onPress={() => router.navigate(`/challenges/${id}`)}
            testID={`past-challenge-${id}`}
          />
        );
      })}
    </View>
  );
}
