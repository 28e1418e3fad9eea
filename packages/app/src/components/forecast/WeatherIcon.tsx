import type { ColorName } from "../../theme";
import { Icon, type IconName } from "../ui";
import type { WeatherCondition } from "./weatherCondition";

const SYMBOLS: Record<WeatherCondition, { name: IconName; color: ColorName }> = {
  clear: { name: "sunny", color: "sun" },
  partlyCloudy: { name: "partly-sunny", color: "sun" },
  overcast: { name: "cloudy", color: "caption" },
  fog: { name: "reorder-three", color: "caption" },
  rain: { name: "rainy", color: "precipitation" },
  snow: { name: "snow", color: "precipitation" },
  thunderstorm: { name: "thunderstorm", color: "textSecondary" },
  unknown: { name: "thermometer-outline", color: "caption" },
};

export function WeatherIcon({ condition, size }: { condition: WeatherCondition; size: number }) {
  return <Icon {...SYMBOLS[condition]} size={size} />;
}
