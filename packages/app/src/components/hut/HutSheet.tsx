import type { MapFeature } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";

import { useDistanceText } from "../../hooks/details/useDistance";
import { useHut } from "../../hooks/details/useHut";
import { useFormat } from "../../hooks/useFormat";
import { DetailSheet, type SheetCallbacks } from "../details/DetailSheet";
import { DetailStatus } from "../details/DetailStatus";
import { joinFacts } from "../details/detailText";
import { parsePhoneLink, parseWebLink } from "../details/links";
import { openLink } from "../details/openLink";
import { ViewFromRow } from "../finder/ViewFromRow";
import { ForecastSection } from "../forecast/ForecastSection";
import { Button, ListRow, ListSkeleton } from "../ui";
import { HutSchedule } from "./HutSchedule";
import { NearbyCableCars } from "./NearbyCableCars";

export function HutSheet({ feature, ...callbacks }: SheetCallbacks & { feature: MapFeature }) {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceText = useDistanceText(feature);
  const query = useHut(feature.id);

  const hut = query.data;
  const elevationM = hut?.elevationM ?? feature.elevationM ?? null;
  const phone = parsePhoneLink(hut?.phone);
  const website = parseWebLink(hut?.website);

  return (
    <DetailSheet
      kind="hut"
      title={feature.name}
      subtitle={joinFacts([
        t("hut.kind"),
        elevationM !== null && format.elevation(elevationM).text,
        distanceText,
      ])}
      location={feature}
      button={
        phone && (
          <Button
            variant="secondary"
            icon="call-outline"
            label={t("hut.call")}
            onPress={() => openLink(phone)}
            testID="hut-call"
          />
        )
      }
      rows={
        <>
          {hut?.phone ? (
            <ListRow
              icon="call-outline"
              title={hut.phone}
              subtitle={t("hut.phone")}
              onPress={phone ? () => openLink(phone) : undefined}
            />
          ) : null}
          {website && (
            <ListRow
              icon="globe-outline"
              title={website.label}
              subtitle={t("hut.website")}
              onPress={() => openLink(website)}
            />
          )}
        </>
      }
      {...callbacks}
    >
      <DetailStatus query={query} />
      {query.isPending && <ListSkeleton />}
      {hut && <HutSchedule hut={hut} />}
      <NearbyCableCars cableCars={hut?.nearbyCableCars ?? []} />
      <ViewFromRow location={feature} timeZone={hut?.timeZone} />
      <ForecastSection point={feature} elevationM={elevationM} timeZone={hut?.timeZone} />
    </DetailSheet>
  );
}
