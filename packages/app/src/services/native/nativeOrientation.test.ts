import type { Pose } from "@toposcope/shared/finder";
import type { LatLon } from "@toposcope/shared/geo";
import { DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from "expo-sensors";

import { nativeOrientation } from "./nativeOrientation";

jest.mock("expo-sensors", () => ({
  DeviceMotion: {
    addListener: jest.fn(),
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
  },
  Magnetometer: { isAvailableAsync: jest.fn() },
}));

/** An iPhone whose camera faces magnetic north. */
const ROTATION = { alpha: -Math.PI / 2, beta: 1.5, gamma: 0, timestamp: 1 };

function collectPoses(
  position: LatLon | null,
  measurement: Partial<DeviceMotionMeasurement>,
): Pose[] {
  const poses: Pose[] = [];
  nativeOrientation.watchPose(position, (pose) => poses.push(pose));
  const [listener] = jest.mocked(DeviceMotion).addListener.mock.lastCall!;
  listener(measurement as DeviceMotionMeasurement);
  return poses;
}

it("adds the declination of about 24° at Aoraki", () => {
  const [pose] = collectPoses({ lat: -43.595, lon: 170.142 }, { rotation: ROTATION });

  expect(pose?.azimuthDeg).toBeCloseTo(24, -1);
});

it("ignores a measurement without rotation", () => {
  expect(collectPoses(null, {})).toEqual([]);
});

it("is unavailable without a magnetometer", async () => {
  jest.mocked(DeviceMotion).isAvailableAsync.mockResolvedValue(true);
  jest.mocked(Magnetometer).isAvailableAsync.mockResolvedValue(false);

  expect(await nativeOrientation.isAvailable()).toBe(false);
});
