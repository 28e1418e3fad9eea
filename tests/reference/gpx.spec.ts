import { expect, test } from "@playwright/test";

import { getReferencePath, readReferenceJson, requireVariable } from "../support/environment";
import { runInspect } from "../support/runProgram";

interface GpxCounts {
  segmentCount: number;
  pointCount: number;
}

const references =
  readReferenceJson<(GpxCounts & { file: string; unfilteredLengthM: number })[]>(
    "reference/gpx.json",
  );

function inspectFile(fileName: string) {
  return runInspect<GpxCounts & { distanceM: number; ascentM: number }>(
    ["gpx", getReferencePath(`gpx/${fileName}`)],
    requireVariable("TYROL_API_URL"),
  );
}

for (const { file, segmentCount, pointCount, unfilteredLengthM } of references) {
  test(`${file} imports with its segments, points and length`, async () => {
    const summary = await inspectFile(file);

    expect(summary).toMatchObject({ segmentCount, pointCount });
    expect(summary.distanceM).toBeCloseTo(unfilteredLengthM, -1);
  });
}

test("the ascent of a trail run is within 15% of its source's 363 m", async () => {
  const { ascentM } = await inspectFile("garmin-connect-trail-run.gpx");

  expect(Math.abs(ascentM / 363 - 1)).toBeLessThan(0.15);
});

test("a recording's ascent as a route is within 15% of its 114 m as an activity", async () => {
  // The walk is flat, but its recorded altitude drops by 110 m and recovers over four minutes.
  const { ascentM } = await inspectFile("opentracks-flat-walk-noisy-elevation.gpx");

  expect(Math.abs(ascentM / 114 - 1)).toBeLessThan(0.15);
});
