import dayjs from "dayjs";

import { i18n } from "../../i18n";

/** "Today", "Yesterday", "Tue 9 Sep", or "9 Sep 2025" in another year. */
export function formatDay(date: string, now: Date): string {
  const day = dayjs(date);
  if (day.isSame(now, "day")) return i18n.t("activities.today");
  if (day.add(1, "day").isSame(now, "day")) return i18n.t("activities.yesterday");
  return day.format(day.isSame(now, "year") ? "ddd D MMM" : "D MMM YYYY");
}

export function formatDayAndTime(date: string, now: Date): string {
  return `${formatDay(date, now)}, ${dayjs(date).format("HH:mm")}`;
}

export function formatMonth(month: string, now: Date): string {
  const firstDay = dayjs(month);
  return firstDay.format(firstDay.isSame(now, "year") ? "MMMM" : "MMMM YYYY");
}
