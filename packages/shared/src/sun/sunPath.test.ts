import { getTimes } from "suncalc";

import { HORIZON_STEP_DEG } from "../panorama";
import { computeSunPath } from "./sunPath";

const INNSBRUCK = { lat: 47.27, lon: 11.39 };
const EQUINOX = new Date("2027-03-20T12:00:00Z");

function tracePath(
  getAltitudeDeg: (azimuthDeg: number) => number,
  viewpoint = INNSBRUCK,
  date = EQUINOX,
) {
  const horizonAltitudesDeg = Array.from({ length: 2400 }, (_, index) =>
    getAltitudeDeg(index * HORIZON_STEP_DEG),
  );
  return computeSunPath({ viewpoint, horizonAltitudesDeg }, date);
}

describe.each([
  [47.27, 11.39, "2027-01-15T12:00:00Z"],
  [-43.6, 170.1, "2027-06-21T00:00:00Z"],
  [0, -179.9, "2027-09-23T23:00:00Z"],
  [65, -18, "2027-12-21T12:00:00Z"],
])("on a flat horizon at %d, %d on %s", (lat, lon, time) => {
  it.each(["sunrise", "sunset"] as const)("%s is within two minutes of suncalc's", (event) => {
    const date = new Date(time);
    const expectedMs = getTimes(date, lat, lon)[event]!.getTime();

    const path = tracePath(() => 0, { lat, lon }, date);

    expect(Math.abs(path[event]!.timeMs - expectedMs)).toBeLessThan(120_000);
  });
});

it("delays sunrise until the sun clears an eastern ridge", () => {
  const { sunrise } = tracePath((azimuthDeg) => (azimuthDeg < 180 ? 20 : 0));

  expect(sunrise?.altitudeDeg).toBeCloseTo(19.7, 0);
});

it("reports a set and a second rise at a summit that hides the noon sun", () => {
  const { crossings } = tracePath((azimuthDeg) => (Math.abs(azimuthDeg - 180) < 10 ? 60 : 0));

  expect(crossings.map((crossing) => crossing.isVisible)).toEqual([true, false, true, false]);
});

it("has no sunrise when the sun stays behind the ridge line", () => {
  expect(tracePath(() => 50)).toMatchObject({ sunrise: null, sunset: null, sunshineDurationS: 0 });
});

it("has 24 hours of sunshine in the polar day", () => {
  const path = tracePath(() => 0, { lat: 78, lon: 15 }, new Date("2027-06-21T12:00:00Z"));

  expect(path).toMatchObject({ sunrise: null, sunset: null, sunshineDurationS: 86_400 });
});
