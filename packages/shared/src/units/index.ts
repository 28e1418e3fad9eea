export * from "./direction";
export * from "./duration";
export * from "./measures";
export { formatNumber, type Quantity, type UnitSystem } from "./quantity";
