import type { TrackTotals } from "@toposcope/shared/tracking";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/useFormat";
import { Stat, StatRow } from "../ui";

interface TotalsRowProps {
  totals: TrackTotals;
  size?: "small" | "medium";
  /** A figure's test ID is `${testID}-distance`, `-time` or `-ascent`. */
  testID: string;
}

export function TotalsRow({ totals, size = "small", testID }: TotalsRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    ["distance", format.distance(totals.distanceM)],
    ["time", format.duration(totals.durationS)],
    ["ascent", format.elevation(totals.ascentM)],
  ] as const;

  return (
    <StatRow>
      {figures.map(([name, quantity]) => (
        <Stat
          key={name}
          {...quantity}
          size={size}
          label={t(`tracking.${name}`)}
          testID={`${testID}-${name}`}
        />
      ))}
    </StatRow>
  );
}
