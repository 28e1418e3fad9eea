export { ACTIVITY_TYPES, type ActivityType, type Fix, type TrackFix } from "./fix";
export { MAX_ACCURACY_M } from "./fixFilter";
export * from "./guidance";
export * from "./recordingState";
export * from "./routeIndex";
export { computeTotals, getLiveTotals, type TrackTotals } from "./statistics";
export * from "./summits";
export * from "./trackGpx";
export * from "./trackSamples";
