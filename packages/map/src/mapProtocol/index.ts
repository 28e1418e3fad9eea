export * from "./legend";
export * from "./mapMessages";
export * from "./mapState";
