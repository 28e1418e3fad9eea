import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useMapLayers } from "../../stores/mapStore";
import { spacing } from "../../theme";
import { LayerLegends } from "../layers/LayerLegends";
import { SteepnessFilterChip } from "../layers/SteepnessFilterChip";
import type { LayerPanel } from "../layers/LayerSheet";
import { CompassButton, LocateButton, MapOverlay, MapStatusBanner, ViewModeButton } from "../map";
import { PlanButton } from "../planner/PlanButton";
import { TrackButton } from "../tracking/TrackButton";
import { MapButton } from "../ui";
import { MapWeather } from "./MapWeather";
import { SearchBar } from "./SearchBar";

interface HomeControlsProps {
  /** The height of the map that a sheet covers. Buttons hide while it is positive. */
  bottomPadding: number;
  onOpenLayers: (panel: LayerPanel) => void;
}

export function HomeControls({ bottomPadding, onOpenLayers }: HomeControlsProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { snowDepth, steepness } = useMapLayers();
  // On the smallest phones, legends leave too little height for a column of buttons.
  const hasButtonRow = useIsNarrowScreen() && (snowDepth || steepness);
  const hasButtons = bottomPadding === 0;

  return (
    <View style={[styles.controls, { top: insets.top, bottom: bottomPadding }]}>
      {hasButtons && <SearchBar />}
      <View style={styles.topRow}>
        <MapOverlay style={styles.notices}>
          {hasButtons && <MapWeather />}
          <MapStatusBanner />
          <SteepnessFilterChip onPress={() => onOpenLayers("filter")} />
        </MapOverlay>
        {hasButtons && (
          <MapOverlay style={styles.buttons}>
            <MapButton
              accessibilityLabel={t("layers.title")}
              icon="layers-outline"
              onPress={() => onOpenLayers("layers")}
              testID="map-layers"
            />
            {!hasButtonRow && <ViewModeButton />}
            {!hasButtonRow && <CompassButton />}
          </MapOverlay>
        )}
      </View>
      {hasButtons && (
        <MapOverlay style={styles.trailing}>
          {hasButtonRow && <CompassButton />}
          {hasButtonRow && <ViewModeButton />}
          <LocateButton />
        </MapOverlay>
      )}
      {hasButtons && (
        <MapOverlay style={styles.actions}>
          <PlanButton />
          <TrackButton />
        </MapOverlay>
      )}
      <LayerLegends />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    pointerEvents: "box-none",
  },
  topRow: {
    flex: 1,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  notices: { flex: 1, gap: spacing.xs },
  buttons: { gap: spacing.sm },
  actions: { flexDirection: "row", alignSelf: "flex-end", gap: spacing.md },
  trailing: { flexDirection: "row", alignSelf: "flex-end", gap: spacing.sm },
});
