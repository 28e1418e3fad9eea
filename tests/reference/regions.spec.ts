import { expect, test } from "@playwright/test";
import type { Route } from "@toposcope/shared/route";

import { requireVariable } from "../support/environment";
import { runInspect } from "../support/runProgram";

const TYROL = "TYROL_API_URL";
const LIECHTENSTEIN = "LIECHTENSTEIN_API_URL";

const RECTANGLES = [
  { name: "Vaduz", server: LIECHTENSTEIN, bbox: "9.51,47.13,9.53,47.15" },
  { name: "Liechtenstein", server: LIECHTENSTEIN, bbox: "9.47,47.04,9.64,47.28" },
  { name: "150 × 150 km", server: LIECHTENSTEIN, bbox: "8.55,46.47,10.55,47.83" },
  { name: "Garmisch", server: TYROL, bbox: "11.0,47.38,11.15,47.52" },
  { name: "the Tyrol cell", server: TYROL, bbox: "11,47,12,48" },
];

async function downloadRegion(server: string, bbox: string) {
  const filePath = test.info().outputPath("map.db");
  const sizes = await runInspect<{ estimatedBytes: number; sizeBytes: number }>(
    ["region", bbox, filePath],
    requireVariable(server),
  );
  return { ...sizes, filePath };
}

for (const { name, server, bbox } of RECTANGLES) {
  test(`the size estimate of ${name} is within 20%`, async () => {
    const { estimatedBytes, sizeBytes } = await downloadRegion(server, bbox);

    console.log(`${name}: estimated ${estimatedBytes} bytes, downloaded ${sizeBytes}`);
    expect(Math.abs(estimatedBytes / sizeBytes - 1)).toBeLessThanOrEqual(0.2);
  });
}

test("the panorama is the same offline, up to a region's corners", async () => {
  const { filePath } = await downloadRegion(TYROL, "11.28,47.1242,11.3863,47.3128");

  for (const viewpoint of [
    "47.3128 11.3863",
    "47.1242 11.3814",
    "47.1242 11.28",
    "47.192 11.3246",
  ]) {
    const command = ["panorama", ...viewpoint.split(" ")];
    const online = await runInspect<{ peaks: unknown[] }>(command, requireVariable(TYROL));

    expect(online.peaks).not.toEqual([]);
    expect(await runInspect([...command, "--offline", filePath])).toEqual(online);
  }
});

test("a route inside a region is the same offline", async () => {
  const { filePath } = await downloadRegion(LIECHTENSTEIN, "9.51,47.09,9.62,47.15");
  const command = ["route", "47.141,9.5215", "47.1026,9.6083"];

  const online = await runInspect<Route>(command, requireVariable(LIECHTENSTEIN));
  const offline = await runInspect<Route>([...command, "--offline", filePath]);

  const { geometry, estMinutes, maxSlopeDeg } = online;
  expect(offline).toMatchObject({ geometry, estMinutes, maxSlopeDeg });
});
