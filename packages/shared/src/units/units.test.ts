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
  expect(formatElevation(2717, "metric")).toEqual({ value: "2,717", unit: "m", text: "2,717 m" });
});

describe.each([
  { format: formatElevation, input: 2962, metric: "2,962 m", imperial: "9,718 ft" },
  { format: formatDistance, input: 120, metric: "120 m", imperial: "394 ft" },
  { format: formatDistance, input: 999.6, metric: "1.0 km", imperial: "0.6 mi" },
  { format: formatDistance, input: 99_960, metric: "100 km", imperial: "62.1 mi" },
  { format: formatPreciseDistance, input: 540, metric: "0.54 km", imperial: "0.34 mi" },
  { format: formatSpeed, input: 4.24, metric: "4.2 km/h", imperial: "2.6 mph" },
  { format: formatSpeed, input: 18.3, metric: "18 km/h", imperial: "11 mph" },
  { format: formatTemperature, input: -5, metric: "−5 °C", imperial: "23 °F" },
  { format: formatTemperature, input: -0.2, metric: "0 °C", imperial: "32 °F" },
  { format: formatPrecipitation, input: 0, metric: "0 mm", imperial: "0 in" },
  { format: formatPrecipitation, input: 0.4, metric: "0.4 mm", imperial: "0.02 in" },
  { format: formatDepth, input: 127, metric: "127 cm", imperial: "50 in" },
])("$format.name($input)", ({ format, input, metric, imperial }) => {
  it(`returns ${metric} in metric units`, () => {
    expect(format(input, "metric").text).toBe(metric);
  });

  it(`returns ${imperial} in imperial units`, () => {
    expect(format(input, "imperial").text).toBe(imperial);
  });
});

it.each([
  [0, "0 kB"],
  [999_600, "1 MB"],
  [2_440_000, "2.4 MB"],
  [41_200_000_000, "41 GB"],
])("formats %d bytes as %s", (byteCount, expected) => {
  expect(formatBytes(byteCount).text).toBe(expected);
});

it.each([
  [2700, "45 min"],
  [3590, "1:00 h"],
  [11_400, "3:10 h"],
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
