import { BridgeClosedError } from "@toposcope/map/bridge";
import type { MapCamera, MapMethods, MapState } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";
import { createStore } from "zustand";

import type { Page } from "../../hooks/usePage";
import type { MapSnapshot, TerrainMapHandle } from "./MapContext";

type MapPage = Page<MapMethods>;
type CameraCommand = (page: MapPage) => Promise<void>;

const MAX_FIT_POINT_COUNT = 200;

export type MapConnection = ReturnType<typeof createMapConnection>;

/** A page that closes takes its pending requests with it. Its successor receives the whole state. */
function ignoreClosedBridge(error: unknown): void {
  if (!(error instanceof BridgeClosedError)) throw error;
}

function getChanges(previous: MapState, next: MapState): Partial<MapState> {
  return Object.fromEntries(
    Object.entries(next).filter(([key, value]) => {
      const previousValue = previous[key as keyof MapState];
      return value !== previousValue && JSON.stringify(value) !== JSON.stringify(previousValue);
    }),
  );
}

/** Keeps evenly spaced points and the last one, which is enough to frame a line. */
function samplePoints(points: LatLon[]): LatLon[] {
  const stride = Math.ceil(points.length / MAX_FIT_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}

/** Holds the camera of one `TerrainMap` across the pages that it loads, and sends to the current. */
export function createMapConnection(initialCamera: MapCamera) {
  const snapshotStore = createStore<MapSnapshot>(() => ({
    camera: initialCamera,
    status: null,
    isPageRetained: false,
  }));
  let session: { page: MapPage; state: MapState } | null = null;
  let pendingCommand: CameraCommand | null = null;

  function sendCommand(command: CameraCommand): void {
    pendingCommand = session ? null : command;
    if (session) command(session.page).catch(ignoreClosedBridge);
  }

  const handle: TerrainMapHandle = {
    easeTo: (move) => sendCommand((page) => page.request("moveCamera", move)),
    jumpTo: (camera) => handle.easeTo({ ...camera, durationMs: 0 }),
    fitPoints: (points, options) =>
      sendCommand((page) =>
        page.request("fitPoints", { ...options, points: samplePoints(points) }),
      ),
    fitBounds: ([west, south, east, north], options) =>
      handle.fitPoints(
        [south, north].flatMap((lat) => [west, east].map((lon) => ({ lat, lon }))),
        options,
      ),
    getCamera: () => snapshotStore.getState().camera,
    retryFailedTiles: () =>
      void session?.page.request("retryFailedTiles").catch(ignoreClosedBridge),
    retainPage: () => snapshotStore.setState({ isPageRetained: true }),
  };

  return {
    handle,
    snapshotStore,
    startPage(page: MapPage, state: MapState): Promise<void> {
      session = { page, state };
      const started = page.request("start", { state, camera: handle.getCamera() });
      const commanded = pendingCommand?.(page);
      pendingCommand = null;
      return Promise.all([started, commanded]).then(() => undefined, ignoreClosedBridge);
    },
    stopPage(): void {
      session = null;
    },
    sendState(state: MapState): void {
      if (!session) return;
      const changes = getChanges(session.state, state);
      session.state = state;
      if (Object.keys(changes).length === 0) return;
      session.page.request("updateState", changes).catch(ignoreClosedBridge);
    },
  };
}
