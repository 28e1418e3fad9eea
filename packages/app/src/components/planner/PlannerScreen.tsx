import type { MapCamera } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";
import type { Draft } from "@toposcope/shared/route";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { usePlannedRoute } from "../../hooks/routes/usePlannedRoute";
import { usePosition } from "../../hooks/usePosition";
import { useMapStore } from "../../stores/mapStore";
import { usePlannerStore } from "../../stores/plannerStore";
import {
  createCamera,
  MapStatusBanner,
  TerrainMap,
  WORLD_CAMERA,
  type TerrainMapHandle,
} from "../map";
import { limitPitch } from "../routes/routeCamera";
import { RouteMapControls } from "../routes/RouteMapControls";
import { useRouteFraming } from "../routes/useRouteFraming";
import { useRouteSheetLayout } from "../routes/useRouteSheetLayout";
import { useRouteView } from "../routes/useRouteView";
import { buildWaypointMarker } from "../routes/waypointMarkers";
import { PlannerNotice } from "./PlannerNotice";
import { PlannerSheet } from "./PlannerSheet";
import { PlannerTools } from "./PlannerTools";
import { useWaypointEditing } from "./useWaypointEditing";

export function PlannerScreen() {
  const mapRef = useRef<TerrainMapHandle>(null);
  const { position, lastKnownPosition } = usePosition();
  const draft = usePlannerStore((state) => state.draft);
  const planned = usePlannedRoute(draft);
  const plan = planned.result?.plan ?? null;
  const { collapsedHeight, mapPadding, sheetOverlap, setSheetHeight } = useRouteSheetLayout();
  const view = useRouteView(plan, mapRef);
  const reportMapTouch = useRouteFraming(plan, mapRef, mapPadding.bottom);
  const editing = useWaypointEditing(reportMapTouch);

  const waypointMarkers = planned.snappedWaypoints.map((waypoint, index) => ({
    ...buildWaypointMarker(waypoint, draft.needsStart ? 1 : index),
    id: String(index),
    isDraggable: true,
    isSelected: index === editing.selectedIndex,
  }));

  return (
    <View style={styles.screen} testID="planner-screen">
      <TerrainMap
        ref={mapRef}
        initialCamera={chooseInitialCamera(draft, position ?? lastKnownPosition)}
        padding={mapPadding}
        position={position}
        lines={view.lines}
        markers={[...waypointMarkers, ...view.cursorMarkers]}
        onCameraChange={(_view, { isGesture }) => isGesture && reportMapTouch()}
        {...editing.mapHandlers}
      >
        <RouteMapControls
          exit="close"
          bottomPadding={sheetOverlap}
          notices={
            <>
              <PlannerNotice draft={draft} planned={planned} editing={editing} view={view} />
              {!planned.error && <MapStatusBanner />}
            </>
          }
          tools={<PlannerTools onEdit={editing.editDraft} />}
        />
      </TerrainMap>
      <PlannerSheet
        draft={draft}
        planned={planned}
        view={view}
        collapsedHeight={collapsedHeight}
        onEdit={editing.editDraft}
        onHeightChange={setSheetHeight}
      />
    </View>
  );
}

/** Shows the draft's destination or, for an empty draft, what the Map screen showed. */
function chooseInitialCamera({ waypoints }: Draft, position: LatLon | null): MapCamera {
  const mapCamera =
    useMapStore.getState().camera ?? (position ? createCamera(position) : WORLD_CAMERA);
  const destination = waypoints.at(-1);
  return limitPitch(destination ? createCamera(destination, mapCamera.bearingDeg) : mapCamera);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
