import type { SteepnessFilter } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { useMapLayers, useMapStore } from "../../stores/mapStore";
import { joinFacts } from "../details/detailText";
import { Chip } from "../ui";
import { formatSectorRanges } from "./aspectSectors";

/** States the steepness filter while it dims part of the overlay. */
export function SteepnessFilterChip({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const layers = useMapLayers();
  const filter = useMapStore((state) => state.steepnessFilter);

  function formatElevationRange({ minElevationM, maxElevationM }: SteepnessFilter) {
    const min = minElevationM === null ? null : format.elevation(minElevationM);
    const max = maxElevationM === null ? null : format.elevation(maxElevationM);
    if (min && max) return t("layers.filter.betweenElevations", { min: min.value, max: max.text });
    if (min) return t("layers.filter.aboveElevation", { min: min.text });
    return max && t("layers.filter.belowElevation", { max: max.text });
  }

  if (!layers.steepness || !filter) return null;
  const aspects = formatSectorRanges(filter.aspectSectors) ?? t("layers.filter.allAspects");
  return (
    <Chip
      tone="floating"
      icon="funnel"
      label={joinFacts([aspects, formatElevationRange(filter)])}
      onPress={onPress}
      style={styles.chip}
      testID="map-filter-chip"
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "flex-start" },
});
