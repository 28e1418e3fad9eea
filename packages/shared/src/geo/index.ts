export * from "./angle";
export * from "./bbox";
export * from "./mercator";
export * from "./sphere";
