export * from "./analyzePath";
export * from "./ascent";
export * from "./daylight";
export * from "./estimatedTime";
export * from "./outline";
export type { PathPoint, PathWay } from "./path";
export * from "./request";
export * from "./route";
export * from "./samples";
