import { expect, test } from "@playwright/test";
import {
  EMPTY_LABEL_LAYOUT,
  getFocalPx,
  layOutLabels,
  selectLabelledPeaks,
  type LabelViewport,
  type Size,
} from "@toposcope/shared/finder";
import type { VisiblePeak } from "@toposcope/shared/panorama";

import { getChromiumOptions } from "../support/chromium";
import { requireVariable } from "../support/environment";
import { callTerrainPage, openTerrainPage } from "../support/terrainPage";

const HAFELEKARSPITZE = { lat: 47.3128, lon: 11.3863 };
const SOUTH_POSE = { azimuthDeg: 180, pitchDeg: 0, rollDeg: 0 };

test.use({ launchOptions: getChromiumOptions() });

function listLabelledNames(peaks: VisiblePeak[], size: Size): string[] {
  const viewport: LabelViewport = {
    lens: { ...size, focalPx: getFocalPx(size, 26), projection: "perspective" },
    insets: { top: 100, bottom: 130 },
    thicknessPx: 24,
  };
  const labels = selectLabelledPeaks(peaks, viewport.lens.focalPx, viewport.thicknessPx).map(
    (peak) => ({ ...peak, lengthPx: 160 }),
  );
  const { placements } = layOutLabels(labels, SOUTH_POSE, viewport, EMPTY_LABEL_LAYOUT);
  return labels.filter(({ id }) => placements[id]?.isVisible).map(({ name }) => name);
}

test("labels Serles and Habicht facing south from Hafelekarspitze", async ({ browser }) => {
  const terrainPage = await openTerrainPage(browser, requireVariable("TYROL_API_URL"));
  const { result: panorama } = await callTerrainPage(
    terrainPage,
    "computePanorama",
    HAFELEKARSPITZE,
  );

  const names = listLabelledNames(panorama.peaks, { width: 390, height: 844 });

  expect(names).toEqual(expect.arrayContaining(["Serles", "Habicht"]));
});
