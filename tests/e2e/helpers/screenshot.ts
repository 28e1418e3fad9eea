import path from "node:path";

import type { Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../../support/runProgram";

export const SMALL_VIEWPORT = { width: 320, height: 568 };

/**
 * Writes screenshots/NAME-light.png and NAME-dark.png, starting with the page's current scheme so
 * that each capture repaints only once. `waitUntilDrawn` runs before each picture.
 */
export async function captureScreen(
  page: Page,
  name: string,
  waitUntilDrawn?: (page: Page) => Promise<void>,
): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  for (const colorScheme of isDark ? (["dark", "light"] as const) : (["light", "dark"] as const)) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    await waitUntilDrawn?.(page);
    const fileName = `${name}-${colorScheme}.png`;
    await page.screenshot({ path: path.join(REPOSITORY_DIRECTORY, "screenshots", fileName) });
  }
}
