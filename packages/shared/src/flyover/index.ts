export * from "./planFlyover";
export * from "./playback";
export type { FlyoverSource } from "./line";
