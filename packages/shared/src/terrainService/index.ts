export * from "./terrainService";
