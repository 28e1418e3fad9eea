import type { Peak } from "@toposcope/shared/api";
import { useTranslation } from "react-i18next";

import type { ClimbedPeak } from "../../db/user/climbs";
import { isAtLocation } from "../../hooks/details/useDistance";
import { useFormat } from "../../hooks/useFormat";
import { ChipRow } from "../details/ChipRow";
import { formatDate } from "../details/detailText";
import { Chip, Stat, StatRow } from "../ui";

interface PeakFactsProps {
  details: Peak | undefined;
  elevationM: number | null;
  distanceM: number | null;
  latestClimb: ClimbedPeak | undefined;
}

export function PeakFacts({ details, elevationM, distanceM, latestClimb }: PeakFactsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const protectedArea = details?.protectedArea ?? null;
  const prominenceM = details?.prominenceM ?? null;
  const isOnSummit = isAtLocation(distanceM);

  return (
    <>
      {(isOnSummit || protectedArea !== null || latestClimb) && (
        <ChipRow>
          {isOnSummit && <Chip tone="info" icon="navigate" label={t("details.here")} />}
          {protectedArea !== null && <Chip tone="success" icon="leaf" label={protectedArea} />}
          {latestClimb && (
            <Chip
              tone="primary"
              icon="flag"
              label={t("peak.climbs.climbedOn", { date: formatDate(latestClimb.date) })}
              testID="peak-climbed"
            />
          )}
        </ChipRow>
      )}
      <StatRow>
        {elevationM !== null && (
          <Stat
            {...format.elevation(elevationM)}
            label={t("details.elevation")}
            testID="peak-elevation"
          />
        )}
        {details && prominenceM !== null && (
          <ProminenceStat
            prominenceM={prominenceM}
            isApproximate={details.isProminenceApproximate}
          />
        )}
        {distanceM !== null && !isOnSummit && (
          <Stat {...format.distance(distanceM)} label={t("peak.distance")} />
        )}
      </StatRow>
    </>
  );
}

function ProminenceStat({
  prominenceM,
  isApproximate,
}: {
  prominenceM: number;
  isApproximate: boolean;
}) {
  const { t } = useTranslation();
  const { value, unit } = useFormat().elevation(prominenceM);

  return (
    <Stat
      value={isApproximate ? t("peak.approximateValue", { value }) : value}
      unit={unit}
      label={t("peak.prominence")}
    />
  );
}
