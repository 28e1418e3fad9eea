import type { MapFeature } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";

import { useDistanceText } from "../../hooks/details/useDistance";
import { useFormat } from "../../hooks/useFormat";
import { useTerrainSample } from "../../hooks/useTerrainSample";
import { DetailSheet, type SheetCallbacks } from "../details/DetailSheet";
import { joinFacts } from "../details/detailText";
import { ViewFromRow } from "../finder/ViewFromRow";
import { ForecastSection } from "../forecast/ForecastSection";

export function PlaceSheet({ feature, ...callbacks }: SheetCallbacks & { feature: MapFeature }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceText = useDistanceText(feature);
  const { data: sample } = useTerrainSample(feature);
  const elevationM = feature.elevationM ?? sample?.elevationM ?? null;

  return (
    <DetailSheet
      kind="place"
      title={feature.name}
      subtitle={joinFacts([
        t("search.kinds.place"),
        elevationM !== null && format.elevation(elevationM).text,
        distanceText,
      ])}
      location={{ lat: feature.lat, lon: feature.lon }}
      rows={sample !== null && <ViewFromRow location={feature} />}
      {...callbacks}
    >
      <ForecastSection point={feature} elevationM={elevationM} />
    </DetailSheet>
  );
}
