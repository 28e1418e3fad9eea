import { expect, test } from "../fixtures";
import {
  FLAT_MAP_STORES,
  getMapFrame,
  getMapLabel,
  moveMapCamera,
  tapMapLabel,
  waitForMapIdle,
} from "../helpers/map";

/** The simulated phone stands on this summit. */
const SUMMIT_NAME = "Großer Valdurn";

test("a tap on a peak's label opens its sheet", async ({ page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES });

  await tapMapLabel(page, SUMMIT_NAME);

  await expect(page.getByTestId("peak-name")).toHaveText(SUMMIT_NAME);
  await expect(page.getByTestId("peak-elevation")).toHaveText(/^3,500\s*m$/);
});

test("after a switch to 3D the summit's symbol is at the position marker", async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.launchApp({ stores: { "toposcope.map": { is3d: false } } });
  await waitForMapIdle(page);

  await page.getByTestId("map-view-mode").click();
  await waitForMapIdle(page);

  const symbol = (await getMapLabel(page, SUMMIT_NAME).locator(".symbol").boundingBox())!;
  const marker = (await getMapFrame(page).locator(".position").boundingBox())!;

  expect(Math.abs(symbol.y + symbol.height - (marker.y + marker.height / 2))).toBeLessThan(6);
});

test("a zoomed-out map shows the dominant summit with a count", async ({ page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES });

  await moveMapCamera(page, { zoom: 8 });

  await expect(getMapLabel(page, SUMMIT_NAME)).toHaveText(/\+\d+$/);
});

test("the locate button explains a refused permission", async ({ page, phone }) => {
  await phone.launchApp({
    stores: FLAT_MAP_STORES,
    simulator: {
      permissions: { location: "undetermined" },
      permissionAnswers: { location: "blocked" },
    },
  });

  await page.getByTestId("map-locate").click();

  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
});

test("tiles that failed offline load on reconnection", async ({ page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES, simulator: { isOnline: false } });
  await expect(page.getByTestId("map-offline")).toBeVisible();

  await phone.updateState({ isOnline: true });

  await expect(getMapLabel(page, SUMMIT_NAME)).toBeVisible();
});

test("the map recovers from a lost WebGL context", async ({ page, phone }) => {
  await phone.launchApp({ stores: FLAT_MAP_STORES });
  await waitForMapIdle(page);

  await Promise.all([
    page.waitForEvent("framedetached"),
    getMapFrame(page)
      .locator("canvas")
      .evaluate((canvas: HTMLCanvasElement) =>
        canvas.getContext("webgl2")?.getExtension("WEBGL_lose_context")?.loseContext(),
      ),
  ]);

  await expect(getMapLabel(page, SUMMIT_NAME)).toBeVisible();
});
