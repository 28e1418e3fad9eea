import { getDaylightAt } from "../forecast";
import type { LatLon } from "../geo";
import { MINUTE_MS } from "../units";

export type DaylightWarning =
  /** Starting now ends after sunset. Starting at the time of day of `latestStart` does not. */
  { kind: "afterSunset"; latestStart: Date } | { kind: "longerThanDaylight" };

/** Returns the sunset of the local solar day that contains `date`, or null in polar day or night. */
export function getSunset(date: Date, point: LatLon): Date | null {
  return getDaylightAt(point, date).sunset;
}

/** Returns null when a route that starts at `start` reaches `destination` before sunset. */
export function getDaylightWarning(
  start: Date,
  durationMinutes: number,
  destination: LatLon,
): DaylightWarning | null {
  const { kind, sunrise, sunset } = getDaylightAt(destination, start);
  if (!sunset) return kind === "polarNight" ? { kind: "longerThanDaylight" } : null;

  const latestStart = new Date(sunset.getTime() - durationMinutes * MINUTE_MS);
  if (start <= latestStart) return null;
  if (sunrise && latestStart < sunrise) return { kind: "longerThanDaylight" };
  return { kind: "afterSunset", latestStart };
}
