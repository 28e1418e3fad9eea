import type { MapCamera } from "@toposcope/map/mapProtocol";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRegionAreas } from "../../hooks/regions/useRegions";
import { useCoverage } from "../../hooks/useCoverage";
import { usePosition } from "../../hooks/usePosition";
import { useServices } from "../../providers/ServicesContext";
import { useMapStore } from "../../stores/mapStore";
import { useSelectionStore } from "../../stores/selectionStore";
import { centerMap, createCamera, MapPlaceholder, TerrainMap, type TerrainMapHandle } from "../map";
import { chooseFirstCamera } from "./firstCamera";

/** Shows the bundled world outline, which is all that the map has before its first connection. */
const OUTLINE_ZOOM = 3.5;

interface HomeMapProps {
  /** The height of the map that a sheet covers. */
  bottomPadding: number;
  children: ReactNode;
}

/** The Map screen's map: it chooses the first view, remembers the camera and follows the selection. */
export function HomeMap(props: HomeMapProps) {
  const coverage = useCoverage();
  const { position } = usePosition();
  // A failed query is pending again while it refetches, which must not unmount the map.
  const [isReady, setIsReady] = useState(() => useMapStore.getState().camera !== null);

  if (!isReady && !coverage.isPending) setIsReady(true);
  if (!isReady) return <MapPlaceholder />;

  const firstCamera = chooseFirstCamera({
    position: coverage.isError ? null : position,
    rememberedCamera: useMapStore.getState().camera,
    firstView: coverage.data?.firstView ?? null,
  });
  return <SelectableMap {...props} firstCamera={firstCamera} />;
}

function SelectableMap({
  firstCamera,
  bottomPadding,
  children,
}: HomeMapProps & { firstCamera: MapCamera }) {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const { position } = usePosition();
  const { selection, setSelection } = useSelectionStore();
  const setCamera = useMapStore((state) => state.setCamera);
  const coverage = useCoverage();
  const areas = useRegionAreas();
  const mapRef = useRef<TerrainMapHandle>(null);
  /** The first fix moves the map, unless the user has moved it already. */
  const awaitsFirstFixRef = useRef(!position || !coverage.data);

  useEffect(() => {
    if (!selection || !mapRef.current) return;
    awaitsFirstFixRef.current = false;
    centerMap(mapRef.current, selection);
  }, [selection]);

  useEffect(() => {
    if (!position || !awaitsFirstFixRef.current || coverage.isPending) return;
    if (coverage.isError) {
      mapRef.current?.jumpTo({ center: position, zoom: OUTLINE_ZOOM, pitchDeg: 0 });
      return;
    }
    awaitsFirstFixRef.current = false;
    mapRef.current?.easeTo(createCamera(position, mapRef.current.getCamera().bearingDeg));
  }, [coverage.isError, coverage.isPending, position]);

  return (
    <TerrainMap
      ref={mapRef}
      initialCamera={firstCamera}
      padding={{ top: insets.top, bottom: bottomPadding }}
      position={position}
      selection={selection}
      areas={areas}
      onCameraChange={({ camera }, { isMoving, isGesture }) => {
        if (isGesture) awaitsFirstFixRef.current = false;
        if (!isMoving) setCamera(camera);
      }}
      onSelect={setSelection}
      onLongPress={(point) => {
        haptics.playEffect("impact");
        setSelection({ kind: "point", ...point });
      }}
    >
      {children}
    </TerrainMap>
  );
}
