import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { useSelectionStore } from "../../stores/selectionStore";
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
  const isShortScreen = useIsShortScreen();
  const hasSelection = useSelectionStore((state) => state.selection !== null);
  const hasButtons = bottomPadding === 0;
  // Above a sheet, legends would cover the selection, or all that a short screen shows of the map.
  const hasLegends = hasButtons || !(hasSelection || isShortScreen);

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
            <ViewModeButton />
            <CompassButton />
          </MapOverlay>
        )}
      </View>
      {hasButtons && (
        <View style={[styles.bottomControls, isShortScreen && styles.bottomRow]}>
          <MapOverlay>
            <LocateButton />
          </MapOverlay>
          <MapOverlay style={styles.actions}>
            <PlanButton />
            <TrackButton />
          </MapOverlay>
        </View>
      )}
      {hasLegends && <LayerLegends />}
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
  bottomControls: { alignItems: "flex-end", gap: spacing.md, pointerEvents: "box-none" },
  bottomRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  actions: { flexDirection: "row", gap: spacing.md },
});
