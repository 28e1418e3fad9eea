import { SNOW_DEPTH_STOPS } from "@toposcope/map/mapProtocol";
import { getSnowDepth } from "@toposcope/shared/api";
import { SNOW_TILE_ZOOM } from "@toposcope/shared/forecast";
import { formatTileKey, getTileAt } from "@toposcope/shared/tiles";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCachedQuery } from "../../hooks/useCachedQuery";
import { useFormat } from "../../hooks/useFormat";
import { formatDate } from "../details/detailText";
import { useMapSnapshot } from "../map";
import { Skeleton, Text } from "../ui";
import { LegendScale } from "./LegendScale";

/** The date is that of the data at the centre of the map. */
export function SnowDepthLegend() {
  const { t } = useTranslation();
  const format = useFormat();
  const tile = useMapSnapshot(({ camera }) =>
    formatTileKey(getTileAt(camera.center, SNOW_TILE_ZOOM)),
  );
  const { data: snow, isPending } = useCachedQuery(["/snow", tile], (client) =>
    getSnowDepth({ client, query: { tile } }),
  );
  const steps = SNOW_DEPTH_STOPS.map(([depthCm, color]) => ({
    color,
    label: format.depth(depthCm).text,
  }));

  return (
    <View style={styles.legend} testID="map-snow-legend">
      <View style={styles.header}>
        <Text variant="label">{t("layers.names.snowDepth")}</Text>
        {isPending ? (
          <Skeleton width={72} />
        ) : (
          <Text variant="caption" color="caption">
            {snow ? formatDate(snow.date) : t("layers.snowDepth.unavailable")}
          </Text>
        )}
      </View>
      <LegendScale steps={steps} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 6 },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
