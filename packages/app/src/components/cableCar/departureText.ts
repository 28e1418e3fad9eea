import type { OperatingInterval, ScheduledTime } from "@toposcope/shared/schedule";
import { formatDuration } from "@toposcope/shared/units";
import dayjs from "dayjs";

import { i18n } from "../../i18n";

/** Rounds down, so that the text never promises more time than remains. */
export function formatCountdown({ instant }: Pick<ScheduledTime, "instant">, now: Date): string {
  const minutes = dayjs(instant).diff(now, "minute");
  if (minutes < 1) return i18n.t("cableCar.departsNow");
  return i18n.t("cableCar.departsIn", { duration: formatDuration(minutes * 60).text });
}

export function formatInterval({ start, end }: OperatingInterval): string {
  return i18n.t("cableCar.interval", { start: start.time, end: end.time });
}

export function formatHeadway({ headwayMinutes }: OperatingInterval): string {
  if (headwayMinutes === null) return i18n.t("cableCar.operatingHours");
  return i18n.t("cableCar.headway", { count: headwayMinutes });
}
