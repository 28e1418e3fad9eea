import dayjs from "dayjs";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useChallengeList } from "../../hooks/challenges/useChallenges";
import { EmptyState, ErrorState, Screen } from "../ui";
import { ChallengeDetails } from "./ChallengeDetails";
import { ChallengeSkeleton } from "./ChallengeSkeleton";

export function PastChallengeScreen({ challengeId }: { challengeId: string }) {
  const { t } = useTranslation();
  const { data, error, isPending, refetch } = useChallengeList();
  const challenge = data?.find(({ id }) => id === challengeId);

  function renderChallenge() {
    if (challenge) return <ChallengeDetails challenge={challenge} />;
    if (isPending) return <ChallengeSkeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="trophy"
        title={t("challenges.unknown.title")}
        message={t("challenges.unknown.message")}
        action={{ label: t("common.back"), onPress: () => router.back() }}
      />
    );
  }

  return (
    <Screen
      title={challenge && dayjs(challenge.month).format("MMMM YYYY")}
      onBack={() => router.back()}
      testID="past-challenge-screen"
    >
      {renderChallenge()}
    </Screen>
  );
}
