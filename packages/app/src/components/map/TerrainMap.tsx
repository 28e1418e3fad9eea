import type {
  MapCamera,
  MapEvent,
  MapFeature,
  MapPadding,
  MapSelection,
  MapState,
  MapView,
} from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";
import { useIsFocused } from "expo-router";
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useStore } from "zustand";

import { useIs3dLocked } from "../../hooks/entitlement/useIs3dLocked";
import { useSteepnessFilter } from "../../hooks/useSteepnessFilter";
import { useMapLayers, useMapStore } from "../../stores/mapStore";
import { useSettingsStore } from "../../stores/settingsStore";
import { createStyles, useTheme } from "../../theme";
import { MapAttribution } from "./MapAttribution";
import { createMapConnection } from "./mapConnection";
import { Is3dLockedContext, MapContext, type TerrainMapHandle } from "./MapContext";
import { MapFailure, type MapFailureCause } from "./MapFailure";
import { OverlayRegistryContext, useOverlayRegistry } from "./MapOverlay";
import { MapPageHost } from "./MapPageHost";

type ContentProps = Partial<
  Pick<
    MapState,
    | "coveredRects"
    | "position"
    | "selection"
    | "lines"
    | "liveLines"
    | "markers"
    | "areas"
    | "flyover"
    | "flyoverClock"
  >
>;

interface TerrainMapProps extends ContentProps {
  /** Read once. Move the camera through `ref`. */
  initialCamera: MapCamera;
  /** Both default to the user's choice on the Map screen. */
  layers?: MapState["layers"];
  is3d?: boolean;
  /** The edges that bars and sheets cover. The camera and the labels use the rest. */
  padding?: Partial<MapPadding>;
  onIdle?: (view: MapView) => void;
  onCameraChange?: (view: MapView, cause: { isMoving: boolean; isGesture: boolean }) => void;
  /** `feature` is the peak or hut whose label was tapped. */
  onTap?: (point: LatLon, feature: MapFeature | null) => void;
  /** Called on each tap, with whatever label or line it hit. */
  onSelect?: (target: MapSelection | null) => void;
  onLongPress?: (point: LatLon) => void;
  onMarkerTap?: (markerId: string) => void;
  /** Called when a dragged marker is released. */
  onMarkerDrag?: (markerId: string, point: LatLon) => void;
  /** Controls above the map. Wrap each in a `MapOverlay`. */
  children?: ReactNode;
  ref?: Ref<TerrainMapHandle>;
  style?: StyleProp<ViewStyle>;
}

function useMapState(props: TerrainMapProps, overlayRects: MapState["coveredRects"]): MapState {
  const storedLayers = useMapLayers();
  const storedIs3d = useMapStore((state) => state.is3d);

  return {
    colorScheme: useTheme().isDark ? "dark" : "light",
    unitSystem: useSettingsStore((state) => state.unitSystem),
    steepnessFilter: useSteepnessFilter(),
    is3d: props.is3d ?? storedIs3d,
    layers: props.layers ?? storedLayers,
    padding: { top: 0, right: 0, bottom: 0, left: 0, ...props.padding },
    coveredRects: [...overlayRects, ...(props.coveredRects ?? [])],
    position: props.position ?? null,
    selection: props.selection ?? null,
    lines: props.lines ?? [],
    liveLines: props.liveLines ?? [],
    markers: props.markers ?? [],
    areas: props.areas ?? [],
    flyover: props.flyover,
    flyoverClock: props.flyoverClock,
  };
}

function getPeakOrHut(target: MapSelection | null): MapFeature | null {
  return target?.kind === "peak" || target?.kind === "hut" ? target : null;
}

/** The 3D map. It fills its parent, and releases its WebView when its screen loses focus. */
export function TerrainMap(props: TerrainMapProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const viewRef = useRef<View>(null);
  const [connection] = useState(() => createMapConnection(props.initialCamera));
  const isPageRetained = useStore(connection.snapshotStore, (snapshot) => snapshot.isPageRetained);
  const [failureCause, setFailureCause] = useState<MapFailureCause | null>(null);
  const { rects, registry } = useOverlayRegistry(viewRef);
  // The limit follows the camera at rest, because a change of mode would interrupt a gesture.
  const [restingCenter, setRestingCenter] = useState(props.initialCamera.center);
  // Flyover playback is free everywhere.
  const is3dLocked = useIs3dLocked(restingCenter) && !props.flyover;
  const state = useMapState(is3dLocked ? { ...props, is3d: false } : props, rects);
  const { padding } = state;

  useImperativeHandle(props.ref, () => connection.handle, [connection]);
  useEffect(() => {
    if (isFocused) connection.snapshotStore.setState({ isPageRetained: false });
  }, [connection, isFocused]);
  // Overlays that move with a sheet report no layout of their own.
  useEffect(
    () => registry.scheduleMeasurement(),
    [registry, isFocused, padding.top, padding.bottom],
  );

  function handleEvent(event: MapEvent) {
    switch (event.type) {
      case "idle":
        connection.snapshotStore.setState({ status: event.status });
        return props.onIdle?.(event.view);
      case "cameraChange":
        connection.snapshotStore.setState({ camera: event.view.camera });
        if (!event.isMoving) setRestingCenter(event.view.camera.center);
        return props.onCameraChange?.(event.view, event);
      case "tap":
        props.onSelect?.(event.target);
        return props.onTap?.(event.point, getPeakOrHut(event.target));
      case "longPress":
        return props.onLongPress?.(event.point);
      case "markerTap":
        return props.onMarkerTap?.(event.markerId);
      case "markerDrag":
        return props.onMarkerDrag?.(event.markerId, event.point);
      default:
        return;
    }
  }

  return (
    <View
      ref={viewRef}
      onLayout={registry.scheduleMeasurement}
      style={[styles.map, props.style]}
      testID="terrain-map"
    >
      {failureCause && (
        <MapFailure cause={failureCause} padding={padding} onRetry={() => setFailureCause(null)} />
      )}
      {(isFocused || isPageRetained) && !failureCause && (
        <MapPageHost
          connection={connection}
          state={state}
          onEvent={handleEvent}
          onFailure={setFailureCause}
        />
      )}
      <MapContext value={connection}>
        <OverlayRegistryContext value={registry}>
          <MapAttribution padding={padding} />
          <Is3dLockedContext value={is3dLocked && props.is3d !== false}>
            {props.children}
          </Is3dLockedContext>
        </OverlayRegistryContext>
      </MapContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.card },
}));
