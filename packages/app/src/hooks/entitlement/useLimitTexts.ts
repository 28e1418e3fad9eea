import { FREE_ROUTE_COUNT, FREE_VIEW_RADIUS_M } from "@toposcope/shared/entitlement";

import { useFormat } from "../useFormat";

/** The free tier's limits as interpolation values. The radius is rounded: "5 km" or "3 mi". */
export function useLimitTexts() {
  const radius = useFormat().distance(FREE_VIEW_RADIUS_M).text.replace(/\.\d+/, "");
  return { radius, routeCount: FREE_ROUTE_COUNT };
}
