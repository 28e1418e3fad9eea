import type { ActivityType } from "@toposcope/shared/tracking";

import { i18n } from "../i18n";

export function getDefaultActivityName(type: ActivityType, startedAt: Date): string {
  const noun = i18n.t(`tracking.defaultName.nouns.${type}`);
  return i18n.t(`tracking.defaultName.${getDayPeriod(startedAt.getHours())}`, { noun });
}

function getDayPeriod(hour: number) {
  if (hour < 12) return "morning";
  return hour < 17 ? "afternoon" : "evening";
}
