import type { Route } from "@toposcope/shared/route";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useRouteReanalysis } from "../../hooks/routes/useRouteReanalysis";
import { usePosition } from "../../hooks/usePosition";
import {
  CompassButton,
  createCamera,
  MapPlaceholder,
  MapStatusBanner,
  TerrainMap,
  type TerrainMapHandle,
} from "../map";
import { Skeleton } from "../ui";
import { MapPanel } from "./MapPanel";
import { ProfileChip } from "./ProfileChip";
import { RouteActions } from "./RouteActions";
import { limitPitch } from "./routeCamera";
import { RouteMapControls } from "./RouteMapControls";
import { RouteMenu } from "./RouteMenu";
import { OffTrailBanner } from "./RouteNotices";
import { RouteOverview, RouteOverviewSkeleton, SheetHeading } from "./RouteOverview";
import { SectionBar } from "./SectionBar";
import { SectionSheet } from "./SectionSheet";
import { useRouteFraming } from "./useRouteFraming";
import { useRouteSheetLayout } from "./useRouteSheetLayout";
import { useRouteView } from "./useRouteView";
import { buildWaypointMarker } from "./waypointMarkers";

export function RouteDetail({ route }: { route: Route }) {
  const mapRef = useRef<TerrainMapHandle>(null);
  const { position } = usePosition();
  const { collapsedHeight, mapPadding, sheetOverlap, setSheetHeight } = useRouteSheetLayout();
  const view = useRouteView(route, mapRef);
  const reportMapTouch = useRouteFraming(route, mapRef, mapPadding.bottom);
  useRouteReanalysis(route);

  const notices = view.section ? (
    <SectionBar sections={route.sections} section={view.section} onChange={view.showSection} />
  ) : (
    <>
      <OffTrailBanner plan={route} />
      <MapStatusBanner />
    </>
  );

  return (
    <View style={styles.screen} testID="route-screen">
      <TerrainMap
        ref={mapRef}
        initialCamera={limitPitch(createCamera(route.waypoints[0]!))}
        padding={mapPadding}
        position={position}
        lines={view.lines}
        markers={[...route.waypoints.map(buildWaypointMarker), ...view.cursorMarkers]}
        onCameraChange={(_view, { isGesture }) => isGesture && reportMapTouch()}
      >
        <RouteMapControls
          exit="back"
          bottomPadding={sheetOverlap}
          notices={notices}
          trailing={!view.section && <RouteMenu route={route} />}
          tools={<CompassButton />}
        />
      </TerrainMap>
      <MapPanel
        collapsedHeight={collapsedHeight}
        onHeightChange={setSheetHeight}
        footer={<RouteActions route={route} />}
      >
        <SheetHeading title={route.name}>
          <ProfileChip profile={route.profile} />
        </SheetHeading>
        <RouteOverview plan={route} view={view} />
      </MapPanel>
      <SectionSheet plan={route} view={view} />
    </View>
  );
}

export function RouteDetailSkeleton() {
  return (
    <View style={styles.screen}>
      <MapPlaceholder />
      <MapPanel>
        <Skeleton width="60%" height={22} />
        <RouteOverviewSkeleton />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
