export type HapticEffect = "selection" | "impact" | "success" | "warning";

export interface HapticsService {
  playEffect: (effect: HapticEffect) => void;
}
