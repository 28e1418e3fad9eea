import { listGaps } from "./gaps";
import type { Scene } from "./scene";

function listGapDistancesM(rayDistancesM: number[]): number[] {
  const traces = rayDistancesM.map((distanceM) => ({
    crests: [],
    gap: { distanceM, cause: "notCovered" as const },
  }));
  return listGaps({ eyeElevationM: 2000 } as Scene, traces).map((gap) => gap.distanceM);
}

it("merges adjacent rays of similar distance into one gap at the least distance", () => {
  expect(listGapDistancesM([4200, 4000, 4400])).toEqual([4000]);
});

it("starts a new gap where the edge of the data has receded by over a fifth", () => {
  expect(listGapDistancesM([4000, 4500, 5000, 60_000])).toEqual([4000, 5000, 60_000]);
});
