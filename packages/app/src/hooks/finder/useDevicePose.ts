import { applyCalibration, dragCalibration, type Lens, type Pose } from "@toposcope/shared/finder";
import type { LatLon } from "@toposcope/shared/geo";
import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useServices } from "../../providers/ServicesContext";
import { useFinderStore } from "../../stores/finderStore";

const CALIBRATION_ANIMATION = { duration: 500, easing: Easing.out(Easing.cubic) };

/**
 * Returns the rear camera's `pose`, which eases to each new calibration, and the `gesture` that
 * calibrates it by dragging the camera's overlay. The sensors run only while `isEnabled`.
 */
export function useDevicePose(position: LatLon | null, lens: Lens, isEnabled: boolean) {
  const { orientation } = useServices();
  const storedCalibration = useFinderStore((state) => state.calibration);
  const updateCalibration = useFinderStore((state) => state.updateCalibration);
  const calibration = useSharedValue({ ...storedCalibration });
  const sensorPose = useSharedValue<Pose>({ azimuthDeg: 0, pitchDeg: 0, rollDeg: 0 });
  const isDragging = useSharedValue(false);
  const pose = useDerivedValue(() => applyCalibration(sensorPose.get(), calibration.get()));

  useEffect(() => {
    if (isEnabled) return orientation.watchPose(position, (sample) => sensorPose.set(sample));
  }, [isEnabled, orientation, position, sensorPose]);

  useEffect(() => {
    // Reanimated mutates an animated object, so it gets a copy.
    calibration.set(withTiming({ ...storedCalibration }, CALIBRATION_ANIMATION));
  }, [calibration, storedCalibration]);

  const gesture = Gesture.Pan()
    .enabled(lens.projection === "perspective")
    .maxPointers(1)
    .onStart(() => isDragging.set(true))
    .onChange(({ changeX, changeY }) => {
      const drag = { x: changeX, y: changeY };
      calibration.set(dragCalibration(calibration.get(), drag, pose.get().rollDeg, lens));
    })
    .onEnd(() => scheduleOnRN(updateCalibration, { ...calibration.get() }))
    .onFinalize(() => isDragging.set(false));

  return { pose, sensorPose, isDragging, gesture };
}

export type DevicePose = ReturnType<typeof useDevicePose>;
