import type { LocalDate } from "@toposcope/shared/api";
import type { Panorama } from "@toposcope/shared/panorama";
import {
  addDays,
  getDeviceTimeZone,
  getLocalDate,
  getLocalDateTime,
  getLocalNoon,
} from "@toposcope/shared/schedule";
import {
  computeSunPath,
  getSunPosition,
  type SunPath,
  type SunPosition,
} from "@toposcope/shared/sun";
import { useDeferredValue, useMemo, useState } from "react";

import { useServices } from "../../providers/ServicesContext";

export interface SunDay {
  date: LocalDate;
  path: SunPath;
  /** The sun's position when today's path was opened. Null on other days. */
  currentPosition: SunPosition | null;
  formatTime: (position: SunPosition) => string;
}

export interface SunControl {
  /** Null while the sun's path is hidden. */
  sunDay: SunDay | null;
  /** Days from today. Null hides the path. */
  dayOffset: number | null;
  setDayOffset: (dayOffset: number | null) => void;
}

/** `panorama` must have terrain. `knownTimeZone` defaults to the phone's. */
export function useSunPath(panorama: Panorama | undefined, knownTimeZone?: string): SunControl {
  const { clock } = useServices();
  const [dayOffset, setDayOffset] = useState<number | null>(null);
  const tracedDayOffset = useDeferredValue(dayOffset);

  const sunDay = useMemo((): SunDay | null => {
    if (!panorama || tracedDayOffset === null) return null;
    const timeZone = knownTimeZone ?? getDeviceTimeZone();
    const now = clock.now();
    const date = addDays(getLocalDate(now, timeZone), tracedDayOffset);
    return {
      date,
      path: computeSunPath(panorama, getLocalNoon(date, timeZone)),
      currentPosition: tracedDayOffset === 0 ? getSunPosition(panorama, now.getTime()) : null,
      formatTime: ({ timeMs }) => getLocalDateTime(new Date(timeMs), timeZone).time,
    };
  }, [clock, knownTimeZone, panorama, tracedDayOffset]);

  return { sunDay, dayOffset, setDayOffset };
}
