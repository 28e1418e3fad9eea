import type { Calendar, LocalDate, Season } from "../api";
import { getWeekday } from "./localTime";

const MONTH_DAY_LENGTH = "MM-DD".length;

export function isYearlySeason(season: Season): boolean {
  return season.start.length === MONTH_DAY_LENGTH;
}

export function isInSeason(season: Season, date: LocalDate): boolean {
  const key = isYearlySeason(season) ? date.slice(-MONTH_DAY_LENGTH) : date;
  if (season.end < season.start) return key >= season.start || key <= season.end;
  return key >= season.start && key <= season.end;
}

export function isInCalendar(calendar: Calendar, date: LocalDate): boolean {
  return isInSeason(calendar.season, date) && calendar.weekdays.includes(getWeekday(date));
}
