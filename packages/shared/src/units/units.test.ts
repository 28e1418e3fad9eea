import {
  formatBytes,
  formatCompassPoint,
  formatCoordinates,
  formatDepth,
  formatDistance,
  formatDuration,
  formatElapsedTime,
  formatElevation,
  formatPrecipitation,
  formatPreciseDistance,
  formatSpeed,
  formatTemperature,
} from ".";

it("returns the value and the unit of a quantity separately", () => {
  expect(formatElevation(2717, "metric")).toEqual({
    value: "2,717",
    unit: "m",
    text: "2,717\u00a0m",
  });
});

describe.each([
  { format: formatElevation, input: 2962, metric: "2,962\u00a0m", imperial: "9,718\u00a0ft" },
  { format: formatDistance, input: 120, metric: "120\u00a0m", imperial: "394\u00a0ft" },
  { format: formatDistance, input: 999.6, metric: "1.0\u00a0km", imperial: "0.6\u00a0mi" },
  { format: formatDistance, input: 99_960, metric: "100\u00a0km", imperial: "62.1\u00a0mi" },
  { format: formatPreciseDistance, input: 540, metric: "0.54\u00a0km", imperial: "0.34\u00a0mi" },
  { format: formatSpeed, input: 4.24, metric: "4.2\u00a0km/h", imperial: "2.6\u00a0mph" },
  { format: formatSpeed, input: 18.3, metric: "18\u00a0km/h", imperial: "11\u00a0mph" },
  { format: formatTemperature, input: -5, metric: "−5\u00a0°C", imperial: "23\u00a0°F" },
  { format: formatTemperature, input: -0.2, metric: "0\u00a0°C", imperial: "32\u00a0°F" },
  { format: formatPrecipitation, input: 0, metric: "0\u00a0mm", imperial: "0\u00a0in" },
  { format: formatPrecipitation, input: 0.4, metric: "0.4\u00a0mm", imperial: "0.02\u00a0in" },
  { format: formatDepth, input: 127, metric: "127\u00a0cm", imperial: "50\u00a0in" },
])("$format.name($input)", ({ format, input, metric, imperial }) => {
  it(`returns ${metric} in metric units`, () => {
    expect(format(input, "metric").text).toBe(metric);
  });

  it(`returns ${imperial} in imperial units`, () => {
    expect(format(input, "imperial").text).toBe(imperial);
  });
});

it.each([
  [0, "0\u00a0kB"],
  [999_600, "1\u00a0MB"],
  [2_440_000, "2.4\u00a0MB"],
  [41_200_000_000, "41\u00a0GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatBytes(byteCount).text).toBe(expected);
});

it.each([
  [2700, "45\u00a0min"],
  [3590, "1:00\u00a0h"],
  [11_400, "3:10\u00a0h"],
])("formats a duration of %d s as %s", (durationS, expected) => {
  expect(formatDuration(durationS).text).toBe(expected);
});

it("counts elapsed hours past 24", () => {
  expect(formatElapsedTime(93_849.9)).toBe("26:04:09");
});

it.each([
  [196, 16, "SSW"],
  [196, 8, "S"],
  [355, 16, "N"],
  [-45, 8, "NW"],
] as const)("formats azimuth %d° on %d points as %s", (azimuthDeg, pointCount, expected) => {
  expect(formatCompassPoint(azimuthDeg, pointCount)).toBe(expected);
});

it("formats negative coordinates as south and west", () => {
  expect(formatCoordinates({ lat: -32.6532, lon: -70.0109 })).toBe("32.65320° S, 70.01090° W");
});
