import { getForecast, type Forecast } from "@toposcope/shared/api";
import { adjustForecastToElevation, getForecastCell } from "@toposcope/shared/forecast";
import type { LatLon } from "@toposcope/shared/geo";

import { useCachedQuery, type CachedQuery } from "../useCachedQuery";

/** With a null `elevationM`, the temperatures hold at the weather model's own elevation. */
export function useForecast(point: LatLon, elevationM: number | null): CachedQuery<Forecast> {
  const cell = getForecastCell(point);
  const query = useCachedQuery(["/forecast", cell], (client) =>
    getForecast({ client, query: cell }),
  );

  if (!query.data || elevationM === null) return query;
  return { ...query, data: adjustForecastToElevation(query.data, elevationM) };
}
