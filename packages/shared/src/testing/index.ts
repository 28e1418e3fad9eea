export * from "./syntheticNetwork";
export * from "./syntheticTerrain";
export * from "./syntheticTrack";
