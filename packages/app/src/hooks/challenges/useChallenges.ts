import { getCurrentChallenge, listChallenges } from "@toposcope/shared/api";
import { useEffect } from "react";

import { useCachedQuery } from "../useCachedQuery";
import { useIsScreenActive } from "../useIsScreenActive";

export const CHALLENGE_LIST_PATH = "/challenges";

export function useCurrentChallenge() {
  const query = useCachedQuery(["/challenges/current"], (client) =>
    getCurrentChallenge({ client }),
  );
  useRefetchOnActivation(query.refetch);
  return query;
}

export function useChallengeList() {
  const query = useCachedQuery([CHALLENGE_LIST_PATH], (client) => listChallenges({ client }));
  useRefetchOnActivation(query.refetch);
  return query;
}

/** A tab stays mounted, so it would otherwise keep showing the previous month. */
function useRefetchOnActivation(refetch: () => void) {
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (isScreenActive) refetch();
  }, [isScreenActive, refetch]);
}
