import { expect, type Locator, type Page } from "@playwright/test";

export async function getBoundingBox(locator: Locator) {
  await expect(locator).toBeInViewport();
  return (await locator.boundingBox())!;
}

export async function readHeadingDeg(page: Page): Promise<number> {
  return Number.parseInt(await page.getByTestId("finder-heading").inputValue());
}

export async function waitForPeaks(page: Page): Promise<void> {
  await expect(page.getByTestId("finder-peak-card")).toBeVisible();
}

/** Drags the panorama from the lower middle of the screen. */
export async function dragPanorama(page: Page, offsetX: number): Promise<void> {
  const { width, height } = await getBoundingBox(page.getByTestId("finder-screen"));
  await page.mouse.move(width / 2, height * 0.65);
  await page.mouse.down();
  await page.mouse.move(width / 2 + offsetX, height * 0.65, { steps: 10 });
  await page.mouse.up();
}
