import { getTimes } from "suncalc";

import type { LocalDate } from "../api";
import type { LatLon } from "../geo";
import { getLocalNoon } from "../schedule";

export interface Daylight {
  kind: "regular" | "polarDay" | "polarNight";
  /** A regular day next to a polar day has only one of the two times. */
  sunrise: Date | null;
  sunset: Date | null;
}

export function getDaylight(point: LatLon, date: LocalDate, timeZone: string): Daylight {
  return getDaylightAt(point, getLocalNoon(date, timeZone));
}

/** Returns the sun's times over a level horizon, on the solar day that contains `instant`. */
export function getDaylightAt({ lat, lon }: LatLon, instant: Date): Daylight {
  const { sunrise, sunset, alwaysDown } = getTimes(instant, lat, lon);
  if (sunrise ?? sunset) return { kind: "regular", sunrise, sunset };
  return { kind: alwaysDown ? "polarNight" : "polarDay", sunrise, sunset };
}
