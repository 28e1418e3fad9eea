import type { Guidance, OnRouteGuidance } from "@toposcope/shared/tracking";
import { formatCompassPoint, formatDistance, type UnitSystem } from "@toposcope/shared/units";

import { i18n } from "../i18n";

/** Returns the one line that says where to go next: "540 m to Hafelekarspitze". */
export function formatInstruction(guidance: Guidance, unitSystem: UnitSystem): string {
  if (guidance.kind === "arrived") return i18n.t("tracking.guidance.arrived");
  if (guidance.kind === "onRoute") {
    return i18n.t("tracking.guidance.onRoute", {
      distance: formatDistance(guidance.waypoint.distanceM, unitSystem).text,
      waypoint: getWaypointName(guidance),
    });
  }
  return i18n.t(`tracking.guidance.${guidance.kind}`, {
    distance: formatDistance(guidance.distanceM, unitSystem).text,
    direction: formatCompassPoint(guidance.azimuthDeg),
  });
}

function getWaypointName({ waypoint: { name, number, isLast } }: OnRouteGuidance): string {
  if (name) return name;
  return isLast
    ? i18n.t("tracking.guidance.finish")
    : i18n.t("tracking.guidance.waypoint", { number });
}
