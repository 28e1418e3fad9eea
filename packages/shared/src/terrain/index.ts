export * from "./asyncCache";
export * from "./elevationGrid";
export * from "./elevationLoader";
export * from "./resolution";
export * from "./sampleTerrain";
export { loadSlopeTile, type SlopeTile } from "./slope";
export * from "./slopeBands";
export * from "./terrarium";
