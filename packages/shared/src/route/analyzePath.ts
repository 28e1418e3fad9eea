import { getDistanceM, type LatLon } from "../geo";
import type { TerrainSample } from "../terrain";
import { countAscent } from "./ascent";
import { buildProfile, repairElevations, type ProfileSample } from "./elevationProfile";
import { estimateMinutes } from "./estimatedTime";
import {
  interpolatePath,
  measurePaths,
  resamplePath,
  type MeasuredPoint,
  type PathPoint,
} from "./path";
import {
  toLatLon,
  type ElevationSample,
  type RoutePlan,
  type RoutePoint,
  type RouteSection,
} from "./route";
import { listSegments } from "./routeParts";
import {
  describeInterval,
  findMaxSlope,
  isInAvalancheTerrain,
  isInExtremeTerrain,
  listSections,
} from "./sections";

const SAMPLE_SPACING_M = 10;
/** Beyond 300 km the spacing grows instead of the count. */
const MAX_SAMPLE_COUNT = 30_000;

/** Resolves to null for each point whose terrain is missing or cannot be loaded. */
export type TerrainSampler = (points: LatLon[]) => Promise<(TerrainSample | null)[]>;

export type PathAnalysis = Omit<RoutePlan, "waypoints" | "profile">;

/** A continuous path with its profile. */
interface Part {
  path: MeasuredPoint[];
  profile: ProfileSample[];
}

/** Computes the statistics, chart samples and sections of a planned path. */
export async function analyzePath(
  path: PathPoint[],
  sampleTerrain: TerrainSampler,
): Promise<PathAnalysis> {
  return summarizeParts(await sampleParts(measurePaths([path]), sampleTerrain));
}

/** Turns the non-empty segments of a file into a route that keeps their points and elevations. */
export async function analyzeImport(
  segments: PathPoint[][],
  sampleTerrain: TerrainSampler,
): Promise<RoutePlan> {
  const paths = measurePaths(segments).map(repairElevations);
  const analysis = summarizeParts(await sampleParts(paths, sampleTerrain));
  const waypoints = [analysis.geometry[0]!, analysis.geometry.at(-1)!].map(toLatLon);
  return { ...analysis, waypoints, profile: null };
}

/**
 * Adds the terrain that was missing when `plan` was analysed, and keeps its line. Resolves to null
 * when no more of its terrain is available.
 */
export async function completeAnalysis(
  plan: RoutePlan,
  sampleTerrain: TerrainSampler,
): Promise<RoutePlan | null> {
  const parts = await sampleParts(measurePaths(listSegments(plan)), sampleTerrain);
  // The same line has the same samples. Known values stay: they account for tunnels and bridges.
  for (const [index, sample] of parts.flatMap(({ profile }) => profile).entries()) {
    sample.elevationM = plan.samples[index]?.elevationM ?? sample.elevationM;
    sample.slopeDeg = plan.samples[index]?.slopeDeg ?? sample.slopeDeg;
  }
  const analysis = summarizeParts(parts);
  if (analysis.unknownSlopeM >= plan.unknownSlopeM) return null;

  const { waypoints, profile, offTrailIndexes } = plan;
  const waySections = profile ? restoreWaySections(plan, parts[0]!) : [];
  const sections = [...waySections, ...analysis.sections].sort((a, b) => a.startM - b.startM);
  return { ...analysis, waypoints, profile, offTrailIndexes, sections };
}

/** A stored line has no ways, so their sections keep their extent and get the new terrain. */
function restoreWaySections({ sections }: RoutePlan, { path, profile }: Part): RouteSection[] {
  return sections
    .filter(({ kind }) => kind !== "avalancheTerrain" && kind !== "extremeTerrain")
    .map(({ kind, sacGrade, startM, lengthM }) => ({
      kind,
      sacGrade,
      ...describeInterval(path, profile, { startM, endM: startM + lengthM }),
    }));
}

