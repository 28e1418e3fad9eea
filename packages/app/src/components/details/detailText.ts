import type { LocalDate, Season } from "@toposcope/shared/api";
import {
  addDays,
  getLocalDate,
  getLocalDateTime,
  isYearlySeason,
} from "@toposcope/shared/schedule";
import dayjs from "dayjs";

import { i18n } from "../../i18n";

/** Completes an MM-DD date for formatting, 29 February included. */
const LEAP_YEAR = 2000;

/** Joins the facts that are known: "Mountain hut · 1,768 m". */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(" · ");
}

export function formatDate(date: LocalDate | Date): string {
  return dayjs(date).format("D MMM YYYY");
}

export function formatAge(instant: string, now: Date): string {
  const getAge = (unit: "minute" | "hour" | "day") => dayjs(now).diff(instant, unit);
  if (getAge("minute") < 1) return i18n.t("details.age.now");
  if (getAge("hour") < 1) return i18n.t("details.age.minutes", { count: getAge("minute") });
  if (getAge("day") < 2) return i18n.t("details.age.hours", { count: getAge("hour") });
  return i18n.t("details.age.days", { count: getAge("day") });
}

/** Formats a source's update time in the place's time zone. */
export function formatUpdateTime(updatedAt: string | null, timeZone: string, now: Date): string {
  if (!updatedAt) return i18n.t("details.updated.unknown");

  const { date, time } = getLocalDateTime(new Date(updatedAt), timeZone);
  const today = getLocalDate(now, timeZone);
  if (date === today) return i18n.t("details.updated.today", { time });
  if (date === addDays(today, -1)) return i18n.t("details.updated.yesterday", { time });
  return i18n.t("details.updated.earlier", { date: formatDate(date), time });
}

export function formatSeason(season: Season): string {
  const { start, end } = season;
  if (!isYearlySeason(season)) return `${formatDate(start)} – ${formatDate(end)}`;
  if (start === "01-01" && end === "12-31") return i18n.t("details.allYear");
  return `${formatMonthDay(start)} – ${formatMonthDay(end)}`;
}

function formatMonthDay(monthDay: string): string {
  return dayjs(`${LEAP_YEAR}-${monthDay}`).format("D MMMM");
}
