import type { Challenge } from "@toposcope/shared/api";
import { SUMMIT_RADIUS_M } from "@toposcope/shared/tracking";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import { getRemainingTime, listTargets } from "../../challenges/challengeStatus";
import { useLeaderboard } from "../../hooks/challenges/useStandings";
import { useSyncQueue } from "../../hooks/challenges/useSyncQueue";
import { useCatalogPreload } from "../../hooks/search/useCatalogPreload";
import { useNow } from "../../hooks/useNow";
import { useUser } from "../../hooks/useUser";
import { Banner } from "../ui";
import { ChallengeHero } from "./ChallengeHero";
import { LeaderboardSection } from "./LeaderboardSection";
import { SignInCard } from "./SignInCard";
import { SyncNotices } from "./SyncNotices";
import { TargetList } from "./TargetList";

export function ChallengeDetails({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const leaderboardQuery = useLeaderboard(challenge.id);
  const { items } = useSyncQueue();

  const leaderboard = leaderboardQuery.data;
  const targets = listTargets(challenge, leaderboard?.ownProgress.climbs ?? [], items);
  const remainingTime = getRemainingTime(challenge, now);
  const isClosed = remainingTime === null;
  // With these tiles, a target is verified on its summit even without signal.
  useCatalogPreload(isClosed ? [] : challenge.peaks, 2 * SUMMIT_RADIUS_M);

  return (
    <>
      <ChallengeHero
        challenge={challenge}
        leaderboard={leaderboard}
        remainingTime={remainingTime}
        targets={targets}
      />
      {isClosed && (
        <Banner
          tone="info"
          message={t("challenges.closedNotice", { month: dayjs(challenge.month).format("MMMM") })}
          testID="challenge-closed"
        />
      )}
      {user ? <SyncNotices /> : <SignInCard />}
      <TargetList targets={targets} isClosed={isClosed} now={now} />
      {user && <LeaderboardSection query={leaderboardQuery} isClosed={isClosed} />}
    </>
  );
}
