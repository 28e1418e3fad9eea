import type { MapCamera } from "@toposcope/map/mapProtocol";
import { toLatLon, type Route } from "@toposcope/shared/route";
import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePickerLayout } from "../../hooks/regions/usePickerLayout";
import { useBackButton } from "../../hooks/useBackButton";
import { usePosition } from "../../hooks/usePosition";
import type { OfflineRegion } from "../../regions/region";
import { getFrameBbox, isBboxTooLarge, moveCorner, type Frame } from "../../regions/selection";
import { TerrainMap, type TerrainMapHandle } from "../map";
import { EstimatePanel } from "./EstimatePanel";
import { RegionDetailPanel } from "./RegionDetailPanel";
import { RegionListPanel } from "./RegionListPanel";
import { RegionMapControls } from "./RegionMapControls";
import { SelectionFrame } from "./SelectionFrame";

interface RegionMapProps {
  regions: OfflineRegion[];
  /** The route to download. */
  route: Route | null;
  initialRegionId: string | null;
  initialSelection: { camera: MapCamera; frame: Frame };
}

/** A flat map with one of three panels: the area picker, the list, or one region's details. */
export function RegionMap({ regions, route, initialRegionId, initialSelection }: RegionMapProps) {
  const mapRef = useRef<TerrainMapHandle>(null);
  const layout = usePickerLayout();
  const { position } = usePosition();
  const [opensPicker] = useState(route !== null || regions.length === 0);
  const [picker, setPicker] = useState<"initial" | "fromList" | null>(
    opensPicker ? "initial" : null,
  );
  const [selectedId, setSelectedId] = useState(initialRegionId);
  const [camera, setCamera] = useState(initialSelection.camera);
  const [frame, setFrame] = useState(initialSelection.frame);
  const [sheetHeight, setSheetHeight] = useState(layout.padding.bottom);
  const routePoints = useMemo(() => route?.geometry.map(toLatLon), [route]);

  const bbox = getFrameBbox(frame, camera);
  const selectedRegion = regions.find((region) => region.id === selectedId);
  const framedRegion = picker ? undefined : (selectedRegion ?? regions[0]);
  const bottomPadding = picker
    ? layout.padding.bottom
    : Math.min(sheetHeight, layout.maxBottomPadding);
  const returnsToList =
    picker === "fromList" || (selectedRegion !== undefined && selectedId !== initialRegionId);

  const frameRegion = useEffectEvent(() => {
    if (framedRegion) mapRef.current?.fitBounds(framedRegion.bbox);
  });
  useEffect(() => frameRegion(), [framedRegion?.id, bottomPadding]);

  function showList() {
    setPicker(null);
    setSelectedId(null);
  }
  useBackButton(useIsFocused() && returnsToList, showList);

  function renderPanel() {
    if (picker) {
      const fixedName = picker === "initial" ? route?.name : undefined;
      return <EstimatePanel bbox={bbox} fixedName={fixedName} onDownloadStart={showList} />;
    }
    // A panel reports 0 when the next one replaces it.
    const onHeightChange = (height: number) => height > 0 && setSheetHeight(height);
    if (selectedRegion)
      return <RegionDetailPanel region={selectedRegion} onHeightChange={onHeightChange} />;
    return (
      <RegionListPanel
        regions={regions}
        onSelect={setSelectedId}
        onAdd={() => setPicker("fromList")}
        onHeightChange={onHeightChange}
      />
    );
  }

  return (
    <View style={styles.screen} testID="regions-screen">
      <TerrainMap
        ref={mapRef}
        is3d={false}
        initialCamera={initialSelection.camera}
        padding={{ top: layout.padding.top, bottom: bottomPadding }}
        position={position}
        lines={routePoints && [{ style: "route", points: routePoints }]}
        areas={regions.map((region) => ({
          bbox: region.bbox,
          isHighlighted: selectedRegion
            ? region === selectedRegion
            : !picker && region.updatedAt !== null,
        }))}
        onCameraChange={(view, { isMoving }) => {
          setCamera(view.camera);
          // The frame is a bounding box only while the map faces north.
          if (!isMoving && view.camera.bearingDeg !== 0) mapRef.current?.easeTo({ bearingDeg: 0 });
        }}
      >
        {picker && (
          <SelectionFrame
            frame={frame}
            origin={layout.origin}
            isValid={!isBboxTooLarge(bbox)}
            onCornerMove={(corner, offset) =>
              setFrame((current) => moveCorner(current, corner, offset, layout.limits))
            }
          />
        )}
        <RegionMapControls
          isPicking={picker !== null}
          onBack={returnsToList ? showList : router.back}
        />
      </TerrainMap>
      {renderPanel()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
