import { ChallengesScreen } from "../../src/components/challenges/ChallengesScreen";

export default function ChallengesRoute() {
  return <ChallengesScreen />;
}
