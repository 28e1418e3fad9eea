import type { MapCamera } from "@toposcope/map/mapProtocol";
import {
  EARTH_RADIUS_M,
  fromMercator,
  getCircleBbox,
  normalizeAzimuth,
  normalizeSignedAngle,
  toMercator,
  toRadians,
  type Bbox,
  type LatLon,
} from "@toposcope/shared/geo";
import { clamp } from "@toposcope/shared/math";

/** The API's limit of a region's width and height. */
export const MAX_REGION_SIDE_M = 200_000;
const MAX_LATITUDE_DEG = 85;
const ZOOM_0_WORLD_SIZE = 512;
const MIN_FRAME_SIZE = 64;

export interface Size {
  width: number;
  height: number;
}

/** A rectangle on the screen, in points from the camera's centre. */
export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  xEdge: "left" | "right";
  yEdge: "top" | "bottom";
}

export function createFrame({ width, height }: Size): Frame {
  return { left: -width / 2, top: -height / 2, right: width / 2, bottom: height / 2 };
}

/** Keeps the frame inside `limits`, and its corners apart. */
export function moveCorner(
  frame: Frame,
  { xEdge, yEdge }: Corner,
  offset: { x: number; y: number },
  limits: Frame,
): Frame {
  const moved = { ...frame, [xEdge]: frame[xEdge] + offset.x, [yEdge]: frame[yEdge] + offset.y };
  return {
    left: clamp(moved.left, limits.left, frame.right - MIN_FRAME_SIZE),
    top: clamp(moved.top, limits.top, frame.bottom - MIN_FRAME_SIZE),
    right: clamp(moved.right, frame.left + MIN_FRAME_SIZE, limits.right),
    bottom: clamp(moved.bottom, frame.top + MIN_FRAME_SIZE, limits.bottom),
  };
}

/** Returns the ground under `frame`, to about 1 m, for a level camera that faces north. */
export function getFrameBbox(frame: Frame, { center, zoom }: MapCamera): Bbox {
  const worldSize = ZOOM_0_WORLD_SIZE * 2 ** zoom;
  const { x, y } = toMercator(center);
  const northWest = fromMercator({ x: x + frame.left / worldSize, y: y + frame.top / worldSize });
  const southEast = fromMercator({
    x: x + frame.right / worldSize,
    y: y + frame.bottom / worldSize,
  });
  const roundLongitude = (lon: number) => Number(normalizeSignedAngle(lon).toFixed(5));
  const roundLatitude = (lat: number) =>
    Number(clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG).toFixed(5));
  return [
    roundLongitude(northWest.lon),
    roundLatitude(southEast.lat),
    roundLongitude(southEast.lon),
    roundLatitude(northWest.lat),
  ];
}

/** Returns the level camera at which `bbox` just fits into `maxSize`, and its frame there. */
export function fitSelection(
  [west, south, east, north]: Bbox,
  maxSize: Size,
): { camera: MapCamera; frame: Frame } {
  const northWest = toMercator({ lat: north, lon: west });
  const width = normalizeAzimuth(east - west) / 360;
  const height = toMercator({ lat: south, lon: west }).y - northWest.y;
  const worldSize = Math.min(maxSize.width / width, maxSize.height / height);
  const { lat, lon } = fromMercator({ x: northWest.x + width / 2, y: northWest.y + height / 2 });
  const zoom = Math.log2(worldSize / ZOOM_0_WORLD_SIZE);

  return {
    camera: { center: { lat, lon: normalizeSignedAngle(lon) }, zoom, bearingDeg: 0, pitchDeg: 0 },
    frame: createFrame({
      width: Math.max(MIN_FRAME_SIZE, width * worldSize),
      height: Math.max(MIN_FRAME_SIZE, height * worldSize),
    }),
  };
}

/** Measures the width at the middle latitude, as the server does. */
export function measureBbox([west, south, east, north]: Bbox) {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(toRadians((south + north) / 2));
  return {
    widthM: parallelRadiusM * toRadians(normalizeAzimuth(east - west)),
    heightM: EARTH_RADIUS_M * toRadians(north - south),
  };
}

export function isBboxTooLarge(bbox: Bbox): boolean {
  const { widthM, heightM } = measureBbox(bbox);
  return Math.max(widthM, heightM) > MAX_REGION_SIDE_M;
}

export function containsBbox([west, south, east, north]: Bbox, inner: Bbox): boolean {
  const innerEndDeg = normalizeAzimuth(inner[0] - west) + normalizeAzimuth(inner[2] - inner[0]);
  return innerEndDeg <= normalizeAzimuth(east - west) && inner[1] >= south && inner[3] <= north;
}

/** Returns the box of everything within `marginM` of `points`, which must not be empty. */
export function getPointsBbox(points: LatLon[], marginM: number): Bbox {
  const originLon = points[0]!.lon;
  let [west, south, east, north] = [0, 90, 0, -90];
  for (const point of points) {
    const box = getCircleBbox(point, marginM);
    west = Math.min(west, normalizeSignedAngle(box[0] - originLon));
    south = Math.min(south, box[1]);
    east = Math.max(east, normalizeSignedAngle(box[2] - originLon));
    north = Math.max(north, box[3]);
  }
  return [
    normalizeSignedAngle(originLon + west),
    south,
    normalizeSignedAngle(originLon + east),
    north,
  ];
}
