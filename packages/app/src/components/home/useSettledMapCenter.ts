import type { LatLon } from "@toposcope/shared/geo";
import { useDebounce } from "use-debounce";

import { useMapSnapshot } from "../map";

/** Further out, the centre of the map stands for no particular area. */
const MIN_LOCAL_ZOOM = 10;
const DEBOUNCE_DELAY_MS = 500;

/** The centre of the map once it has stopped moving. Null below MIN_LOCAL_ZOOM. */
export function useSettledMapCenter(): LatLon | null {
  const center = useMapSnapshot(({ camera }) =>
    camera.zoom >= MIN_LOCAL_ZOOM ? camera.center : null,
  );
  return useDebounce(center, DEBOUNCE_DELAY_MS)[0];
}
