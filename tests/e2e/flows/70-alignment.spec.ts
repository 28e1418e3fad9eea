import type { Page } from "@playwright/test";

import { expect, test } from "../fixtures";
import {
  dragPanorama,
  getBoundingBox,
  readFocusedPeakName,
  readHeadingDeg,
} from "../helpers/finder";

async function readCalibrationDeg(page: Page): Promise<number[]> {
  const text = await page.getByTestId("finder-calibration-value").innerText();
  return (text.replaceAll("−", "-").match(/-?[\d.]+/g) ?? []).map(Number);
}

async function findFocusedMarkerId(page: Page): Promise<string> {
  const label = page
    .getByTestId(/^finder-label-/)
    .and(page.getByLabel(`${await readFocusedPeakName(page)},`));
  return (await label.first().getAttribute("data-testid"))!.replace("label", "summit");
}

test("corrects the sensors by itself, and keeps the correction after a restart", async ({
  page,
  phone,
}) => {
  await phone.launchApp({
    path: "/finder",
    simulator: { pose: { compassErrorDeg: 22, pitchErrorDeg: 2 } },
  });

  await expect
    .poll(() => readCalibrationDeg(page))
    .toEqual([expect.closeTo(-22, 0), expect.closeTo(-2, 0)]);

  await test.step("a summit's marker keeps its height after a restart in fog", async () => {
    const marker = page.getByTestId(await findFocusedMarkerId(page));
    const expectedY = (await getBoundingBox(marker)).y;
    await phone.updateState({ isFoggy: true });

    await phone.restartApp();

    await expect.poll(async () => (await getBoundingBox(marker)).y).toBeCloseTo(expectedY, 0);
  });
});

test("declines in fog, and can be corrected by hand", async ({ page, phone }) => {
  await phone.launchApp({ path: "/finder", simulator: { isFoggy: true } });
  await expect(page.getByTestId("finder-not-aligned")).toContainText("No clear skyline");
  const trueHeadingDeg = await readHeadingDeg(page);

  await test.step("a drag goes beyond the slider's limit", async () => {
    await dragPanorama(page, -190, -40);
    await expect.poll(async () => (await readCalibrationDeg(page))[0]).toBeGreaterThan(15);
    expect((await readCalibrationDeg(page))[1]).toBeLessThan(-2);
  });

  await test.step("the reset removes the correction", async () => {
    await page.getByTestId("finder-calibration-value").click();
    await expect.poll(() => readCalibrationDeg(page)).toEqual([0]);
  });

  await test.step("Align corrects the compass once the fog has lifted", async () => {
    await phone.updateState({ isFoggy: false, pose: { compassErrorDeg: -12 } });
    await page.getByTestId("finder-align").click();
    await expect(page.getByTestId("finder-aligned")).toBeVisible();
    await expect
      .poll(async () => Math.abs((await readHeadingDeg(page)) - trueHeadingDeg))
      .toBeLessThanOrEqual(1);
  });
});
