import type { Pose } from "@toposcope/shared/finder";
import { normalizeAzimuth, type LatLon } from "@toposcope/shared/geo";
import { useEffect } from "react";
import { useDerivedValue, useSharedValue, type DerivedValue } from "react-native-reanimated";

import { useServices } from "../../providers/ServicesContext";
import { useFinderStore } from "../../stores/finderStore";

/** Returns the calibrated pose of the rear camera. The sensors run only while `isEnabled`. */
export function useDevicePose(position: LatLon | null, isEnabled: boolean): DerivedValue<Pose> {
  const { orientation } = useServices();
  const calibrationDeg = useFinderStore((state) => state.calibrationDeg);
  const sensorPose = useSharedValue<Pose>({ azimuthDeg: 0, pitchDeg: 0, rollDeg: 0 });

  useEffect(() => {
    if (isEnabled) return orientation.watchPose(position, (pose) => sensorPose.set(pose));
  }, [isEnabled, orientation, position, sensorPose]);

  return useDerivedValue(() => {
    const { azimuthDeg, pitchDeg, rollDeg } = sensorPose.get();
    return { azimuthDeg: normalizeAzimuth(azimuthDeg + calibrationDeg), pitchDeg, rollDeg };
  });
}
