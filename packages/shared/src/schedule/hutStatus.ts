import type { Hut, HutStatus } from "../api";
import { getLocalDate } from "./localTime";
import { isInCalendar } from "./season";

export type HutSchedule = Pick<
  Hut,
  "timeZone" | "isClosedByOperator" | "openCalendars" | "closedCalendars"
>;

/** Derives the status on the hut's local date. `Hut.status` is stale in a cached response. */
export function getHutStatus(hut: HutSchedule, now: Date): HutStatus {
  if (hut.isClosedByOperator) return "closed";
  const date = getLocalDate(now, hut.timeZone);
  if (hut.closedCalendars.some((calendar) => isInCalendar(calendar, date))) return "closed";
  if (hut.openCalendars.some((calendar) => isInCalendar(calendar, date))) return "open";
  return "unknown";
}
