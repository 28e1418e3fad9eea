import type { CameraMove, FitOptions, MapDataStatus, MapCamera } from "@toposcope/map/mapProtocol";
import type { Bbox, LatLon } from "@toposcope/shared/geo";
import { createContext, use } from "react";
import { useStore, type StoreApi } from "zustand";

/** Camera commands. The latest one sent while the map is loading or hidden runs once it shows. */
export interface TerrainMapHandle {
  easeTo: (move: CameraMove) => void;
  jumpTo: (camera: Partial<MapCamera>) => void;
  fitBounds: (bbox: Bbox, options?: FitOptions) => void;
  fitPoints: (points: LatLon[], options?: FitOptions) => void;
  getCamera: () => MapCamera;
  retryFailedTiles: () => void;
  /** Keeps the page loaded beneath the next screen, so that the map shows at once on return. */
  retainPage: () => void;
}

export interface MapSnapshot {
  camera: MapCamera;
  /** Null until the map is first idle. */
  status: MapDataStatus | null;
  isPageRetained: boolean;
}

interface MapContextValue {
  handle: TerrainMapHandle;
  snapshotStore: StoreApi<MapSnapshot>;
}

export const MapContext = createContext<MapContextValue | null>(null);

/** True while the plan limits the map to 2D. */
export const Is3dLockedContext = createContext(false);

function useMapContext(): MapContextValue {
  const context = use(MapContext);
  if (!context) throw new Error("Map controls must be children of <TerrainMap>.");
  return context;
}

/** For the children of a `TerrainMap`. */
export function useMap(): TerrainMapHandle {
  return useMapContext().handle;
}

/** For the children of a `TerrainMap`. Renders only the caller when the selected value changes. */
export function useMapSnapshot<Value>(selectValue: (snapshot: MapSnapshot) => Value): Value {
  return useStore(useMapContext().snapshotStore, selectValue);
}
