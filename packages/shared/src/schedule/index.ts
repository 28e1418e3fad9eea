export * from "./cableCarDay";
export * from "./departures";
export * from "./hutStatus";
export * from "./localTime";
export * from "./season";
