import type { Crest } from "./rayTracer";

/** The largest differences between the crests of one ridge on adjacent rays. */
const MAX_RELATIVE_DISTANCE_DELTA = 0.05;
const MAX_ABSOLUTE_DISTANCE_DELTA_M = 80;
const MAX_TANGENT_DELTA = 0.012;

/** The crests of one ridge on consecutive rays. */
export interface CrestChain {
  firstRayIndex: number;
  crests: Crest[];
}

/** Links each crest to the one on the previous ray when each is the other's best match. */
export function linkCrests(crestsByRay: Crest[][]): CrestChain[] {
  const chains: CrestChain[] = [];
  let previousCrests: Crest[] = [];
  let previousChains: CrestChain[] = [];

  crestsByRay.forEach((crests, rayIndex) => {
    previousChains = crests.map((crest, crestIndex) => {
      const matchIndex = findMatchIndex(crest, previousCrests);
      const isMutual =
        matchIndex >= 0 && findMatchIndex(previousCrests[matchIndex]!, crests) === crestIndex;
      const chain = isMutual
        ? previousChains[matchIndex]!
        : { firstRayIndex: rayIndex, crests: [] };
      if (!isMutual) chains.push(chain);
      chain.crests.push(crest);
      return chain;
    });
    previousCrests = crests;
  });
  return chains;
}

/** Returns the index of the most similar candidate, or −1 when none is within the limits. */
function findMatchIndex(crest: Crest, candidates: Crest[]): number {
  const maxDistanceDeltaM =
    MAX_ABSOLUTE_DISTANCE_DELTA_M + MAX_RELATIVE_DISTANCE_DELTA * crest.distanceM;
  let matchIndex = -1;
  let minCost = 1;
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index]!;
    const distanceCost = (candidate.distanceM - crest.distanceM) / maxDistanceDeltaM;
    const tangentCost = (candidate.tangent - crest.tangent) / MAX_TANGENT_DELTA;
    const cost = distanceCost * distanceCost + tangentCost * tangentCost;
    if (cost >= minCost) continue;
    minCost = cost;
    matchIndex = index;
  }
  return matchIndex;
}
