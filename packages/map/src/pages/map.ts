import "maplibre-gl/dist/maplibre-gl.css";
import "../labels/fonts.css";
import "../labels/labels.css";
import "../view/flyover.css";
import "../view/page.css";

import { connectToApp, type Endpoint } from "../bridge";
import type { MapAppMethods, MapEvent, MapMethods } from "../mapProtocol";
import { MapController } from "../view/mapController";

let startedController: Promise<MapController> | undefined;

/** Resolves to undefined after a context loss or a failed start, which only `start` reports. */
async function getController(): Promise<MapController | undefined> {
  if (!startedController) throw new Error('Method "start" has not been called.');
  const controller = await startedController.catch(() => undefined);
  return controller?.isContextLost ? undefined : controller;
}

/** Labels are measured before they are drawn, so their fonts cannot load lazily. */
async function loadFonts(): Promise<void> {
  const loads: Promise<FontFace>[] = [];
  document.fonts.forEach((font) => loads.push(font.load()));
  await Promise.all(loads);
}

const app: Endpoint<MapAppMethods, MapEvent> = connectToApp<MapMethods, MapEvent, MapAppMethods>({
  async start({ state, camera }) {
    startedController ??= loadFonts().then(() => MapController.start(app, state, camera));
    await startedController;
  },
  updateState: async (changes) => (await getController())?.updateState(changes),
  moveCamera: async (move) => (await getController())?.camera.moveCamera(move),
  fitPoints: async ({ points, ...options }) =>
    (await getController())?.camera.fitPoints(points, options),
  projectPoint: async (point) => (await getController())?.projectPoint(point) ?? null,
  retryFailedTiles: async () => (await getController())?.retryFailedTiles(),
});
