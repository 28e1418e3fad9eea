import {
  getAttitude,
  getPose,
  isRotationUsable,
  smoothAttitude,
  type Quaternion,
} from "@toposcope/shared/finder";
import { watchHeadingAsync } from "expo-location";
import { DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from "expo-sensors";
import { magvar } from "magvar";
import { Platform } from "react-native";

import type { OrientationService } from "../orientationService";

/** Android emits on the first frame after the interval, so 16 ms would skip frames at 60 Hz. */
const UPDATE_INTERVAL_MS = 14;
const NORTH_AXIS = Platform.OS === "ios" ? "x" : "y";
/** Level 3 on iOS is within 20°. Level 2 on Android is SENSOR_STATUS_ACCURACY_MEDIUM. */
const MIN_GOOD_ACCURACY_LEVEL = Platform.OS === "ios" ? 3 : 2;

export const nativeOrientation: OrientationService = {
  async isAvailable() {
    return (await DeviceMotion.isAvailableAsync()) && (await Magnetometer.isAvailableAsync());
  },

  watchPose(position, onPose) {
    const declinationDeg = position ? magvar(position.lat, position.lon) : 0;
    let previous: { attitude: Quaternion; timestampS: number } | null = null;

    // The first events on Android can lack `rotation`.
    function handleMeasurement({ rotation }: Partial<DeviceMotionMeasurement>) {
      if (!rotation || !isRotationUsable(rotation)) return;

      const sample = getAttitude(rotation, NORTH_AXIS);
      const attitude = previous
        ? smoothAttitude(previous.attitude, sample, rotation.timestamp - previous.timestampS)
        : sample;
      previous = { attitude, timestampS: rotation.timestamp };
      onPose(getPose(attitude, declinationDeg));
    }

    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(handleMeasurement);
    return () => subscription.remove();
  },

  watchCompassAccuracy(onAccuracy) {
    // Only the accuracy is used: the heading is that of the top edge, undefined when upright.
    const pendingSubscription = watchHeadingAsync(({ accuracy }) =>
      onAccuracy(accuracy >= MIN_GOOD_ACCURACY_LEVEL ? "good" : "poor"),
    ).catch(() => onAccuracy("poor"));
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
