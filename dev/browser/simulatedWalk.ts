import { getSharedAppData } from "@toposcope/app/src/data/sharedAppData";
import type { Services } from "@toposcope/app/src/services/services";
import type { Recording } from "@toposcope/app/src/tracking/recording";
import { getSharedTracking } from "@toposcope/app/src/tracking/sharedTracking";
import { decodeImage } from "@toposcope/map/image";
import { getDestination, type LatLon } from "@toposcope/shared/geo";
import {
  createElevationLoader,
  sampleTerrain,
  type ElevationLoader,
} from "@toposcope/shared/terrain";
import { getTrackPosition } from "@toposcope/shared/tracking";

import { useSimulatorStore } from "../simulator/simulatorStore";
import { backgroundStore, deliverFixes } from "./simulatedBackground";
import { getSimulatedPosition } from "./simulatedLocation";

const STEP_INTERVAL_MS = 1000;
const STEP_LENGTH_M = 1.5;
const ACCURACY_M = 4;
const LOOK_AHEAD_M = 40;
const TURNS_DEG = [0, -3, 3];
const TRAIL_GRADIENT = 0.18;

/**
 * During a recording, walks along the followed route, or else across the terrain at a trail's
 * gradient. It stands still while the clock is fixed, so that a test can deliver its own fixes.
 */
export function startSimulatedWalk(services: Services): void {
  const loader = createElevationLoader({
    readTile: async (...args) => (await getSharedAppData(services)).readTile(...args),
    decodeImage,
  });
  let azimuthDeg = useSimulatorStore.getState().firstView?.bearingDeg ?? 0;

  async function takeStep(position: LatLon) {
    const { recorder } = getSharedTracking(services, await getSharedAppData(services));
    azimuthDeg = await chooseAzimuthDeg(loader, position, azimuthDeg);
    const point =
      getNextRoutePoint(recorder.store.getState().recording) ??
      getDestination(position, azimuthDeg, STEP_LENGTH_M);
    const [ele = null] = await loadElevationsM(loader, [point]);
    deliverFixes({
      fixes: [{ ...point, ele, t: services.clock.now().getTime(), acc: ACCURACY_M }],
    });
  }

  setInterval(() => {
    const state = useSimulatorStore.getState();
    const position = getSimulatedPosition(state);
    const hasSignal = state.gps === "available" && state.fixedTimeMs === null;
    if (position && hasSignal && backgroundStore.getState().isLocationServiceRunning) {
      void takeStep(position);
    }
  }, STEP_INTERVAL_MS);
}

function getNextRoutePoint(recording: Recording | null): LatLon | null {
  if (!recording?.route) return null;
  const distanceM = (recording.state.routeProgress?.distanceM ?? 0) + STEP_LENGTH_M;
  return getTrackPosition(recording.route.vertices, distanceM);
}

async function chooseAzimuthDeg(loader: ElevationLoader, position: LatLon, azimuthDeg: number) {
  const targets = TURNS_DEG.map((turnDeg) =>
    getDestination(position, azimuthDeg + turnDeg, LOOK_AHEAD_M),
  );
  const [elevationM, ...targetElevationsM] = await loadElevationsM(loader, [position, ...targets]);
  const errors = targetElevationsM.map((targetM) => {
    const gradient = Math.abs((targetM ?? 0) - (elevationM ?? 0)) / LOOK_AHEAD_M;
    return Math.abs(gradient - TRAIL_GRADIENT);
  });
  return azimuthDeg + TURNS_DEG[errors.indexOf(Math.min(...errors))]!;
}

/** An elevation is null where terrain is missing or cannot be loaded. */
async function loadElevationsM(loader: ElevationLoader, points: LatLon[]) {
  const samples = await sampleTerrain(loader, points).catch(() => points.map(() => null));
  return samples.map((sample) => sample?.elevationM ?? null);
}
