import { useLocalSearchParams } from "expo-router";

import { PastChallengeScreen } from "../../src/components/challenges/PastChallengeScreen";

export default function PastChallengeRoute() {
  const { challengeId } = useLocalSearchParams<{ challengeId: string }>();
  return <PastChallengeScreen challengeId={challengeId} />;
}
