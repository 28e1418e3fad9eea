import { useTranslation } from "react-i18next";

import { getErrorCause } from "../../data/errorCause";
import { useCurrentChallenge } from "../../hooks/challenges/useChallenges";
import { EmptyState, ErrorState, Screen } from "../ui";
import { ChallengeDetails } from "./ChallengeDetails";
import { ChallengeSkeleton } from "./ChallengeSkeleton";
import { PastChallenges } from "./PastChallenges";
import { SyncNotices } from "./SyncNotices";

export function ChallengesScreen() {
  const { t } = useTranslation();
  const { data, error, isPending, refetch } = useCurrentChallenge();
  const hasNoChallenge = getErrorCause(error) === "notFound";
  const challenge = hasNoChallenge ? undefined : data;

  function renderCurrentChallenge() {
    if (challenge) return <ChallengeDetails challenge={challenge} />;
    if (isPending) return <ChallengeSkeleton />;
    if (!hasNoChallenge) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <>
        <SyncNotices />
        <EmptyState
          icon="trophy"
          title={t("challenges.none.title")}
          message={t("challenges.none.message")}
          action={{ label: t("challenges.none.action"), icon: "refresh", onPress: refetch }}
          testID="challenge-none"
        />
      </>
    );
  }

  return (
    <Screen title={t("challenges.title")} testID="challenges-screen">
      {renderCurrentChallenge()}
      {!isPending && <PastChallenges currentId={challenge?.id} />}
    </Screen>
  );
}
