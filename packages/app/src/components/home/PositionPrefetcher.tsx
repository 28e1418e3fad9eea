import { skipToken, useQuery } from "@tanstack/react-query";
import { getTileAt } from "@toposcope/shared/tiles";

import { prefetchSurroundings } from "../../data/positionPrefetch";
import { usePosition } from "../../hooks/usePosition";
import { useAppData } from "../../providers/AppDataContext";
import { useMapSnapshot } from "../map";

/** The prefetch repeats when the position enters another tile of this zoom. */
const TRIGGER_ZOOM = 14;

/** Caches the user's surroundings once the map has drawn. A child of `TerrainMap`. */
export function PositionPrefetcher() {
  const appData = useAppData();
  const { position } = usePosition();
  const hasDrawn = useMapSnapshot((snapshot) => snapshot.status !== null);

  useQuery({
    queryKey: ["positionPrefetch", position && getTileAt(position, TRIGGER_ZOOM)],
    queryFn:
      position && hasDrawn
        ? () => prefetchSurroundings(appData, position).then(() => null)
        : skipToken,
    staleTime: Infinity,
  });
  return null;
}
