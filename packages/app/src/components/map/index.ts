export { centerMap, createCamera, WORLD_CAMERA } from "./camera";
export { CompassButton } from "./CompassButton";
export { LocateButton } from "./LocateButton";
export { useMap, useMapSnapshot, type TerrainMapHandle } from "./MapContext";
export { MapOverlay } from "./MapOverlay";
export { MapPlaceholder } from "./MapPlaceholder";
export { MapStatusBanner } from "./MapStatusBanner";
export { TerrainMap } from "./TerrainMap";
export { ViewModeButton } from "./ViewModeButton";
