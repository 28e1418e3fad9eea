import type { Direction, LocalDate, ServiceTime, Timetable, TimetableService } from "../api";
import { MINUTE_MS } from "../units";
import { addDays, getLocalDateTime, getLocalNoon } from "./localTime";
import { isInCalendar } from "./season";

export interface ScheduledTime {
  instant: Date;
  date: LocalDate;
  /** HH:MM in the lift's time zone. */
  time: string;
}

export interface OperatingInterval {
  start: ScheduledTime;
  end: ScheduledTime;
  /** Null when the source states operating hours only. */
  headwayMinutes: number | null;
}

export interface DayQuery {
  direction: Direction;
  date: LocalDate;
  /** The lift's time zone, which applies to `date` and to the results. */
  timeZone: string;
}

interface ActiveService {
  service: TimetableService;
  resolveTime: (serviceTime: ServiceTime) => ScheduledTime;
}

function isServiceDate(service: TimetableService, date: LocalDate): boolean {
  if (service.removedDates.includes(date)) return false;
  if (service.addedDates.includes(date)) return true;
  return service.calendar !== null && isInCalendar(service.calendar, date);
}

function resolveServiceTime(serviceTime: ServiceTime, noon: Date, timeZone: string): ScheduledTime {
  const [hours = 0, minutes = 0] = serviceTime.split(":").map(Number);
  const instant = new Date(noon.getTime() + ((hours - 12) * 60 + minutes) * MINUTE_MS);
  return { instant, ...getLocalDateTime(instant, timeZone) };
}

/** Includes the previous date's services, whose times past 24:00 fall on `date`. */
function listActiveServices(
  timetable: Timetable,
  { direction, date, timeZone }: DayQuery,
): ActiveService[] {
  return [addDays(date, -1), date].flatMap((serviceDate) => {
    const noon = getLocalNoon(serviceDate, timetable.timeZone);
    const resolveTime = (time: ServiceTime) => resolveServiceTime(time, noon, timeZone);
    return timetable.services
      .filter((service) => service.direction === direction && isServiceDate(service, serviceDate))
      .map((service) => ({ service, resolveTime }));
  });
}

function compareTimes(first: ScheduledTime, second: ScheduledTime): number {
  return first.instant.getTime() - second.instant.getTime();
}

/** Lists the distinct exact departures on a local date, earliest first. */
export function listDepartures(timetable: Timetable, query: DayQuery): ScheduledTime[] {
  const departures = listActiveServices(timetable, query)
    .flatMap(({ service, resolveTime }) => service.times.map(resolveTime))
    .filter((departure) => departure.date === query.date);
  const byInstant = new Map(
    departures.map((departure) => [departure.instant.getTime(), departure]),
  );
  return [...byInstant.values()].sort(compareTimes);
}

/** Lists the intervals that overlap a local date, earliest first. */
export function listIntervals(timetable: Timetable, query: DayQuery): OperatingInterval[] {
  return listActiveServices(timetable, query)
    .flatMap(({ service, resolveTime }) =>
      service.intervals.map(({ start, end, headwayMinutes }) => ({
        start: resolveTime(start),
        end: resolveTime(end),
        headwayMinutes,
      })),
    )
    .filter(({ start }) => start.date <= query.date)
    .filter(({ end }) => `${end.date}T${end.time}` > `${query.date}T00:00`)
    .sort((first, second) => compareTimes(first.start, second.start));
}
