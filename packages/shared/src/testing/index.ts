export * from "./syntheticTerrain";
