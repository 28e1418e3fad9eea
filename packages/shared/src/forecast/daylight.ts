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

/** Returns the sun's times over a level horizon on a local date. Terrain is not considered. */
export function getDaylight({ lat, lon }: LatLon, date: LocalDate, timeZone: string): Daylight {
  const { sunrise, sunset, alwaysDown } = getTimes(getLocalNoon(date, timeZone), lat, lon);
  if (sunrise ?? sunset) return { kind: "regular", sunrise, sunset };
  return { kind: alwaysDown ? "polarNight" : "polarDay", sunrise, sunset };
}
