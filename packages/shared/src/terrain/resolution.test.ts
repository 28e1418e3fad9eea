import { getDeepestTerrainZoom } from "./resolution";

it.each([
  [0, 12],
  [38, 12],
  [39, 11],
  [-47, 11],
  [69, 10],
])("the deepest zoom at latitude %p° is %p", (lat, expectedZoom) => {
  expect(getDeepestTerrainZoom(lat)).toBe(expectedZoom);
});
