import { getWeatherCondition } from "./weatherCondition";

it.each([
  [0, "clear"],
  [45, "fog"],
  [61, "rain"],
  [85, "snow"],
  [95, "thunderstorm"],
  [null, "unknown"],
])("maps the weather code %s to %s", (weatherCode, expectedCondition) => {
  expect(getWeatherCondition({ weatherCode, tMaxC: 5 })).toBe(expectedCondition);
});

it("reports rain as snow at an elevation that stays below freezing", () => {
  expect(getWeatherCondition({ weatherCode: 61, tMaxC: -4 })).toBe("snow");
});
