import { toLatLon, type Route } from "@toposcope/shared/route";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useRegions } from "../../hooks/regions/useRegions";
import { containsBbox, getPointsBbox } from "../../regions/selection";
import { ListRow } from "../ui";
import { RegionRow } from "./RegionRow";

/** Offers to download a saved route, or shows the region that already holds all of it. */
export function DownloadRouteRow({ route }: { route: Route }) {
  const { t } = useTranslation();
  const routeBbox = useMemo(() => getPointsBbox(route.geometry.map(toLatLon), 0), [route]);
  const candidates = (useRegions() ?? []).filter(({ bbox }) => containsBbox(bbox, routeBbox));
  const region = candidates.find(({ updatedAt }) => updatedAt) ?? candidates[0];

  if (region) {
    return (
      <RegionRow
        region={region}
        title={region.updatedAt ? t("regions.route.ready") : region.name}
        onPress={() => router.navigate({ pathname: "/regions", params: { regionId: region.id } })}
      />
    );
  }
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t("regions.route.download")}
      subtitle={t("regions.route.hint")}
      onPress={() => router.navigate({ pathname: "/regions", params: { routeId: route.id } })}
      testID="route-download"
    />
  );
}
