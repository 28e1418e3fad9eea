import type { MapPoint } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";

import { useDistanceText } from "../../hooks/details/useDistance";
import { useFormat } from "../../hooks/useFormat";
import { useTerrainSample } from "../../hooks/useTerrainSample";
import { radii } from "../../theme";
import { DetailSheet, type SheetCallbacks } from "../details/DetailSheet";
import { joinFacts } from "../details/detailText";
import { ViewFromRow } from "../finder/ViewFromRow";
import { ForecastSection } from "../forecast/ForecastSection";
import { Banner, Skeleton, Stat, StatRow } from "../ui";
import { SlopeBandScale } from "./SlopeBandScale";

interface PointSheetProps extends SheetCallbacks {
  /** A point on a ski route, or the point of a long press. */
  point: MapPoint;
}

function useHeading(point: MapPoint): { title: string; description: string | false } {
  const { t } = useTranslation();
  const format = useFormat();

  if (!point.skiRoute) return { title: t("point.title"), description: format.coordinates(point) };
  const { name, grade } = point.skiRoute;
  const kindName = t(`point.skiRoutes.${grade}`);
  return { title: name || kindName, description: name !== "" && kindName };
}

export function PointSheet({ point, ...callbacks }: PointSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceText = useDistanceText(point);
  const { data: sample, error, isPending, refetch } = useTerrainSample(point);
  const { title, description } = useHeading(point);
  const elevationM = sample?.elevationM ?? null;
  const slopeDeg = sample?.slopeDeg ?? null;
  const aspectDeg = sample?.aspectDeg ?? null;

  return (
    <DetailSheet
      kind="point"
      title={title}
      subtitle={joinFacts([description, distanceText])}
      location={{ lat: point.lat, lon: point.lon }}
      {...callbacks}
    >
      {elevationM === null && isPending && <Skeleton height={49} radius={radii.control} />}
      {elevationM !== null && (
        <StatRow>
          <Stat
            {...format.elevation(elevationM)}
            label={t("details.elevation")}
            testID="point-elevation"
          />
          {slopeDeg !== null && (
            <Stat
              value={`${format.number(slopeDeg)}°`}
              label={t("point.slope")}
              testID="point-slope"
            />
          )}
          {aspectDeg !== null && (
            <Stat
              value={format.compassPoint(aspectDeg, 8)}
              label={t("point.aspect")}
              testID="point-aspect"
            />
          )}
        </StatRow>
      )}
      {isPending && <Skeleton height={33} radius={radii.control} />}
      {slopeDeg !== null && <SlopeBandScale slopeDeg={slopeDeg} />}
      {sample === null && (
        <Banner tone="info" message={t("point.noTerrain")} testID="point-no-terrain" />
      )}
      {error && sample === undefined && (
        <Banner
          tone="warning"
          message={t("point.terrainFailed")}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
          testID="point-error"
        />
      )}
      {sample !== null && <ViewFromRow location={point} />}
      <ForecastSection point={point} elevationM={elevationM} />
    </DetailSheet>
  );
}
