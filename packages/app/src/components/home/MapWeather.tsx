import { useSelectionStore } from "../../stores/selectionStore";
import { WeatherChip } from "../forecast/WeatherChip";
import { useSettledMapCenter } from "./useSettledMapCenter";

/** The weather at the centre of the map. A press opens that point's sheet. */
export function MapWeather() {
  const center = useSettledMapCenter();
  const setSelection = useSelectionStore((state) => state.setSelection);

  if (!center) return null;
  return <WeatherChip point={center} onPress={() => setSelection({ kind: "point", ...center })} />;
}
