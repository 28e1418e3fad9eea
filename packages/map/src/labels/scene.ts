import type { MercatorPoint } from "@toposcope/shared/geo";
import { getCellSizeM } from "@toposcope/shared/terrain";

import { createProjection, type ProjectedPoint, type Viewport } from "../view/projection";

/** The ground as the camera sees it. */
export interface Scene {
  /** Returns null for a point behind the camera. */
  projectPoint: (point: MercatorPoint) => ProjectedPoint | null;
  isBehindTerrain: (point: MercatorPoint) => boolean;
}

const SIGHT_LINE_SAMPLE_COUNT = 64;

/** A summit's coordinates can lie just behind its own crest, so sight lines start above them. */
const MIN_CLEARANCE_M = 20;
const CLEARANCE_PX = 3;

export function createScene(
  viewport: Viewport,
  getElevationM: (point: MercatorPoint) => number,
): Scene {
  const { eye, projectPoint } = createProjection(viewport);
  const { center, zoom } = viewport.camera;
  const clearanceM = Math.max(MIN_CLEARANCE_M, CLEARANCE_PX * getCellSizeM(center.lat, zoom));

  function isBehindTerrain(point: MercatorPoint): boolean {
    const startElevationM = getElevationM(point) + clearanceM;
    const deltaX = eye.x - point.x - Math.round(eye.x - point.x);
    for (let step = 1; step < SIGHT_LINE_SAMPLE_COUNT; step++) {
      // Samples are densest near the point, where the sight line is lowest.
      const fraction = (step / SIGHT_LINE_SAMPLE_COUNT) ** 2;
      const sample = { x: point.x + deltaX * fraction, y: point.y + (eye.y - point.y) * fraction };
      const sightElevationM = startElevationM + (eye.elevationM - startElevationM) * fraction;
      if (getElevationM(sample) > sightElevationM) return true;
    }
    return false;
  }

  return {
    projectPoint: (point) => projectPoint({ ...point, elevationM: getElevationM(point) }),
    isBehindTerrain,
  };
}
