import { getDestination } from "../geo";
import { hasLeftViewpoint } from "./viewpoint";

const VIEWPOINT = { lat: 47, lon: 11 };

describe("hasLeftViewpoint", () => {
  it.each([
    [false, 20, 5],
    [true, 40, 5],
    [false, 200, 500],
    [true, 40, null],
  ])("returns %s for a fix %d m away with accuracyM %s", (expected, distanceM, accuracyM) => {
    const fix = { ...getDestination(VIEWPOINT, 90, distanceM), accuracyM };

    expect(hasLeftViewpoint(VIEWPOINT, fix)).toBe(expected);
  });
});
