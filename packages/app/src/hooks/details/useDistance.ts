import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";

import { useFormat } from "../useFormat";
import { usePosition } from "../usePosition";

/** A shorter distance is within the error of a fix. */
const ARRIVAL_RADIUS_M = 20;

export function isAtLocation(distanceM: number | null): boolean {
  return distanceM !== null && distanceM <= ARRIVAL_RADIUS_M;
}

/** The distance from the user to `point`. Null without a position. */
export function useDistanceM(point: LatLon): number | null {
  const { position } = usePosition();
  return position && getDistanceM(position, point);
}

/** The same distance in words: "4.2 km away", or "You are here". */
export function useDistanceText(point: LatLon): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = useDistanceM(point);

  if (distanceM === null) return null;
  if (isAtLocation(distanceM)) return t("details.here");
  return t("details.distanceAway", { distance: format.distance(distanceM).text });
}
