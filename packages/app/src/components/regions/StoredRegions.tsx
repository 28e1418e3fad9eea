import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";

import { useRegions } from "../../hooks/regions/useRegions";
import { isDownloadActive } from "../../regions/region";
import { OfflineRegionsRow } from "./OfflineRegionsRow";
import { RegionListItem } from "./RegionListItem";

/** The regions' rows in the storage card of Settings. */
export function StoredRegions() {
  const queryClient = useQueryClient();
  const regions = useRegions() ?? [];
  const activeCount = regions.filter(isDownloadActive).length;

  // The card measures again when a download ends.
  useEffect(
    () => void queryClient.invalidateQueries({ queryKey: ["storageUsage"] }),
    [activeCount, queryClient],
  );

  return (
    <View>
      <OfflineRegionsRow />
      {regions.map((region) => (
        <RegionListItem
          key={region.id}
          region={region}
          onPress={() => router.navigate({ pathname: "/regions", params: { regionId: region.id } })}
        />
      ))}
    </View>
  );
}
