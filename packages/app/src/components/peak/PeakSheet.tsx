import type { Peak } from "@toposcope/shared/api";
import countryNames from "countries-list/minimal/countries.en.min.json";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useDistanceM } from "../../hooks/details/useDistance";
import { usePeak } from "../../hooks/details/usePeak";
import { usePeakClimbs } from "../../hooks/useClimbs";
import { useMapStore } from "../../stores/mapStore";
import { showOnMap } from "../../stores/selectionStore";
import { DetailSheet, type SheetCallbacks } from "../details/DetailSheet";
import { DetailStatus } from "../details/DetailStatus";
import { joinFacts } from "../details/detailText";
import { ViewFromRow } from "../finder/ViewFromRow";
import { ForecastSection } from "../forecast/ForecastSection";
import { ListRow } from "../ui";
import { ArticleSection } from "./ArticleSection";
import { ClimbList } from "./ClimbList";
import { MarkClimbedButton } from "./MarkClimbedButton";
import { PeakFacts } from "./PeakFacts";
import type { PeakSummary } from "./peakSummary";
import { PhotoGallery } from "./PhotoGallery";

interface PeakSheetProps extends SheetCallbacks {
  /** Shows at once, also when the details cannot load. */
  peak: PeakSummary;
  /** Set when the map behind the sheet frames the summit. */
  isAboveMap?: boolean;
}

const COUNTRY_NAMES: Record<string, string> = countryNames;

function formatRegion({ range, countryCode }: Peak): string {
  return joinFacts([range, countryCode && COUNTRY_NAMES[countryCode]]);
}

export function PeakSheet({ peak, isAboveMap = false, ...callbacks }: PeakSheetProps) {
  const { t } = useTranslation();
  const query = usePeak(peak.id);
  const { data: climbs = [] } = usePeakClimbs(peak.id);
  const is3d = useMapStore((state) => state.is3d);

  const details = query.data;
  const { id, name, lat, lon } = peak;
  const elevationM = details?.elevationM ?? peak.elevationM ?? null;
  // A tapped label's coordinates are quantized to its map tile.
  const summit = { id, name, elevationM, lat: details?.lat ?? lat, lon: details?.lon ?? lon };
  const distanceM = useDistanceM(summit);
  const region = details ? formatRegion(details) : "";

  function showIn3d() {
    if (!isAboveMap) callbacks.onClose();
    useMapStore.getState().setIs3d(true);
    showOnMap({ kind: "peak", ...summit });
  }

  return (
    <DetailSheet
      kind="peak"
      title={name}
      subtitle={query.isPending ? null : region || t("peak.kind")}
      location={summit}
      button={<MarkClimbedButton peak={summit} climbs={climbs} />}
      {...callbacks}
    >
      <PeakFacts
        details={details}
        elevationM={elevationM}
        distanceM={distanceM}
        latestClimb={climbs[0]}
      />
      <DetailStatus query={query} />
      {details && <PhotoGallery peakName={name} photos={details.photos} />}
      <View>
        <ViewFromRow isSummit location={summit} timeZone={details?.timeZone} />
        {!(isAboveMap && is3d) && (
          <ListRow
            icon="cube-outline"
            title={t("peak.viewIn3d")}
            subtitle={t("peak.viewIn3dHint")}
            onPress={showIn3d}
            testID="peak-view-3d"
          />
        )}
      </View>
      <ForecastSection point={peak} elevationM={elevationM} timeZone={details?.timeZone} />
      {details?.articleExtract ? (
        <ArticleSection extract={details.articleExtract} source={details.articleSource} />
      ) : null}
      <ClimbList peak={summit} climbs={climbs} />
    </DetailSheet>
  );
}