async function sampleParts(
  paths: MeasuredPoint[][],
  sampleTerrain: TerrainSampler,
): Promise<Part[]> {
  const spacingM = Math.max(SAMPLE_SPACING_M, paths.at(-1)!.at(-1)!.distanceM / MAX_SAMPLE_COUNT);
  const pointsByPath = paths.map((path) => resamplePath(path, spacingM));
  const terrain = await sampleTerrain(pointsByPath.flat());
  return pointsByPath.map((points, index) => ({
    path: paths[index]!,
    profile: buildProfile(points, terrain.splice(0, points.length)),
  }));
}

function summarizeParts(parts: Part[]): PathAnalysis {
  const samples = parts.flatMap(({ profile }) => profile);
  const changes = parts.map(({ profile }) => countAscent(profile));
  const distanceM = Math.round(samples.at(-1)!.distanceM);
  const ascentM = sumMeters(changes.map((change) => change.ascentM));
  const steepDescentM = sumMeters(changes.map((change) => change.steepDescentM));
  const sections = parts.flatMap(({ path, profile }) => listSections(path, profile));

  return {
    distanceM,
    ascentM,
    descentM: sumMeters(changes.map((change) => change.descentM)),
    estMinutes: estimateMinutes({ distanceM, ascentM, steepDescentM }),
    maxSlopeDeg: roundToTenth(findMaxSlope(samples)),
    avalancheTerrainM: measureLength(samples, isInAvalancheTerrain),
    extremeTerrainM: measureLength(samples, isInExtremeTerrain),
    unknownSlopeM: measureLength(samples, ({ slopeDeg }) => slopeDeg === null),
    geometry: parts.flatMap(buildGeometry),
    offTrailIndexes: listOffTrailIndexes(parts),
    samples: samples.map(compactSample),
    sections: [...listGaps(parts), ...sections].sort((a, b) => a.startM - b.startM),
  };
}

function buildGeometry({ path, profile }: Part): RoutePoint[] {
  return path.map(({ lat, lon, elevationM, way, distanceM }) => {
    const importedElevationM = way ? null : elevationM;
    return [
      lat,
      lon,
      roundToTenth(importedElevationM ?? interpolatePath(profile, distanceM).elevationM),
    ];
  });
}

function listOffTrailIndexes(parts: Part[]): number[] {
  const isOffTrail = parts.flatMap(({ path }, partIndex) =>
    path.map(({ way }, index) => (index === 0 ? partIndex > 0 : way?.kind === "offTrail")),
  );
  return [...isOffTrail.keys()].filter((index) => isOffTrail[index]);
}

function listGaps(parts: Part[]): RouteSection[] {
  const gaps = parts.slice(1).map(({ path }, previousIndex): RouteSection => {
    const start = parts[previousIndex]!.path.at(-1)!;
    const end = path[0]!;
    return {
      kind: "gap",
      startM: start.distanceM,
      lengthM: getDistanceM(start, end),
      points: [start, end].map(({ lat, lon }) => ({ lat, lon })),
      minElevationM: null,
      maxElevationM: null,
      maxSlopeDeg: null,
      aspectDeg: null,
      sacGrade: null,
    };
  });
  return gaps.filter(({ lengthM }) => lengthM > SAMPLE_SPACING_M);
}

function measureLength(samples: ProfileSample[], isMatch: (sample: ProfileSample) => boolean) {
  return sumMeters(
    samples.map((sample, index) =>
      isMatch(sample) ? sample.distanceM - (samples[index - 1]?.distanceM ?? 0) : 0,
    ),
  );
}

/** Rounding halves the JSON that crosses the bridge and is stored. */
function compactSample({
  lat,
  lon,
  distanceM,
  elevationM,
  slopeDeg,
}: ProfileSample): ElevationSample {
  return {
    lat: Math.round(lat * 1e6) / 1e6,
    lon: Math.round(lon * 1e6) / 1e6,
    distanceM: Math.round(distanceM),
    elevationM: roundToTenth(elevationM),
    slopeDeg: roundToTenth(slopeDeg),
  };
}

function sumMeters(valuesM: number[]): number {
  return Math.round(valuesM.reduce((sumM, valueM) => sumM + valueM, 0));
}

function roundToTenth(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}
