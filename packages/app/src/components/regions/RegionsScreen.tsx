import { getCircleBbox } from "@toposcope/shared/geo";
import { toLatLon } from "@toposcope/shared/route";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePickerLayout } from "../../hooks/regions/usePickerLayout";
import { useRegionLoading, useRegions } from "../../hooks/regions/useRegions";
import { useRoute } from "../../hooks/routes/useRoutes";
import { useCoverage } from "../../hooks/useCoverage";
import { createFrame, fitSelection, getPointsBbox } from "../../regions/selection";
import { useMapStore } from "../../stores/mapStore";
import { MapPlaceholder, WORLD_CAMERA } from "../map";
import { ErrorState, ListSkeleton, Screen, SheetPanel } from "../ui";
import { RegionMap } from "./RegionMap";
import { RegionMapControls } from "./RegionMapControls";

const INITIAL_RADIUS_M = 10_000;
/** Leaves room for a detour or an escape route. */
const ROUTE_MARGIN_M = 2000;

/** `routeId` opens the picker around a saved route, and `regionId` opens a region's details. */
export function RegionsScreen() {
  const { t } = useTranslation();
  const { routeId = null, regionId = null } = useLocalSearchParams<{
    routeId?: string;
    regionId?: string;
  }>();
  const { initialSize } = usePickerLayout();
  const loading = useRegionLoading();
  const regions = useRegions();
  const { data: route = null, isLoading: isRouteLoading } = useRoute(routeId);
  const coverage = useCoverage();
  const center = useMapStore((state) => state.camera?.center) ?? coverage.data?.firstView;
  const routeBbox = useMemo(
    () => route && getPointsBbox(route.geometry.map(toLatLon), ROUTE_MARGIN_M),
    [route],
  );
  // A failed query is pending again while it refetches, which must not unmount the map.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && !isRouteLoading && (center || !coverage.isPending)) setIsReady(true);

  if (!regions && loading.isError) {
    return (
      <Screen title={t("regions.title")} onBack={router.back}>
        <ErrorState error={loading.error} onRetry={loading.refetch} />
      </Screen>
    );
  }
  if (!regions || !isReady) return <RegionsSkeleton />;

  const bbox =
    routeBbox ??
    regions.find(({ id }) => id === regionId)?.bbox ??
    (center && getCircleBbox(center, INITIAL_RADIUS_M));
  const selection = bbox
    ? fitSelection(bbox, initialSize)
    : { camera: WORLD_CAMERA, frame: createFrame(initialSize) };
  return (
    <RegionMap
      regions={regions}
      route={route}
      initialRegionId={regionId}
      initialSelection={selection}
    />
  );
}

function RegionsSkeleton() {
  return (
    <View style={styles.screen}>
      <MapPlaceholder />
      <RegionMapControls isPicking={false} onBack={router.back} />
      <SheetPanel>
        <ListSkeleton rowCount={3} />
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
