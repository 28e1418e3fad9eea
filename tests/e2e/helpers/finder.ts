import { expect, type Locator, type Page } from "@playwright/test";

export async function getBoundingBox(locator: Locator) {
  await expect(locator).toBeInViewport();
  return (await locator.boundingBox())!;
}

export async function readHeadingDeg(page: Page): Promise<number> {
  return Number.parseInt(await page.getByTestId("finder-heading").inputValue());
}

export async function readFocusedPeakName(page: Page): Promise<string> {
  return (await page.getByTestId("finder-peak-card").innerText()).split("\n")[0]!;
}

export async function waitForPeaks(page: Page): Promise<void> {
  await expect(page.getByTestId("finder-peak-card")).toBeVisible();
}

/** Drags the panorama or the overlay from the lower middle of the screen. */
export async function dragPanorama(page: Page, offsetX: number, offsetY = 0): Promise<void> {
  const { width, height } = await getBoundingBox(page.getByTestId("finder-screen"));
  await page.mouse.move(width / 2, height * 0.65);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offsetX, height * 0.65 + offsetY, { steps: 10 });
  await page.mouse.up();
}

/** Sectors arrive nearest first, and this many cover the screen at any roll. */
const MIN_SECTOR_COUNT = 6;

export async function waitForCameraPicture(page: Page): Promise<void> {
  const canvas = page.getByTestId("simulated-camera").locator("canvas");
  await expect
    .poll(async () => Number(await canvas.getAttribute("data-sector-count")))
    .toBeGreaterThanOrEqual(MIN_SECTOR_COUNT);
}

export async function waitForPanorama(page: Page): Promise<void> {
  const images = page.getByTestId("finder-panorama").locator("img");
  const isScreenCovered = () =>
    images.evaluateAll((elements) => {
      const boxes = elements.map((element) => element.getBoundingClientRect());
      return boxes.some(({ left }) => left <= 0) && boxes.some(({ right }) => right >= innerWidth);
    });
  await expect.poll(isScreenCovered).toBe(true);
  await images.evaluateAll((elements: HTMLImageElement[]) =>
    Promise.all(elements.map((image) => image.decode())),
  );
}

/** Spreads two fingers to `scale` times their distance. */
export async function pinchPanorama(page: Page, scale: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 8; step++) {
    const offsetX = 30 * scale ** (step / 8);
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [-offsetX, offsetX].map((x) => ({ x: width / 2 + x, y: height * 0.62 })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
