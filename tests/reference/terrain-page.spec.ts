import { chromium, expect, test } from "@playwright/test";
import type { LatLon } from "@toposcope/shared/geo";

import { getChromiumOptions } from "../support/chromium";
import { getReferencePath, readReferenceJson, requireVariable } from "../support/environment";
import { runInspect } from "../support/runProgram";
import { callTerrainPage, openTerrainPage } from "../support/terrainPage";

const POINTS_FILE = "reference/slope.json";

test("the terrain page decodes the same elevations as Node", async () => {
  const apiUrl = requireVariable("TYROL_API_URL");
  const expected = await runInspect<{ elevationM: number }[]>(
    ["terrain", getReferencePath(POINTS_FILE)],
    apiUrl,
  );
  const browser = await chromium.launch(getChromiumOptions());
  const page = await openTerrainPage(browser, apiUrl);

  const { result } = await callTerrainPage(
    page,
    "sampleTerrain",
    readReferenceJson<LatLon[]>(POINTS_FILE),
  );
  await browser.close();

  expect(result.map((sample) => sample?.elevationM)).toEqual(
    expected.map((sample) => expect.closeTo(sample.elevationM, 3)),
  );
});
