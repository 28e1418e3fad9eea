import { getSlopeBand, isAvalancheTerrain } from "./slopeBands";

it.each([
  [26.9, "below27"],
  [27, "27to30"],
  [30, "30to35"],
  [35, "35to40"],
  [40, "35to40"],
  [40.1, "above40"],
])("getSlopeBand(%p) is %p", (slopeDeg, expectedBand) => {
  expect(getSlopeBand(slopeDeg)).toBe(expectedBand);
});

it.each([
  [26.9, false],
  [27, true],
  [40, true],
  [40.1, false],
])("isAvalancheTerrain(%p) is %p", (slopeDeg, expected) => {
  expect(isAvalancheTerrain(slopeDeg)).toBe(expected);
});
