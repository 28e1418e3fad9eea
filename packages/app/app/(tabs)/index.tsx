import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CatalogPreloader } from "../../src/components/home/CatalogPreloader";
import { HomeControls } from "../../src/components/home/HomeControls";
import { HomeMap } from "../../src/components/home/HomeMap";
import { PositionPrefetcher } from "../../src/components/home/PositionPrefetcher";
import { SelectionSheet } from "../../src/components/home/SelectionSheet";
import { useSheetOverlap } from "../../src/components/home/useSheetOverlap";
import { LayerSheet, type LayerPanel } from "../../src/components/layers/LayerSheet";
import { useSelectionStore } from "../../src/stores/selectionStore";

export default function MapScreen() {
  const { overlap, setSheetHeight, screenProps } = useSheetOverlap();
  const { selection, clearSelection } = useSelectionStore();
  const [layerPanel, setLayerPanel] = useState<LayerPanel | null>(null);
  if (selection && layerPanel) setLayerPanel(null);

  function openLayers(panel: LayerPanel) {
    clearSelection();
    setLayerPanel(panel);
  }

  return (
    <View {...screenProps} style={styles.screen} testID="map-screen">
      <HomeMap bottomPadding={overlap}>
        <HomeControls bottomPadding={overlap} onOpenLayers={openLayers} />
        <CatalogPreloader />
        <PositionPrefetcher />
      </HomeMap>
      <SelectionSheet onHeightChange={setSheetHeight} />
      <LayerSheet
        panel={layerPanel}
        onPanelChange={setLayerPanel}
        onHeightChange={setSheetHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
