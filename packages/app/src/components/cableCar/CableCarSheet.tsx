import type { MapFeature } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";

import { useCableCar } from "../../hooks/details/useCableCar";
import { useDistanceText } from "../../hooks/details/useDistance";
import { DetailSheet, type SheetCallbacks } from "../details/DetailSheet";
import { DetailStatus } from "../details/DetailStatus";
import { formatSeason, joinFacts } from "../details/detailText";
import { ListRow, ListSkeleton } from "../ui";
import { Stations } from "./Stations";
import { TimetableSection } from "./TimetableSection";

export function CableCarSheet({ feature, ...callbacks }: SheetCallbacks & { feature: MapFeature }) {
  const { t } = useTranslation();
  const query = useCableCar(feature.id);
  const cableCar = query.data;
  const { lat, lon } = cableCar?.bottom ?? feature;
  const distanceText = useDistanceText({ lat, lon });
  const kindName = cableCar ? t(`cableCar.kinds.${cableCar.kind}`) : t("cableCar.lift");
  const seasons = cableCar?.seasons ?? [];

  return (
    <DetailSheet
      kind="cable-car"
      title={feature.name || kindName}
      subtitle={joinFacts([feature.name && kindName, distanceText])}
      location={{ lat, lon }}
      rows={
        seasons.length > 0 && (
          <ListRow
            icon="calendar-outline"
            title={seasons.map(formatSeason).join("\n")}
            truncatesTitle={false}
            subtitle={t("cableCar.season")}
            testID="cable-car-season"
          />
        )
      }
      {...callbacks}
    >
      <DetailStatus query={query} />
      {query.isPending && <ListSkeleton rowCount={5} />}
      {cableCar && <Stations bottom={cableCar.bottom} top={cableCar.top} />}
      {cableCar && <TimetableSection cableCar={cableCar} />}
    </DetailSheet>
  );
}
