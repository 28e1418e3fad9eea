import { getDistanceM, type LatLon } from "@toposcope/shared/geo";
import { toLines } from "@toposcope/shared/tracking";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRoute } from "../../hooks/routes/useRoutes";
import { useLiveTrack } from "../../hooks/tracking/useLiveTrack";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useServices } from "../../providers/ServicesContext";
import { useMapStore } from "../../stores/mapStore";
import { useTrackSetupStore } from "../../stores/trackSetupStore";
import { sizes, spacing } from "../../theme";
import { getRecordingStatus, hasSignal, type Recording } from "../../tracking/recording";
import {
  CompassButton,
  MapOverlay,
  TerrainMap,
  ViewModeButton,
  WORLD_CAMERA,
  type TerrainMapHandle,
} from "../map";
import { frameRoute } from "../routes/routeCamera";
import { buildRouteLines } from "../routes/routeLines";
import { buildWaypointMarker } from "../routes/waypointMarkers";
import { MapButton } from "../ui";
import { toTrackLine } from "./trackLine";

const FOLLOW_CAMERA = { zoom: 13.6, pitchDeg: 40 };
/** Moving the camera redraws the whole map, which is too costly to do for every fix. */
const RECENTER_DISTANCE_M = 25;
/** A previewed route is framed above the buttons. */
const BUTTON_ROW_HEIGHT = spacing.screen + sizes.mapButton;

interface RecordingMapProps {
  recording: Recording | null;
  position: LatLon | null;
  bottomPadding: number;
  /** Cards and banners along the top edge. */
  children: ReactNode;
}

function useRecordingLines(recording: Recording | null) {
  const selectedRouteId = useTrackSetupStore((state) => state.routeId);
  const route = useRoute(recording ? recording.routeId : selectedRouteId).data;
  const { completedLines, tail } = useLiveTrack(recording);
  const routeLines = useMemo(() => buildRouteLines(route), [route]);
  const lines = useMemo(
    () => [...routeLines, ...completedLines.map(toTrackLine)],
    [completedLines, routeLines],
  );
  const liveLines = useMemo(() => toLines(tail).map(toTrackLine), [tail]);

  return { route, lines, liveLines };
}

/** Follows the position until the user moves the map. Before the start, it shows the whole route. */
export function RecordingMap({ recording, position, bottomPadding, children }: RecordingMapProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<TerrainMapHandle>(null);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [isFollowing, setIsFollowing] = useState(true);
  const { route, lines, liveLines } = useRecordingLines(recording);
  const markers = useMemo(() => route?.waypoints.map(buildWaypointMarker), [route]);
  const previewedRoute = recording ? null : route;
  const hasCurrentFix =
    recording && hasSignal(getRecordingStatus(recording, clock.now().getTime()));
  const point = hasCurrentFix ? recording.state.lastFix : position;
  const center = useMemo(() => point && { lat: point.lat, lon: point.lon }, [point]);
  const camera = useMapStore.getState().camera ?? WORLD_CAMERA;

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !isFollowing || !center) return;
    const { center: mapCenter, zoom } = map.getCamera();
    if (zoom < FOLLOW_CAMERA.zoom - 1) map.easeTo({ ...FOLLOW_CAMERA, center });
    else if (getDistanceM(mapCenter, center) > RECENTER_DISTANCE_M) map.easeTo({ center });
  }, [center, isFollowing]);

  useEffect(() => setIsFollowing(!previewedRoute), [previewedRoute]);

  useEffect(() => {
    if (previewedRoute && mapRef.current) frameRoute(mapRef.current, previewedRoute.samples);
  }, [bottomPadding, previewedRoute]);

  return (
    <TerrainMap
      ref={mapRef}
      initialCamera={center ? { ...camera, ...FOLLOW_CAMERA, center } : camera}
      padding={{
        top: insets.top + headerSize.height,
        bottom: bottomPadding + (previewedRoute ? BUTTON_ROW_HEIGHT : 0),
      }}
      position={center}
      lines={lines}
      liveLines={liveLines}
      markers={markers}
      onCameraChange={(_view, { isGesture }) => isGesture && setIsFollowing(false)}
    >
      <MapOverlay style={[styles.buttons, { bottom: bottomPadding + spacing.screen }]}>
        <CompassButton />
        <ViewModeButton />
        <MapButton
          accessibilityLabel={t("tracking.follow")}
          icon={isFollowing ? "navigate" : "navigate-outline"}
          color={isFollowing ? "route" : "text"}
          disabled={!center}
          onPress={() => setIsFollowing(true)}
          testID="track-follow"
        />
      </MapOverlay>
      <View onLayout={handleHeaderLayout} style={[styles.header, { top: insets.top }]}>
        <MapOverlay style={styles.cards}>{children}</MapOverlay>
      </View>
    </TerrainMap>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: "box-none",
  },
  cards: { gap: spacing.sm },
  buttons: { position: "absolute", right: spacing.lg, flexDirection: "row", gap: spacing.sm },
});
