import { expect, type Page } from "@playwright/test";

import type { LaunchOptions } from "../fixtures";

export const PART_URL_PATTERN = "**/regions/parts/*";

/** A subscriber in the picker, whose rectangle is 20 km around the server's first view. */
export const PICKER_LAUNCH = {
  path: "/regions",
  plan: "yearly",
  signedInAs: "Anna",
} satisfies LaunchOptions;

export async function waitForReadyRegion(page: Page): Promise<void> {
  await expect(page.getByTestId("region-row").first()).toContainText("Ready ·", {
    timeout: 180_000,
  });
}

/** Presses Download in the picker, and waits until the region is ready. */
export async function downloadSelection(page: Page): Promise<void> {
  await page.getByTestId("regions-download").click();
  await waitForReadyRegion(page);
}

export async function dragCorner(page: Page, corner: string, offsetX: number, offsetY: number) {
  const { x, y, width, height } = (await page
    .getByTestId(`regions-corner-${corner}`)
    .boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 5 });
  await page.mouse.up();
}

/** Lets `partCount` parts through, and fails the requests for the others. */
export async function dropConnectionAfter(page: Page, partCount: number): Promise<void> {
  let requestCount = 0;
  await page.route(PART_URL_PATTERN, (route) =>
    requestCount++ < partCount ? route.continue() : route.abort(),
  );
}
