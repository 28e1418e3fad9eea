import type { RoutePlan } from "@toposcope/shared/route";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";

import type { TerrainMapHandle } from "../map";
import { frameRoute } from "./routeCamera";

/**
 * Frames a route when it appears, and again while the sheet settles. Returns a function that
 * reports a touch on the map. After a touch the bearing is the user's, and after a touch while a
 * route shows, so is the whole camera until that route is cleared.
 */
export function useRouteFraming(
  plan: RoutePlan | null,
  mapRef: RefObject<TerrainMapHandle | null>,
  bottomPadding: number,
) {
  const userControlRef = useRef<"none" | "bearing" | "camera">("none");
  const geometry = plan?.geometry;

  const updateCamera = useEffectEvent(() => {
    if (!plan && userControlRef.current === "camera") userControlRef.current = "bearing";
    if (!plan || !mapRef.current) return;
    if (userControlRef.current === "none") frameRoute(mapRef.current, plan.samples);
    if (userControlRef.current === "bearing") {
      const maxZoom = mapRef.current.getCamera().zoom;
      mapRef.current.fitPoints(plan.samples, { maxZoom });
    }
  });

  useEffect(() => updateCamera(), [geometry, bottomPadding]);

  return function reportMapTouch() {
    userControlRef.current = plan ? "camera" : "bearing";
  };
}
