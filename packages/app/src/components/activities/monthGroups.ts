import dayjs from "dayjs";

import type { Activity } from "../../db/user/activities";

type Summable = Pick<Activity, "startedAt" | "distanceM" | "ascentM">;

export interface MonthGroup<Item = Activity> {
  /** YYYY-MM in the phone's time zone. */
  month: string;
  distanceM: number;
  ascentM: number;
  activities: Item[];
}

export function getMonthKey(date: string | Date): string {
  return dayjs(date).format("YYYY-MM");
}

/** Keeps the order of `activities`. */
export function groupByMonth<Item extends Summable>(activities: Item[]): MonthGroup<Item>[] {
  const groups = new Map<string, MonthGroup<Item>>();
  for (const activity of activities) {
    const month = getMonthKey(activity.startedAt);
    const group = groups.get(month) ?? { month, distanceM: 0, ascentM: 0, activities: [] };
    group.distanceM += activity.distanceM;
    group.ascentM += activity.ascentM;
    group.activities.push(activity);
    groups.set(month, group);
  }
  return [...groups.values()];
}
