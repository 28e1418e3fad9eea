import { getDistanceM } from "../geo";
import { buildTrack, TRACK_START } from "../testing";
import { getTrackPosition, sampleTrack } from "./trackSamples";

const LEG = { distanceM: 1000, durationS: 900 };
const SECOND_START = { ...TRACK_START, lon: 11.1, segmentIndex: 1 };
const SAMPLES = sampleTrack(
  [...buildTrack([LEG]), ...buildTrack([LEG], { start: SECOND_START })],
  2000,
  21,
);

it("keeps about sampleCount samples and the ends of each segment", () => {
  expect(SAMPLES).toHaveLength(24);
});

it("interpolates a position between samples", () => {
  expect(getDistanceM(TRACK_START, getTrackPosition(SAMPLES, 333))).toBeCloseTo(333);
});

it("does not interpolate across a pause", () => {
  expect(getDistanceM(SECOND_START, getTrackPosition(SAMPLES, 1001))).toBeCloseTo(1);
});
