import { use } from "react";
import { useTranslation } from "react-i18next";

import { useCoverage } from "../../hooks/useCoverage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useMapStore } from "../../stores/mapStore";
import { Unlock3dChip } from "../paywall/UnlockChips";
import { Banner } from "../ui";
import { createCamera } from "./camera";
import { Is3dLockedContext, useMap, useMapSnapshot } from "./MapContext";

/** Explains gaps in the map: tiles that did not load, an area without terrain, or locked 3D. */
export function MapStatusBanner() {
  const { t } = useTranslation();
  const map = useMap();
  const isOnline = useIsOnline();
  const coverage = useCoverage();
  const status = useMapSnapshot((snapshot) => snapshot.status);
  const is3dLocked = use(Is3dLockedContext);
  const prefers3d = useMapStore((state) => state.is3d);
  const firstView = coverage.data?.firstView;

  function retryLoading() {
    coverage.refetch();
    map.retryFailedTiles();
  }

  if (status?.hasFailedTiles && !isOnline) {
    return (
      <Banner
        isFloating
        tone="info"
        icon="cloud-offline"
        message={t(coverage.data ? "map.status.offline" : "map.status.neverConnected")}
        testID="map-offline"
      />
    );
  }
  if (status?.hasFailedTiles) {
    return (
      <Banner
        isFloating
        tone="warning"
        message={t("map.status.failed")}
        action={{ label: t("common.retry"), onPress: retryLoading }}
        testID="map-tiles-failed"
      />
    );
  }
  if (!status || status.hasTerrainAtCenter)
    return is3dLocked && prefers3d ? <Unlock3dChip /> : null;

  const showFirstView = firstView && {
    label: t("map.status.showCoverage"),
    onPress: () => map.jumpTo(createCamera(firstView, firstView.bearingDeg)),
  };
  return (
    <Banner
      isFloating
      tone="info"
      message={t("map.status.noTerrain")}
      action={showFirstView ?? undefined}
      testID="map-no-terrain"
    />
  );
}
