export * from "./camera";
export * from "./labelLayout";
export { getMaxLabelLengthPx, type LabelSide } from "./labelRow";
export { MAX_LABEL_COUNT, selectLabelledPeaks } from "./labelSelection";
export * from "./labelText";
export * from "./pose";
export type { Quaternion } from "./quaternion";
export * from "./ridgePath";
