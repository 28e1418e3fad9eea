import type { LatLon } from "@toposcope/shared/geo";

import type { Unsubscribe } from "./unsubscribe";

export interface Position extends LatLon {
  /** Height above sea level on every platform. */
  altitudeM: number | null;
  /** Radius of the horizontal uncertainty. */
  accuracyM: number | null;
}

/** Foreground location. Callers hold the location permission. */
export interface LocationService {
  /** Calls `onError` when no position can be obtained, as when location services are off. */
  watchPosition: (
    onPosition: (position: Position) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
  /** Opens the system settings at the switch for location services, or as near to it as possible. */
  openSettings: () => Promise<void>;
}
