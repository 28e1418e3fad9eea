import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMapLayers, useMapStore, type LayerName, type Season } from "../../stores/mapStore";
import { spacing } from "../../theme";
import { OfflineRegionsRow } from "../regions/OfflineRegionsRow";
import { IconButton, SegmentedControl, type IconName } from "../ui";
import { LayerTile } from "./LayerTile";
import { LineLegend } from "./LineLegend";

const LAYER_ICONS: Record<LayerName, IconName> = {
  trails: "trail-sign-outline",
  pistes: "git-commit-outline",
  touring: "trending-up-outline",
  huts: "home-outline",
  cableCars: "train-outline",
  steepness: "triangle-outline",
  snowDepth: "snow-outline",
};

const LAYER_ORDER: Record<Season, LayerName[]> = {
  summer: ["trails", "huts", "cableCars", "steepness", "pistes", "touring", "snowDepth"],
  winter: ["pistes", "touring", "steepness", "snowDepth", "huts", "cableCars", "trails"],
};

interface LayerPickerProps {
  onOpenFilter: () => void;
  onClose: () => void;
}

export function LayerPicker({ onOpenFilter, onClose }: LayerPickerProps) {
  const { t } = useTranslation();
  const layers = useMapLayers();
  const { season, steepnessFilter, setSeason, setLayer } = useMapStore();

  function openFilter() {
    setLayer("steepness", true);
    onOpenFilter();
  }

  return (
    <>
      <View style={styles.header}>
        <SegmentedControl
          accessibilityLabel={t("layers.season")}
          options={[
            { value: "summer", label: t("layers.summer"), icon: "sunny-outline" },
            { value: "winter", label: t("layers.winter"), icon: "snow-outline" },
          ]}
          value={season}
          onChange={setSeason}
          style={styles.seasons}
          testID="layers-season"
        />
        <IconButton
          icon="close"
          accessibilityLabel={t("common.close")}
          onPress={onClose}
          testID="layers-close"
        />
      </View>
      <View style={styles.grid}>
        {LAYER_ORDER[season].map((name) => (
          <LayerTile
            key={name}
            label={t(`layers.names.${name}`)}
            icon={LAYER_ICONS[name]}
            isOn={layers[name]}
            onPress={() => setLayer(name, !layers[name])}
            testID={`layers-${name}`}
          />
        ))}
        <LayerTile
          opensPanel
          label={t("layers.names.aspect")}
          icon="compass-outline"
          isOn={layers.steepness && steepnessFilter !== null}
          onPress={openFilter}
          testID="layers-aspect"
        />
      </View>
      <LineLegend layers={layers} />
      <OfflineRegionsRow onOpen={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs, marginRight: -spacing.md },
  seasons: { flex: 1 },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
});
