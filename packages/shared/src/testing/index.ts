export * from "./syntheticNetwork";
export * from "./syntheticPhoto";
export * from "./syntheticTerrain";
export * from "./syntheticTrack";
