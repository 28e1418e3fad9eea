import { formatSectorRanges } from "./aspectSectors";

describe("formatSectorRanges", () => {
  it.each([
    [[], null],
    [[0, 1, 2], "N–E"],
    [[0, 1, 7], "NW–NE"],
    [[0, 4, 5], "N, S–SW"],
    [[0, 1, 2, 3, 4, 5, 6, 7], null],
  ])("formats %j as %p", (sectors, expected) => {
    expect(formatSectorRanges(sectors)).toBe(expected);
  });
});
