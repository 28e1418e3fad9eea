import { getCoverage } from "@toposcope/shared/api";
import sharp from "sharp";

import { expect, test } from "../fixtures";
import { getClockOffsetMs } from "../helpers/clock";
import { getBoundingBox, pinchPanorama, readFocusedPeakName } from "../helpers/finder";
import { skipMapRendering } from "../helpers/mapPage";

test.beforeEach(({ page }) => skipMapRendering(page));

test("shows the view from a peak", async ({ page, phone }) => {
  const clockOffsetMs = getClockOffsetMs("2027-01-15T12:00:00Z");
  await phone.launchApp({ path: "/finder", simulator: { clockOffsetMs, isFoggy: true } });
  const title = `From ${await readFocusedPeakName(page)}`;
  await page.getByTestId("finder-peak-card").click();

  await page.getByText("See the view from the top").click();

  const screen = page
    .getByTestId("finder-screen")
    .filter({ has: page.getByTestId("panorama-back") });
  await expect(screen.getByTestId("panorama-title")).toContainText(title);

  await test.step("the list turns the view to the chosen peak", async () => {
    await screen.getByTestId("finder-list").click();
    await page.getByRole("searchbox").fill("SPITZE");
    const name = page
      .getByTestId("visible-peak-row")
      .last()
      .getByText(/spitze/i);
    const expectedName = await name.innerText();
    await name.click();
    await expect(screen.getByTestId("finder-peak-card")).toContainText(expectedName);
  });

  await test.step("a pinch enlarges the terrain", async () => {
    const measureImageWidth = async () =>
      (await screen.getByTestId("finder-terrain-image").first().boundingBox())?.width;
    const initialWidth = (await measureImageWidth())!;
    await pinchPanorama(page, 4);
    await expect.poll(measureImageWidth).toBeGreaterThan(2 * initialWidth);
  });

  await test.step("the sun's times follow the date", async () => {
    await screen.getByTestId("finder-sun").click();
    const sunrise = screen.getByTestId("finder-sunrise");
    const todayText = (await sunrise.textContent())!;
    const { width } = await getBoundingBox(screen.getByTestId("finder-sun-slider"));
    await screen.getByTestId("finder-sun-slider").click({ position: { x: width * 0.4, y: 22 } });
    await expect(sunrise).not.toHaveText(todayText);
  });

  await test.step("the labelled photo is shared as a JPEG", async () => {
    const downloadPromise = page.waitForEvent("download");
    await screen.getByTestId("finder-photo").click();
    const download = await downloadPromise;
    expect(download.suggestedFilename()).toContain(title);
    expect(await sharp(await download.path()).metadata()).toMatchObject({
      format: "jpeg",
      width: 780,
    });
  });
});

test("locks a view more than 5 km away on the free plan", async ({ api, page, phone }) => {
  const { lat, lon } = (await getCoverage({ client: api })).data.firstView!;

  await phone.launchApp({ path: `/panorama?lat=${lat + 0.06}&lon=${lon}`, plan: "free" });

  await expect(page.getByTestId("panorama-locked")).toContainText("within 5");
});
