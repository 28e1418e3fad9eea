export * from "./syntheticTerrain";
export * from "./syntheticTrack";
