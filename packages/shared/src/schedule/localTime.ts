import type { LocalDate } from "../api";
import { DAY_MS } from "../units";

// Constructing a formatter is slow on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Returns the date and the HH:MM time of `instant` in an IANA time zone. Day.js's timezone plugin
 * is not used: it parses locale strings with `Date`, which is engine-specific.
 */
export function getLocalDateTime(
  instant: Date,
  timeZone: string,
): { date: LocalDate; time: string } {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getLocalDateTime(instant, timeZone).date;
}

export function getLocalNoon(date: LocalDate, timeZone: string): Date {
  const utcNoonMs = Date.parse(`${date}T12:00Z`);
  const local = getLocalDateTime(new Date(utcNoonMs), timeZone);
  const offsetMs = Date.parse(`${local.date}T${local.time}Z`) - utcNoonMs;
  return new Date(utcNoonMs - offsetMs);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
