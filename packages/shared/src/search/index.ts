export * from "./foldText";
