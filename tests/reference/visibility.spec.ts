import { expect, test } from "@playwright/test";
import { normalizeSignedAngle } from "@toposcope/shared/geo";

import { readReferenceJson, requireVariable } from "../support/environment";
import { runInspect } from "../support/runProgram";

interface ReferenceViewpoint {
  name: string;
  lat: number;
  lon: number;
  visible: { osmNodeId: number; azimuthDeg: number }[];
  hiddenOsmNodeIds: number[];
}

interface Peak {
  id: string;
  name: string;
  azimuthDeg: number;
}

const results: { viewpoint: ReferenceViewpoint; peaks: Peak[] }[] = [];

function findPeak(peaks: Peak[], osmNodeId: number): Peak | undefined {
  return peaks.find((peak) => peak.id === `osm-node-${osmNodeId}`);
}

function listVisibleMatches() {
  return results.flatMap(({ viewpoint, peaks }) =>
    viewpoint.visible.map((expected) => ({
      expected,
      actual: findPeak(peaks, expected.osmNodeId),
    })),
  );
}

test.beforeAll(async () => {
  for (const viewpoint of readReferenceJson<ReferenceViewpoint[]>("reference/visibility.json")) {
    const { peaks } = await runInspect<{ peaks: Peak[] }>(
      ["panorama", String(viewpoint.lat), String(viewpoint.lon)],
      requireVariable("TYROL_API_URL"),
    );
    results.push({ viewpoint, peaks });
  }
});

test("finds at least 98% of the peaks that GDAL finds visible", () => {
  const matches = listVisibleMatches();
  const foundCount = matches.filter((match) => match.actual).length;

  console.log(`Visible peaks found: ${foundCount} of ${matches.length}`);
  expect(foundCount / matches.length).toBeGreaterThanOrEqual(0.98);
});

test("reports at most 0.3% of the peaks that GDAL finds hidden", () => {
  const matches = results.flatMap(({ viewpoint, peaks }) =>
    viewpoint.hiddenOsmNodeIds.map((osmNodeId) => findPeak(peaks, osmNodeId)),
  );
  const reportedCount = matches.filter(Boolean).length;

  console.log(`Hidden peaks reported: ${reportedCount} of ${matches.length}`);
  expect(reportedCount / matches.length).toBeLessThanOrEqual(0.003);
});

test("azimuths are within 0.2° of the geodesic ones", () => {
  const errorsDeg = listVisibleMatches().flatMap(({ expected, actual }) =>
    actual ? Math.abs(normalizeSignedAngle(actual.azimuthDeg - expected.azimuthDeg)) : [],
  );

  console.log(`Largest azimuth error: ${Math.max(...errorsDeg).toFixed(3)}°`);
  expect(Math.max(...errorsDeg)).toBeLessThanOrEqual(0.2);
});

test("Serles and Habicht are visible from Hafelekarspitze", () => {
  const { peaks } = results.find(({ viewpoint }) => viewpoint.name === "Hafelekarspitze")!;

  expect(peaks.map((peak) => peak.name)).toEqual(expect.arrayContaining(["Serles", "Habicht"]));
});
