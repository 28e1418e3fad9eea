import { MIN_SNOW_DEPTH_ZOOM, MIN_STEEPNESS_ZOOM } from "@toposcope/map/mapProtocol";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMapLayers } from "../../stores/mapStore";
import { spacing } from "../../theme";
import { MapOverlay, useMap, useMapSnapshot } from "../map";
import { Card, Chip } from "../ui";
import { SnowDepthLegend } from "./SnowDepthLegend";
import { SteepnessLegend } from "./SteepnessLegend";

/** The legends of the overlays that are on. A child of `TerrainMap`. */
export function LayerLegends() {
  const { t } = useTranslation();
  const { snowDepth, steepness } = useMapLayers();

  if (!snowDepth && !steepness) return null;
  return (
    <MapOverlay style={styles.legends}>
      {snowDepth && (
        <LegendCard minZoom={MIN_SNOW_DEPTH_ZOOM} zoomInLabel={t("layers.snowDepth.zoomIn")}>
          <SnowDepthLegend />
        </LegendCard>
      )}
      {steepness && (
        <LegendCard minZoom={MIN_STEEPNESS_ZOOM} zoomInLabel={t("layers.steepness.zoomIn")}>
          <SteepnessLegend />
        </LegendCard>
      )}
    </MapOverlay>
  );
}

interface LegendCardProps {
  minZoom: number;
  /** Replaces the legend while the map is too far out to draw the overlay. */
  zoomInLabel: string;
  children: ReactNode;
}

function LegendCard({ minZoom, zoomInLabel, children }: LegendCardProps) {
  const map = useMap();
  const isOverlayDrawn = useMapSnapshot(({ camera }) => camera.zoom >= minZoom);

  if (!isOverlayDrawn) {
    return (
      <Chip
        tone="floating"
        icon="search"
        label={zoomInLabel}
        onPress={() => map.easeTo({ zoom: Math.ceil(minZoom) })}
        style={styles.zoomIn}
      />
    );
  }
  return (
    <Card variant="floating" style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  legends: { gap: spacing.sm },
  card: { paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.sm },
  zoomIn: { alignSelf: "center" },
});
