import type { ForecastDay } from "@toposcope/shared/api";

export type WeatherCondition =
  "clear" | "partlyCloudy" | "overcast" | "fog" | "rain" | "snow" | "thunderstorm" | "unknown";

/** Consecutive ranges of WMO weather codes. */
const CODE_RANGES: [maxCode: number, condition: WeatherCondition][] = [
  [1, "clear"],
  [2, "partlyCloudy"],
  [3, "overcast"],
  [48, "fog"],
  [67, "rain"],
  [77, "snow"],
  [82, "rain"],
  [86, "snow"],
  [99, "thunderstorm"],
];

export function getWeatherCondition(
  day: Pick<ForecastDay, "weatherCode" | "tMaxC">,
): WeatherCondition {
  const { weatherCode, tMaxC } = day;
  if (weatherCode === null) return "unknown";

  const condition = CODE_RANGES.find(([maxCode]) => weatherCode <= maxCode)?.[1] ?? "unknown";
  // The code holds at the model's elevation, which can lie far below a freezing summit.
  return condition === "rain" && tMaxC <= 0 ? "snow" : condition;
}
