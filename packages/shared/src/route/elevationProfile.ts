import type { TerrainSample } from "../terrain";
import { interpolatePath, type MeasuredPoint } from "./path";
import { findSampleIndex } from "./samples";

/** Elevations are averaged over this distance to either side: one cell of the terrain model. */
const SMOOTHING_RADIUS_M = 30;
const MAX_INTERPOLATION_GAP_M = 250;

export interface ProfileSample extends MeasuredPoint {
  slopeDeg: number | null;
  aspectDeg: number | null;
}

/**
 * Interpolates the elevations that a file records only now and then. Those that remain null are
 * taken from the terrain model.
 */
export function repairElevations(path: MeasuredPoint[]): MeasuredPoint[] {
  const knownPoints = path.filter(({ elevationM }) => elevationM !== null && elevationM !== 0);
  return path.map((point) =>
    point.elevationM ? point : { ...point, elevationM: estimateElevation(point, knownPoints) },
  );
}

function estimateElevation(point: MeasuredPoint, knownPoints: MeasuredPoint[]): number | null {
  if (knownPoints.length === 0) return null;
  const nextIndex = findSampleIndex(knownPoints, point.distanceM);
  const neighbors = knownPoints.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
  const gapM = Math.min(...neighbors.map(({ distanceM }) => Math.abs(distanceM - point.distanceM)));
  const estimateM = interpolatePath(knownPoints, point.distanceM).elevationM!;

  // Exporters write 0 for "unknown". It is sea level only if a slope of up to 45° leads there.
  if (point.elevationM === 0 && Math.abs(estimateM) <= gapM) return 0;
  return gapM <= MAX_INTERPOLATION_GAP_M ? estimateM : null;
}

/** Combines evenly spaced points with the terrain at each of them into a smoothed profile. */
export function buildProfile(
  points: MeasuredPoint[],
  terrain: (TerrainSample | null)[],
): ProfileSample[] {
  const samples = points.map((point, index) => combineWithTerrain(point, terrain[index] ?? null));
  return smoothElevations(interpolateStructures(samples));
}

function combineWithTerrain(point: MeasuredPoint, terrain: TerrainSample | null): ProfileSample {
  const { lat, lon, distanceM, way } = point;
  const isOnGround = way !== undefined && way.structure === null;
  const ownElevationM = isOnGround ? null : point.elevationM;
  return {
    lat,
    lon,
    distanceM,
    way,
    elevationM: ownElevationM ?? terrain?.elevationM ?? point.elevationM,
    slopeDeg: way?.structure === "tunnel" ? 0 : (terrain?.slopeDeg ?? null),
    aspectDeg: terrain?.aspectDeg ?? null,
  };
}

/** Gives each run of bridges and tunnels, which can span several ways, a constant gradient. */
function interpolateStructures(samples: ProfileSample[]): ProfileSample[] {
  const supports = samples.filter(
    ({ way }, index) => !way?.structure || index === 0 || index === samples.length - 1,
  );
  return samples.map((sample) =>
    sample.way?.structure
      ? { ...sample, elevationM: interpolatePath(supports, sample.distanceM).elevationM }
      : sample,
  );
}

function smoothElevations(samples: ProfileSample[]): ProfileSample[] {
  const spacingM = samples[1]!.distanceM - samples[0]!.distanceM;
  const radius = Math.round(SMOOTHING_RADIUS_M / spacingM);
  return samples.map((sample, index) => ({
    ...sample,
    elevationM: averageElevation(samples, index, radius),
  }));
}

/** The window shrinks symmetrically near an end or missing data, which keeps a steady climb whole. */
function averageElevation(samples: ProfileSample[], index: number, radius: number): number | null {
  let sumM = samples[index]!.elevationM;
  if (sumM === null) return null;
  let count = 1;
  for (let offset = 1; offset <= radius; offset++) {
    const beforeM = samples[index - offset]?.elevationM ?? null;
    const afterM = samples[index + offset]?.elevationM ?? null;
    if (beforeM === null || afterM === null) break;
    sumM += beforeM + afterM;
    count += 2;
  }
  return sumM / count;
}
