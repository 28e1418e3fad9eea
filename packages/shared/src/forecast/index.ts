export * from "./forecast";
export * from "./grid";
