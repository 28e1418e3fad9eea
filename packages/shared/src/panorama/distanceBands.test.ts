import { listDistanceBands } from "./distanceBands";

it.each([
  [0, ["12: 9 km", "11: 19 km", "10: 38 km", "9: 76 km", "8: 100 km"]],
  [47, ["11: 13 km", "10: 26 km", "9: 52 km", "8: 100 km"]],
  [69, ["10: 14 km", "9: 27 km", "8: 54 km", "7: 100 km"]],
])("at latitude %p° reads the zooms %p", (lat, expectedBands) => {
  const bands = listDistanceBands(lat);

  expect(bands.map((band) => `${band.z}: ${Math.round(band.endDistanceM / 1000)} km`)).toEqual(
    expectedBands,
  );
});
