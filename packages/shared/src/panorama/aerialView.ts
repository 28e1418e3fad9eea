import {
  getAzimuthDeg,
  getDestination,
  getDistanceM,
  normalizeSignedAngle,
  toRadians,
  type LatLon,
} from "../geo";
import { sampleTerrain, type ElevationLoader, type RgbaImage } from "../terrain";
import { createColor } from "./image/color";
import { renderImage } from "./image/renderImage";
import { applyHaze } from "./image/shader";
import { getTangent, toAltitudeDeg } from "./ray";
import { loadScene } from "./scene";

const VIEW_WIDTH_DEG = 42;
const VIEW_HEIGHT_DEG = 28;
export const AERIAL_VIEW_ASPECT_RATIO = VIEW_WIDTH_DEG / VIEW_HEIGHT_DEG;

const MAX_ALTITUDE_DEG = 5.5;
/** The camera looks down on the middle of the summits by this angle. */
const DEPRESSION_DEG = 7;
/** Summits lie within this angle of the view's axis, which leaves a margin for their markers. */
const MAX_SUMMIT_OFFSET_DEG = 18;
const MIN_CAMERA_DISTANCE_M = 12_000;
/** The camera is at least this many times as far from the middle as the nearest summit is. */
const MIN_DEPTH_RATIO = 3;
/** A summit farther than this from the first is left out. */
const MAX_SUMMIT_DISTANCE_M = 15_000;
const CANDIDATE_CAMERA_COUNT = 24;
/** The air is drawn clear up to this fraction of the distance to the summits. */
const CLEAR_AIR_RATIO = 0.6;

export interface Summit extends LatLon {
  id: string;
  elevationM: number;
}

/** `x` and `y` run from 0 at the image's top left corner to 1. */
export interface SummitPosition {
  id: string;
  x: number;
  y: number;
}

/** A group of summits seen from the air: shaded terrain under a transparent sky. */
export interface AerialView {
  /** A `data:` URI. */
  uri: string;
  positions: SummitPosition[];
}

export interface AerialCamera {
  viewpoint: LatLon;
  eyeElevationM: number;
  azimuthDeg: number;
  /** To the middle of the summits. */
  distanceM: number;
  positions: SummitPosition[];
}

/** Resolves to null where the server has no terrain. Rejects when a nearby tile cannot be loaded. */
export async function renderAerialView(
  loader: ElevationLoader,
  summits: Summit[],
  encodeImage: (image: RgbaImage) => Promise<string>,
): Promise<AerialView | null> {
  const [summitGround] = await sampleTerrain(loader, summits.slice(0, 1));
  if (!summitGround) return null;

  for (const camera of listAerialCameras(summits)) {
    const { viewpoint, eyeElevationM, azimuthDeg, distanceM, positions } = camera;
    // A ray ends at the first missing terrain, so the camera has to be above known ground.
    const [ground] = await sampleTerrain(loader, [viewpoint]);
    if (!ground || ground.elevationM >= eyeElevationM) continue;

    const scene = { ...(await loadScene(loader, viewpoint)), eyeElevationM };
    if (scene.bands.slice(0, 2).some((band) => band.unloadedTiles.length > 0)) {
      throw new Error(`Terrain near ${viewpoint.lat}, ${viewpoint.lon} could not be loaded`);
    }
    const image = renderImage(scene, {
      startAzimuthDeg: azimuthDeg - VIEW_WIDTH_DEG / 2,
      endAzimuthDeg: azimuthDeg + VIEW_WIDTH_DEG / 2,
      minAltitudeDeg: MAX_ALTITUDE_DEG - VIEW_HEIGHT_DEG,
      maxAltitudeDeg: MAX_ALTITUDE_DEG,
    });
    removeHaze(image, CLEAR_AIR_RATIO * distanceM);
    return { uri: await encodeImage(image), positions };
  }
  return null;
}

/** Inverts `applyHaze` for `distanceM`, which is linear in each channel. */
function removeHaze({ data }: RgbaImage, distanceM: number): void {
  const [black, white] = [createColor(0x000000), createColor(0xffffff)];
  applyHaze(black, distanceM);
  applyHaze(white, distanceM);
  (["red", "green", "blue"] as const).forEach((channel, offset) => {
    const scale = 255 / (white[channel] - black[channel]);
    for (let index = offset; index < data.length; index += 4) {
      data[index] = (data[index]! - black[channel]) * scale;
    }
  });
}

/** Lists cameras all around the summits. The first shows them farthest apart. */
export function listAerialCameras(allSummits: Summit[]): AerialCamera[] {
  const [first] = allSummits;
  if (!first) return [];
  const summits = allSummits.filter((other) => getDistanceM(first, other) <= MAX_SUMMIT_DISTANCE_M);
  const center = {
    lat: getMean(summits.map(({ lat }) => lat)),
    lon: first.lon + getMean(summits.map(({ lon }) => normalizeSignedAngle(lon - first.lon))),
  };

  return Array.from({ length: CANDIDATE_CAMERA_COUNT }, (_, index) =>
    createCamera(summits, center, (360 * index) / CANDIDATE_CAMERA_COUNT),
  ).sort((a, b) => getMinSeparation(b.positions) - getMinSeparation(a.positions));
}

/** `directionDeg` leads from `center` to the camera. */
function createCamera(summits: Summit[], center: LatLon, directionDeg: number): AerialCamera {
  const distanceM = Math.max(
    MIN_CAMERA_DISTANCE_M,
    ...summits.map((summit) => getFramingDistanceM(summit, center, directionDeg)),
  );
  const viewpoint = getDestination(center, directionDeg, distanceM);
  const azimuthDeg = getAzimuthDeg(viewpoint, center);
  const eyeElevationM =
    getMean(summits.map(({ elevationM }) => elevationM)) +
    distanceM * Math.tan(toRadians(DEPRESSION_DEG));

  const scene = { viewpoint, eyeElevationM, bands: [] };
  const positions = summits.map((summit) => {
    const offsetDeg = normalizeSignedAngle(getAzimuthDeg(viewpoint, summit) - azimuthDeg);
    const tangent = getTangent(scene, summit.elevationM, getDistanceM(viewpoint, summit));
    const y = (MAX_ALTITUDE_DEG - toAltitudeDeg(tangent)) / VIEW_HEIGHT_DEG;
    return { id: summit.id, x: 0.5 + offsetDeg / VIEW_WIDTH_DEG, y };
  });
  return { viewpoint, eyeElevationM, azimuthDeg, distanceM, positions };
}

/** Returns the least distance from `center` at which a camera has `summit` well inside its view. */
function getFramingDistanceM(summit: LatLon, center: LatLon, directionDeg: number): number {
  const radiusM = getDistanceM(center, summit);
  const angleRad = toRadians(getAzimuthDeg(center, summit) - directionDeg);
  const towardCameraM = radiusM * Math.cos(angleRad);
  const sidewaysM = radiusM * Math.abs(Math.sin(angleRad));
  return Math.max(
    MIN_DEPTH_RATIO * towardCameraM,
    towardCameraM + sidewaysM / Math.tan(toRadians(MAX_SUMMIT_OFFSET_DEG)),
  );
}

/** In image heights. */
function getMinSeparation(positions: SummitPosition[]): number {
  const separations = positions.flatMap((a, index) =>
    positions
      .slice(index + 1)
      .map((b) => Math.hypot((a.x - b.x) * AERIAL_VIEW_ASPECT_RATIO, a.y - b.y)),
  );
  return Math.min(1, ...separations);
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
