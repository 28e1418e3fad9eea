import type { CableCar, Direction, LocalDate } from "../api";
import { listDepartures, listIntervals } from "./departures";
import type { OperatingInterval, ScheduledTime } from "./departures";
import { getLocalDate } from "./localTime";
import { isInSeason } from "./season";

export type CableCarSchedule = Pick<CableCar, "timeZone" | "seasons" | "timetable">;

export interface OperatingDay {
  state: "operating";
  /** Every exact departure of the local date, past ones included. */
  departures: ScheduledTime[];
  /** An element of `departures`, or null after the last one. */
  nextDeparture: ScheduledTime | null;
  intervals: OperatingInterval[];
  /** The current or next element of `intervals`, or null after the last one. */
  nextInterval: OperatingInterval | null;
}

export interface UnscheduledDay {
  /**
   * `timetableNotValid`: the timetable does not describe the date, so operation is unknown.
   * `noService`: the date is in season and has no departure in the requested direction.
   */
  state: "noTimetable" | "timetableNotValid" | "outOfSeason" | "noService";
}

export type CableCarDay = OperatingDay | UnscheduledDay;

function getUnscheduledDay(
  { seasons, timetable }: CableCarSchedule,
  date: LocalDate,
): UnscheduledDay {
  if (timetable?.validity && !isInSeason(timetable.validity, date)) {
    return { state: "timetableNotValid" };
  }
  if (seasons.length > 0 && !seasons.some((season) => isInSeason(season, date))) {
    return { state: "outOfSeason" };
  }
  return { state: timetable ? "noService" : "noTimetable" };
}

/** Derives the lift's local day. `CableCar.departures` is stale in a cached response. */
export function getCableCarDay(
  cableCar: CableCarSchedule,
  direction: Direction,
  now: Date,
): CableCarDay {
  const { timetable, timeZone } = cableCar;
  const date = getLocalDate(now, timeZone);
  if (!timetable) return getUnscheduledDay(cableCar, date);
  if (!timetable.services.some((service) => service.direction === direction)) {
    return { state: "noTimetable" };
  }

  const departures = listDepartures(timetable, { direction, date, timeZone });
  const intervals = listIntervals(timetable, { direction, date, timeZone });
  if (departures.length === 0 && intervals.length === 0) return getUnscheduledDay(cableCar, date);

  return {
    state: "operating",
    departures,
    nextDeparture: departures.find((departure) => departure.instant >= now) ?? null,
    intervals,
    nextInterval: intervals.find((interval) => interval.end.instant > now) ?? null,
  };
}
