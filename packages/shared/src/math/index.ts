export * from "./interpolation";
