import { buildTrack } from "../testing";
import { getImportedTotals, readTrackGpx, writeTrackGpx } from "./trackGpx";

const LIFT_RIDE = buildTrack([{ distanceM: 1200, riseM: 400, durationS: 500 }, { durationS: 90 }]);

it.each([
  ["ski", 0],
  ["bike", 400],
] as const)("gives a fast 400 m climb of type %s an ascent of %d m", (type, expectedAscentM) => {
  const track = readTrackGpx(writeTrackGpx("Ride", LIFT_RIDE));

  expect(getImportedTotals(track, type).ascentM).toBeCloseTo(expectedAscentM, 0);
});

it("rejects a file without times", () => {
  const text = '<gpx><rte><rtept lat="47" lon="11"/></rte></gpx>';

  expect(() => readTrackGpx(text)).toThrow("No point of the file has a <time>");
});
