import { applyCalibration, getCalibration, type Pose } from "../finder";
import { buildSyntheticHorizon, renderSyntheticPhoto, type SyntheticPhoto } from "../testing";
import { alignSkyline, type Alignment } from "./alignSkyline";

const TRUE_POSE: Pose = { azimuthDeg: 140, pitchDeg: 7, rollDeg: 2 };
const SENSOR_ERROR: Pose = { azimuthDeg: 19, pitchDeg: -3, rollDeg: 1 };

function buildPhoto({ seed = 1, ...fields }: Partial<SyntheticPhoto> = {}): SyntheticPhoto {
  const horizon = buildSyntheticHorizon(seed);
  return {
    seed,
    horizon,
    pose: TRUE_POSE,
    horizontalFovDeg: 50,
    width: 200,
    height: 130,
    ...fields,
  };
}

function alignPhoto(photo: SyntheticPhoto, sensorError = SENSOR_ERROR): Alignment {
  const sensorPose = applyCalibration(photo.pose, sensorError);
  return alignSkyline(renderSyntheticPhoto(photo), { ...photo, sensorPose }, [photo.horizon]);
}

function getErrorDeg(alignment: Alignment): number {
  if (!alignment.isAligned) return Infinity;
  const { azimuthDeg, pitchDeg } = getCalibration(alignment.pose, TRUE_POSE);
  return Math.hypot(azimuthDeg, pitchDeg);
}

describe.each([1, 2, 3])("seed %i", (seed) => {
  it.each([
    ["haze", { haze: 0.88 }],
    ["cloud", { hasClouds: true }],
    ["snow", { hasSnow: true }],
    ["foreground obstacles", { hasObstacles: true }],
  ])("aligns within 0.5° with %s", (_, conditions) => {
    expect(getErrorDeg(alignPhoto(buildPhoto({ seed, ...conditions })))).toBeLessThan(0.5);
  });
});

it.each([
  { azimuthDeg: 30, pitchDeg: 5, rollDeg: 2 },
  { azimuthDeg: -30, pitchDeg: -5, rollDeg: -2 },
])("corrects the sensor error %j", (sensorError) => {
  expect(getErrorDeg(alignPhoto(buildPhoto(), sensorError))).toBeLessThan(0.5);
});

it.each([88, -93, 179])("aligns a frame with a roll of %i°", (rollDeg) => {
  const photo = buildPhoto({ pose: { ...TRUE_POSE, rollDeg }, width: 130, height: 180 });

  expect(getErrorDeg(alignPhoto(photo))).toBeLessThan(0.5);
});

it("tolerates a 4% error in horizontalFovDeg", () => {
  const photo = buildPhoto();
  const geometry = { sensorPose: TRUE_POSE, horizontalFovDeg: 52 };

  expect(
    getErrorDeg(alignSkyline(renderSyntheticPhoto(photo), geometry, [photo.horizon])),
  ).toBeLessThan(0.5);
});

it("aligns the ridge in front of a level sea horizon", () => {
  const photo = buildPhoto({ pose: { ...TRUE_POSE, rollDeg: 0 } });
  const image = renderSyntheticPhoto(photo);
  image.data.fill(255, 0, 25 * photo.width * 4);
  const horizons = [photo.horizon.map(() => 17.5), photo.horizon];

  expect(
    getErrorDeg(alignSkyline(image, { ...photo, sensorPose: photo.pose }, horizons)),
  ).toBeLessThan(0.5);
});

it("aligns across north", () => {
  const alignment = alignPhoto(buildPhoto({ pose: { ...TRUE_POSE, azimuthDeg: 355 } }));

  expect(alignment.isAligned && alignment.pose.azimuthDeg).toBeCloseTo(355, 0);
});

it.each([
  ["fog", "noSkyline", { haze: 1 }],
  ["trees in fog", "noMatch", { haze: 1, hasObstacles: true }],
  ["darkness", "dark", { exposure: 0.05 }],
  ["a flat horizon", "flatHorizon", { horizon: buildSyntheticHorizon(1, 0) }],
  ["an image of one pixel", "noSkyline", { width: 1, height: 1 }],
])("declines %s with the reason %p", (_, reason, conditions) => {
  expect(alignPhoto(buildPhoto(conditions))).toEqual({ isAligned: false, reason });
});

it("declines when the true azimuth is out of range", () => {
  const alignment = alignPhoto(buildPhoto(), { ...SENSOR_ERROR, azimuthDeg: 120 });

  expect(alignment).toEqual({ isAligned: false, reason: "noMatch" });
});

it("declines a horizon that repeats every 18°", () => {
  const horizon = buildSyntheticHorizon(1).map(
    (_, index) => 8 + 2 * Math.sin((index * Math.PI) / 60),
  );

  expect(alignPhoto(buildPhoto({ horizon }))).toEqual({ isAligned: false, reason: "noMatch" });
});
