import { getCellSizeM, getDeepestTerrainZoom } from "../terrain";
import { PANORAMA_RADIUS_M } from "./types";

/** Just under one tile, so that a band reads at most 3 × 3 tiles. */
const BAND_RADIUS_CELLS = 496;

/** The ring around the viewpoint that is read from one terrain zoom. */
export interface DistanceBand {
  z: number;
  cellSizeM: number;
  endDistanceM: number;
}

/** Lists the bands from near to far. Beyond the first, a cell subtends 0.12° to 0.23°. */
export function listDistanceBands(lat: number): DistanceBand[] {
  const bands: DistanceBand[] = [];
  for (let z = getDeepestTerrainZoom(lat); z >= 0; z--) {
    const cellSizeM = getCellSizeM(lat, z);
    const endDistanceM = Math.min(PANORAMA_RADIUS_M, BAND_RADIUS_CELLS * cellSizeM);
    bands.push({ z, cellSizeM, endDistanceM });
    if (endDistanceM === PANORAMA_RADIUS_M) break;
  }
  return bands;
}
