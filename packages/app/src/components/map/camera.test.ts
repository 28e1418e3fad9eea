import { centerMap } from "./camera";

const TARGET = { lat: 47.26, lon: 11.39 };

function buildMap(zoom: number, pitchDeg: number) {
  const camera = { center: { lat: 47, lon: 11 }, zoom, bearingDeg: 0, pitchDeg };
  return { getCamera: () => camera, easeTo: jest.fn() };
}

it.each([
  { kind: "peak", pitchDeg: 72, expectedPitchDeg: 72 },
  { kind: "place", pitchDeg: 72, expectedPitchDeg: 50 },
  { kind: "hut", pitchDeg: 30, expectedPitchDeg: 30 },
] as const)(
  "centres on a $kind at pitch $expectedPitchDeg° from pitch $pitchDeg°",
  ({ kind, pitchDeg, expectedPitchDeg }) => {
    const map = buildMap(13, pitchDeg);

    centerMap(map, { ...TARGET, kind });

    expect(map.easeTo).toHaveBeenCalledWith({ center: TARGET, pitchDeg: expectedPitchDeg });
  },
);

it("limits the pitch when it zooms in on a place", () => {
  const map = buildMap(8, 0);

  centerMap(map, { ...TARGET, kind: "place" });

  expect(map.easeTo).toHaveBeenCalledWith({
    center: TARGET,
    zoom: 12.3,
    bearingDeg: 0,
    pitchDeg: 50,
  });
});
