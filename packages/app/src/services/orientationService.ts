import type { Pose } from "@toposcope/shared/finder";
import type { LatLon } from "@toposcope/shared/geo";

import type { Unsubscribe } from "./unsubscribe";

export type CompassAccuracy = "good" | "poor";

export interface OrientationService {
  /** Resolves to false on a phone without a gyroscope or a magnetometer. */
  isAvailable: () => Promise<boolean>;
  /** Reports smoothed poses. Azimuths are from true north, or magnetic while `position` is null. */
  watchPose: (position: LatLon | null, onPose: (pose: Pose) => void) => Unsubscribe;
  /** Callers hold the location permission. */
  watchCompassAccuracy: (onAccuracy: (accuracy: CompassAccuracy) => void) => Unsubscribe;
}
