import type { MapFeature } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";

import { useCableCar } from "../../hooks/useCableCar";
import { useDistanceM } from "../../hooks/useDistanceM";
import { useFormat } from "../../hooks/useFormat";
import { DetailSheet, type SheetCallbacks } from "../details/DetailSheet";
import { DetailStatus } from "../details/DetailStatus";
import { formatSeason, joinFacts } from "../details/detailText";
import { ListRow, ListSkeleton } from "../ui";
import { Stations } from "./Stations";
import { TimetableSection } from "./TimetableSection";

export function CableCarSheet({ feature, ...callbacks }: SheetCallbacks & { feature: MapFeature }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCableCar(feature.id);
  const cableCar = query.data;
  const location = cableCar?.bottom ?? feature;
  const distanceM = useDistanceM(location);
  const kindName = cableCar ? t(`cableCar.kinds.${cableCar.kind}`) : t("cableCar.lift");
  const seasons = cableCar?.seasons ?? [];

  return (
    <DetailSheet
      kind="cable-car"
      title={feature.name || kindName}
      subtitle={joinFacts([
        feature.name && kindName,
        distanceM !== null &&
          t("details.distanceAway", { distance: format.distance(distanceM).text }),
      ])}
      location={location}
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
