export * from "./sunPath";
