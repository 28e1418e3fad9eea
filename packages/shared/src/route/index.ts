export * from "./outline";
export * from "./route";
export * from "./samples";
