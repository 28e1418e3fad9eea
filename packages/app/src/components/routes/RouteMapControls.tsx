import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme";
import { LayerLegends } from "../layers/LayerLegends";
import { LayerSheet, type LayerPanel } from "../layers/LayerSheet";
import { SteepnessFilterChip } from "../layers/SteepnessFilterChip";
import { MapOverlay, ViewModeButton } from "../map";
import { MapButton } from "../ui";

interface RouteMapControlsProps {
  exit: "back" | "close";
  /** The height of the map that the sheet covers. */
  bottomPadding: number;
  /** Bars and banners beside the exit button. */
  notices: ReactNode;
  /** A button in the top right corner. */
  trailing?: ReactNode;
  /** Buttons in the bottom right corner. */
  tools?: ReactNode;
}

/** The controls above the map of the planner and of a saved route. A child of `TerrainMap`. */
export function RouteMapControls({
  exit,
  bottomPadding,
  notices,
  trailing,
  tools,
}: RouteMapControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [layerPanel, setLayerPanel] = useState<LayerPanel | null>(null);

  return (
    <View style={[styles.controls, { top: insets.top, bottom: bottomPadding }]}>
      <View style={styles.row}>
        <MapButton
          icon={exit === "back" ? "chevron-back" : "close"}
          accessibilityLabel={t(`common.${exit}`)}
          onPress={router.back}
          testID={`route-${exit}`}
        />
        <MapOverlay style={styles.notices}>
          {notices}
          <SteepnessFilterChip onPress={() => setLayerPanel("filter")} />
        </MapOverlay>
        {trailing}
      </View>
      <LayerLegends isCompact />
      <View style={[styles.row, styles.bottomRow]}>
        <MapOverlay style={styles.buttons}>
          <MapButton
            icon="layers-outline"
            accessibilityLabel={t("layers.title")}
            onPress={() => setLayerPanel("layers")}
            testID="route-layers"
          />
          <ViewModeButton />
        </MapOverlay>
        <MapOverlay style={styles.buttons}>{tools}</MapOverlay>
      </View>
      <LayerSheet panel={layerPanel} onPanelChange={setLayerPanel} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    pointerEvents: "box-none",
  },
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  bottomRow: { marginTop: "auto" },
  notices: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: "row", gap: spacing.sm },
});
