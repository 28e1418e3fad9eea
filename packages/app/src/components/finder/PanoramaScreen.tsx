import type { LatLon } from "@toposcope/shared/geo";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useForecast } from "../../hooks/details/useForecast";
import { useIs3dLocked } from "../../hooks/entitlement/useIs3dLocked";
import { useLimitTexts } from "../../hooks/entitlement/useLimitTexts";
import { useAccessGate } from "../../hooks/useAccessGate";
import { useFormat } from "../../hooks/useFormat";
import { EmptyState, Screen } from "../ui";
import { FinderView } from "./FinderView";

const paramsSchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  name: z.string().max(255).optional(),
  timeZone: z.string().refine(isTimeZone).optional().catch(undefined),
});

type PanoramaParams = z.infer<typeof paramsSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

/** The view from a peak, a hut or a point on the map. */
export function PanoramaScreen() {
  const { t } = useTranslation();
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());

  if (params) return <RemotePanorama {...params} />;
  return (
    <Screen onBack={() => router.back()}>
      <EmptyState
        icon="link-outline"
        title={t("finder.view.invalid.title")}
        message={t("finder.view.invalid.message")}
      />
    </Screen>
  );
}

function RemotePanorama({ lat, lon, name, timeZone }: PanoramaParams) {
  const { t } = useTranslation();
  const format = useFormat();
  const limitTexts = useLimitTexts();
  const requestAccess = useAccessGate();
  const viewpoint = useMemo<LatLon>(() => ({ lat, lon }), [lat, lon]);
  const isLocked = useIs3dLocked(viewpoint);
  // A point on the map has no catalogue entry, so its forecast supplies the time zone.
  const forecast = useForecast(viewpoint, null).data;
  const title = t("finder.view.title", { name: name ?? format.coordinates(viewpoint) });

  if (!isLocked)
    return (
      <FinderView viewpoint={viewpoint} title={title} timeZone={timeZone ?? forecast?.timeZone} />
    );
  return (
    <Screen title={title} onBack={() => router.back()} testID="panorama-locked">
      <EmptyState
        icon="lock-closed"
        title={t("finder.view.locked.title")}
        message={t("finder.view.locked.message", limitTexts)}
        action={{
          label: t("finder.view.locked.action"),
          onPress: () => void requestAccess({ feature: "distantPeaks" }),
        }}
      />
    </Screen>
  );
}
