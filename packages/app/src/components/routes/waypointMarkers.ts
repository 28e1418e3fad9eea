import type { MapMarker } from "@toposcope/map/mapProtocol";
import type { Waypoint } from "@toposcope/shared/route";

import { i18n } from "../../i18n";

/** The marker's id is the waypoint's index. */
export function buildWaypointMarker({ lat, lon }: Waypoint, index: number): MapMarker {
  return {
    id: String(index),
    style: "waypoint",
    lat,
    lon,
    text: String(index + 1),
    accessibilityLabel: i18n.t("planner.waypoint", { number: index + 1 }),
  };
}
