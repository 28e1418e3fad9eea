import { skipToken, useQuery } from "@tanstack/react-query";
import { getCircleBbox } from "@toposcope/shared/geo";
import {
  canReturnToStart,
  findLandmarkName,
  MAX_LANDMARK_DISTANCE_M,
  truncateRouteName,
  type Draft,
  type Waypoint,
} from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { useAppData } from "../../providers/AppDataContext";

/** Suggests a name from the landmarks at the ends of a draft: "Hungerburg to Hafelekar". */
export function useDraftName(draft: Draft): string {
  const { t } = useTranslation();
  const { waypoints, needsStart, editedRoute } = draft;
  const start = useLandmarkName(needsStart ? undefined : waypoints[0]);
  const end = useLandmarkName(waypoints.slice(needsStart ? 0 : 1).at(-1));

  function composeName(): string {
    if (!start) return end ? t("planner.nameTo", { end }) : t("planner.newRoute");
    if (end && !canReturnToStart(draft)) return t("planner.nameLoop", { start });
    if (end && end !== start) return t("planner.nameFromTo", { start, end });
    return t("planner.nameFrom", { start });
  }

  return editedRoute?.name ?? truncateRouteName(composeName());
}

function useLandmarkName(waypoint: Waypoint | undefined): string | null {
  const { readCatalog } = useAppData();
  const { data } = useQuery({
    queryKey: ["landmarkName", waypoint],
    queryFn:
      waypoint && !waypoint.name
        ? async () =>
            findLandmarkName(
              await readCatalog(getCircleBbox(waypoint, MAX_LANDMARK_DISTANCE_M)),
              waypoint,
            )
        : skipToken,
  });
  return waypoint?.name ?? data ?? null;
}
