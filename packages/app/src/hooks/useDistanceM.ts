import { getDistanceM, type LatLon } from "@toposcope/shared/geo";

import { usePosition } from "./usePosition";

/** The distance from the user to `point`. Null without a position. */
export function useDistanceM(point: LatLon): number | null {
  const { position } = usePosition();
  return position && getDistanceM(position, point);
}
