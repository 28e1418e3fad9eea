import { offsetPoint } from "../testing";
import { mergeSamplesByColumn, thinPoints } from "./samples";

/** 100 m northward, one sample every 2 m. */
const SAMPLES = Array.from({ length: 51 }, (_, index) => ({
  ...offsetPoint({ lat: 47, lon: 11 }, [0, 2 * index]),
  distanceM: 2 * index,
  elevationM: 1000,
  slopeDeg: index === 20 ? 45 : 10,
}));

it("gives a chart column the steepest slope of its samples", () => {
  expect(mergeSamplesByColumn(SAMPLES, 50).map(({ slopeDeg }) => slopeDeg)).toEqual([10, 45, 10]);
});

it("thins a line to the spacing and keeps its end", () => {
  expect(thinPoints(SAMPLES, 45).map(({ distanceM }) => distanceM)).toEqual([0, 46, 92, 100]);
});
