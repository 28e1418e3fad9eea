import { measureCalibration, type CalibrationSources } from "./measureCalibration";

const SENSOR_POSE = { azimuthDeg: 110, pitchDeg: 5, rollDeg: 0 };
const TRUE_POSE = { azimuthDeg: 100, pitchDeg: 3, rollDeg: 0 };
const ALIGNED = { outcome: "aligned", calibration: { azimuthDeg: -10, pitchDeg: -2, rollDeg: 0 } };

function buildSources(overrides: Partial<CalibrationSources> = {}): CalibrationSources {
  return {
    camera: { captureFrame: () => Promise.resolve({ width: 360, height: 480, jpegBase64: "" }) },
    viewpoint: { lat: 47, lon: 11 },
    calibration: { azimuthDeg: 5, pitchDeg: 0, rollDeg: 0 },
    getFocalLength35mm: () => 26,
    getSensorPose: () => SENSOR_POSE,
    isSuperseded: () => false,
    alignSkyline: ({ sensorPose }) =>
      Promise.resolve(
        Math.abs(sensorPose.azimuthDeg - TRUE_POSE.azimuthDeg) <= 30
          ? { isAligned: true, pose: TRUE_POSE, confidence: 0.9 }
          : { isAligned: false, reason: "noMatch" },
      ),
    ...overrides,
  };
}

it("returns the calibration relative to the sensor pose", async () => {
  expect(await measureCalibration(buildSources())).toEqual(ALIGNED);
});

it("aligns when the stored calibration puts the true pose out of range", async () => {
  const calibration = { azimuthDeg: 28, pitchDeg: 0, rollDeg: 0 };

  expect(await measureCalibration(buildSources({ calibration }))).toEqual(ALIGNED);
});

it("declines when the phone turns by 3° during the capture", async () => {
  const getSensorPose = jest
    .fn(() => ({ ...SENSOR_POSE, azimuthDeg: 113 }))
    .mockReturnValueOnce(SENSOR_POSE);

  expect(await measureCalibration(buildSources({ getSensorPose }))).toEqual({ outcome: "moved" });
});

it("discards an alignment that a manual calibration supersedes", async () => {
  expect(await measureCalibration(buildSources({ isSuperseded: () => true }))).toBeNull();
});
