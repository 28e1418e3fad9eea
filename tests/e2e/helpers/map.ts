import { expect, type FrameLocator, type Locator, type Page } from "@playwright/test";
import type { BridgeMessage } from "@toposcope/map/bridge";
import type { MapCamera, MapMethods, ScreenPoint } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";
import sharp from "sharp";

const MAP_FRAME_SELECTOR = '[data-testid="terrain-map"] iframe';
const IDLE_TIMEOUT_MS = 240_000;

/** `stores` for a launch in 2D, which software rendering draws several times faster. */
export const FLAT_MAP_STORES = { "toposcope.map": { is3d: false } };

export function getMapFrame(page: Page): FrameLocator {
  return page.frameLocator(MAP_FRAME_SELECTOR);
}

/** Calls a method of the map page over the bridge, as the app does. */
async function requestFromMap<Name extends keyof MapMethods>(
  page: Page,
  method: Name,
  params: Parameters<MapMethods[Name]>[0],
) {
  // The app numbers its own requests from 0.
  const request = { type: "request", id: -1, method: String(method), params: params as unknown };
  const result = await page.locator(MAP_FRAME_SELECTOR).evaluate(
    (frame: HTMLIFrameElement, requestText) =>
      new Promise((resolve, reject) => {
        window.addEventListener("message", ({ source, data }: MessageEvent<string>) => {
          if (source !== frame.contentWindow) return;
          const message = JSON.parse(data) as BridgeMessage<unknown>;
          if (message.type === "response" && message.id < 0) resolve(message.result);
          if (message.type === "error" && message.id < 0) reject(new Error(message.message));
        });
        frame.contentWindow?.postMessage(requestText);
      }),
    JSON.stringify(request),
  );
  return result as Awaited<ReturnType<MapMethods[Name]>>;
}

/** Waits until every tile is drawn and the labels are placed. */
export async function waitForMapIdle(page: Page): Promise<void> {
  const readBusyState = async (body: HTMLElement) => {
    // A change that the app has just sent makes the page busy with its next frame.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    return body.ariaBusy;
  };
  await expect(async () => {
    expect(await getMapFrame(page).locator("body").evaluate(readBusyState)).toBe("false");
  }).toPass({ intervals: [250], timeout: IDLE_TIMEOUT_MS });
}

export async function moveMapCamera(page: Page, camera: Partial<MapCamera>): Promise<void> {
  await getMapFrame(page).locator("canvas").waitFor();
  await requestFromMap(page, "moveCamera", { ...camera, durationMs: 0 });
  await waitForMapIdle(page);
}

/** Locates the label of a peak, hut, place or line. */
export function getMapLabel(page: Page, text: string | RegExp): Locator {
  return getMapFrame(page).locator(".label").filter({ hasText: text });
}

/** Labels let touches through to the map, so Playwright's own click would refuse them. */
export async function tapMapLabel(page: Page, text: string | RegExp): Promise<void> {
  await waitForMapIdle(page);
  const box = (await getMapLabel(page, text).first().boundingBox())!;
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}

/** Returns a coordinate's position in the browser's viewport. */
export async function projectMapPoint(page: Page, { lat, lon }: LatLon): Promise<ScreenPoint> {
  await waitForMapIdle(page);
  const point = await requestFromMap(page, "projectPoint", { lat, lon });
  if (!point) throw new Error(`Point ${lat},${lon} is behind the camera.`);
  const frameBox = (await page.locator(MAP_FRAME_SELECTOR).boundingBox())!;
  return { x: frameBox.x + point.x, y: frameBox.y + point.y };
}

export async function tapMapPoint(page: Page, point: LatLon): Promise<void> {
  const { x, y } = await projectMapPoint(page, point);
  await page.mouse.click(x, y);
}

/** Holds a press until `result` is visible. */
export async function longPressMapPoint(page: Page, point: LatLon, result: Locator): Promise<void> {
  const { x, y } = await projectMapPoint(page, point);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await result.waitFor();
  await page.mouse.up();
}

/** Returns the colour on screen at a coordinate. */
export async function readMapPixel(page: Page, point: LatLon) {
  const { x, y } = await projectMapPoint(page, point);
  const image = await page.screenshot({ clip: { x, y, width: 1, height: 1 } });
  const [red = 0, green = 0, blue = 0] = await sharp(image).raw().toBuffer();
  return { red, green, blue };
}
