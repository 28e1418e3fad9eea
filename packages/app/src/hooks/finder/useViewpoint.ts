import { hasLeftViewpoint } from "@toposcope/shared/finder";
import type { LatLon } from "@toposcope/shared/geo";
import { useState } from "react";

import type { Position } from "../../services/locationService";

/** Follows `position`, but keeps its value and identity until the phone has really moved. */
export function useViewpoint(position: Position | null): LatLon | null {
  const [viewpoint, setViewpoint] = useState<LatLon | null>(null);

  if (!position && viewpoint) setViewpoint(null);
  if (position && (!viewpoint || hasLeftViewpoint(viewpoint, position))) {
    setViewpoint({ lat: position.lat, lon: position.lon });
  }
  return viewpoint;
}
