export const BEARING_STEP_DEG = 10;

const BEARING_COUNT = 360 / BEARING_STEP_DEG;
const TURN_COST = 0.45;

interface Candidate {
  cost: number;
  /** Continuous, so not limited to one turn. */
  bearingsDeg: number[];
}

/**
 * Returns the cheapest sequence of `count` bearings that turns by at most `BEARING_STEP_DEG` from
 * one to the next (the Viterbi algorithm).
 */
export function chooseBearings(
  count: number,
  getCost: (index: number, bearingDeg: number) => number,
): number[] {
  let candidates = Array.from({ length: BEARING_COUNT }, (_, sector): Candidate => {
    const bearingDeg = sector * BEARING_STEP_DEG;
    return { cost: getCost(0, bearingDeg), bearingsDeg: [bearingDeg] };
  });
  for (let index = 1; index < count; index++) {
    candidates = candidates.map((_, sector, previous) => {
      const cost = getCost(index, sector * BEARING_STEP_DEG);
      return findCheapest(
        [0, -1, 1].map((turn) => {
          const origin = previous[(sector - turn + BEARING_COUNT) % BEARING_COUNT]!;
          const bearingDeg = origin.bearingsDeg.at(-1)! + turn * BEARING_STEP_DEG;
          return {
            cost: origin.cost + cost + Math.abs(turn) * TURN_COST,
            bearingsDeg: [...origin.bearingsDeg, bearingDeg],
          };
        }),
      );
    });
  }
  return findCheapest(candidates).bearingsDeg;
}

function findCheapest(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
}
