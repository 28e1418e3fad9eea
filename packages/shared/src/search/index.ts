export * from "./alternateName";
export * from "./foldText";
export * from "./tokens";
