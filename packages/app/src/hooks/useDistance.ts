import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";

import { useFormat } from "./useFormat";
import { usePosition } from "./usePosition";

/** The distance from the user to `point`. Null without a position. */
export function useDistanceM(point: LatLon): number | null {
  const { position } = usePosition();
  return position && getDistanceM(position, point);
}

/** The same distance in words: "4.2 km away". */
export function useDistanceText(point: LatLon): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = useDistanceM(point);

  if (distanceM === null) return null;
  return t("details.distanceAway", { distance: format.distance(distanceM).text });
}
