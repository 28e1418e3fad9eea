import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { REPOSITORY_DIRECTORY } from "../../support/runProgram";
import { waitForMapIdle } from "./map";
import { checkScreen } from "./screenChecks";

export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Without a GPU, the queued frames of a 3D map can outlast the action timeout. */
const DRAW_TIMEOUT_MS = 240_000;
/** An iPhone keyboard with suggestions: 253 points at a height of 568, and 336 at 844. */
const KEYBOARD_HEIGHT = "calc(30vh + 83px)";
const BACKGROUND_COLORS = { light: "rgb(255, 255, 255)", dark: "rgb(11, 18, 32)" };

type ColorScheme = keyof typeof BACKGROUND_COLORS;

async function emulateColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/**
 * Repeats the change until the app follows it. Chromium drops a media query's change event if
 * `matches` is read before the next frame, as react-native-web does on each render.
 */
async function applyColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  let isRetry = false;
  await expect(async () => {
    if (isRetry) await emulateColorScheme(page, colorScheme === "dark" ? "light" : "dark");
    isRetry = true;
    await emulateColorScheme(page, colorScheme);
    const backgroundColor = await page.evaluate(() => document.body.style.backgroundColor);
    expect(backgroundColor).toBe(BACKGROUND_COLORS[colorScheme]);
  }).toPass({ timeout: DRAW_TIMEOUT_MS });
}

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
    await applyColorScheme(page, colorScheme);
    await waitUntilDrawn?.(page);
    const fileName = `${name}-${colorScheme}.png`;
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, "screenshots", fileName),
      timeout: DRAW_TIMEOUT_MS,
    });
  }
  await checkScreen(page, name);
}

export function captureMap(page: Page, name: string): Promise<void> {
  return captureScreen(page, name, waitForMapIdle);
}

/** Captures the app as `KeyboardAvoidingView` lays it out above a keyboard, and checks the field. */
export async function captureWithKeyboard(page: Page, name: string): Promise<void> {
  const style = await page.addStyleTag({
    content: `#root { box-sizing: border-box; border-bottom: ${KEYBOARD_HEIGHT} solid #8e939c; }`,
  });
  const field = page.locator("input:focus");
  // A native scroll view does this when the keyboard opens.
  await field.scrollIntoViewIfNeeded();
  await expect(field).toBeInViewport({ ratio: 0.99 });
  await captureScreen(page, name);
  await style.evaluate((element: HTMLElement) => element.remove());
}
