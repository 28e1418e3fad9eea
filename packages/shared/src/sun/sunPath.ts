import { getPosition, getTimes } from "suncalc";

import type { Direction } from "../finder";
import { normalizeSignedAngle, type LatLon } from "../geo";
import { sampleHorizon, type Panorama, type RidgePoint } from "../panorama";

export interface SunPosition extends Direction {
  timeMs: number;
  /** True when the sun's upper edge is above the ridge line. */
  isVisible: boolean;
}

export interface SunPath {
  /** Polylines for `buildRidgePath`, above and behind the ridge line. */
  visibleSections: RidgePoint[][];
  hiddenSections: RidgePoint[][];
  /** The visible positions at full hours of UTC. */
  hours: SunPosition[];
  /** Each rise (`isVisible`) and set, in order. A summit can hide the sun for part of the day. */
  crossings: SunPosition[];
  /** The first rise and the last set. Null when the sun does not cross the ridge line. */
  sunrise: SunPosition | null;
  sunset: SunPosition | null;
  sunshineDurationS: number;
}

type Surroundings = Pick<Panorama, "viewpoint" | "horizonAltitudesDeg">;

const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 3_600_000;
const MINUTES_PER_DAY = 1440;
const SECTION_DURATION_MS = 10 * MS_PER_MINUTE;
/** The sun's radius of 0.27°, plus the refraction at the horizon that `getPosition` omits. */
const UPPER_EDGE_DEG = 0.35;

/** Traces the sun, minute by minute, through the local solar day that contains `date`. */
export function computeSunPath(surroundings: Surroundings, date: Date): SunPath {
  const startMinute = getSolarNoonMinute(surroundings.viewpoint, date) - MINUTES_PER_DAY / 2;
  const positions = Array.from({ length: MINUTES_PER_DAY }, (_, minute) =>
    getSunPosition(surroundings, (startMinute + minute) * MS_PER_MINUTE),
  );
  const visiblePositions = positions.filter((position) => position.isVisible);
  const crossings = positions.filter(
    (position, index) => index > 0 && position.isVisible !== positions[index - 1]!.isVisible,
  );
  const vertices = positions.filter(
    (position) => position.timeMs % SECTION_DURATION_MS === 0 || crossings.includes(position),
  );
  return {
    visibleSections: listSections(vertices, true),
    hiddenSections: listSections(vertices, false),
    hours: visiblePositions.filter((position) => position.timeMs % MS_PER_HOUR === 0),
    crossings,
    sunrise: crossings.find((crossing) => crossing.isVisible) ?? null,
    sunset: crossings.filter((crossing) => !crossing.isVisible).pop() ?? null,
    sunshineDurationS: visiblePositions.length * 60,
  };
}

export function getSunPosition(
  { viewpoint, horizonAltitudesDeg }: Surroundings,
  timeMs: number,
): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(timeMs), viewpoint.lat, viewpoint.lon);
  const isVisible = altitude + UPPER_EDGE_DEG > sampleHorizon(horizonAltitudesDeg, azimuth);
  return { timeMs, azimuthDeg: azimuth, altitudeDeg: altitude, isVisible };
}

function getSolarNoonMinute({ lat, lon }: LatLon, date: Date): number {
  return Math.round(getTimes(date, lat, lon).solarNoon.getTime() / MS_PER_MINUTE);
}

function listSections(vertices: SunPosition[], isVisible: boolean): RidgePoint[][] {
  return vertices.flatMap((from, index): RidgePoint[][] => {
    const to = vertices[index + 1];
    if (!to || from.isVisible !== isVisible) return [];
    // Unwrapped, so that a section that crosses north stays short.
    const endAzimuthDeg = from.azimuthDeg + normalizeSignedAngle(to.azimuthDeg - from.azimuthDeg);
    return [
      [
        [from.azimuthDeg, from.altitudeDeg],
        [endAzimuthDeg, to.altitudeDeg],
      ],
    ];
  });
}
