export * from "./daylight";
export * from "./forecast";
export * from "./grid";
