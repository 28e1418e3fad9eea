import { MIN_SNOW_DEPTH_ZOOM, MIN_STEEPNESS_ZOOM } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { useMapLayers } from "../../stores/mapStore";
import { spacing } from "../../theme";
import { MapOverlay, useMap, useMapSnapshot } from "../map";
import { Card, Chip } from "../ui";
import { SnowDepthLegend } from "./SnowDepthLegend";
import { SteepnessLegend } from "./SteepnessLegend";

const MIN_ZOOMS = { snowDepth: MIN_SNOW_DEPTH_ZOOM, steepness: MIN_STEEPNESS_ZOOM };

type OverlayName = keyof typeof MIN_ZOOMS;

function useOverlayStatus(name: OverlayName): "off" | "belowMinZoom" | "drawn" {
  const isOn = useMapLayers()[name];
  const isBelowMinZoom = useMapSnapshot(({ camera }) => camera.zoom < MIN_ZOOMS[name]);

  if (!isOn) return "off";
  return isBelowMinZoom ? "belowMinZoom" : "drawn";
}

/** The legends of the overlays that are on. A child of `TerrainMap`. */
export function LayerLegends({ isCompact = false }: { isCompact?: boolean }) {
  const snowDepthStatus = useOverlayStatus("snowDepth");
  const steepnessStatus = useOverlayStatus("steepness");
  const isShortScreen = useIsShortScreen();

  // Compact legends share the map with a permanent sheet, which leaves no room on a short screen.
  if (isCompact && isShortScreen) return null;
  if (snowDepthStatus === "off" && steepnessStatus === "off") return null;
  return (
    <MapOverlay style={styles.legends}>
      {snowDepthStatus === "belowMinZoom" && <ZoomInChip name="snowDepth" />}
      {steepnessStatus === "belowMinZoom" && <ZoomInChip name="steepness" />}
      {(snowDepthStatus === "drawn" || steepnessStatus === "drawn") && (
        <Card variant="floating" style={styles.card}>
          {snowDepthStatus === "drawn" && <SnowDepthLegend />}
          {steepnessStatus === "drawn" && <SteepnessLegend isCompact={isCompact} />}
        </Card>
      )}
    </MapOverlay>
  );
}

function ZoomInChip({ name }: { name: OverlayName }) {
  const { t } = useTranslation();
  const map = useMap();

  return (
    <Chip
      tone="floating"
      icon="search"
      label={t(`layers.${name}.zoomIn`)}
      onPress={() => map.easeTo({ zoom: Math.ceil(MIN_ZOOMS[name]) })}
      style={styles.zoomInChip}
    />
  );
}

const styles = StyleSheet.create({
  legends: { gap: spacing.xs },
  card: { gap: 10, paddingHorizontal: spacing.md, paddingTop: 10, paddingBottom: spacing.sm },
  zoomInChip: { alignSelf: "center" },
});
