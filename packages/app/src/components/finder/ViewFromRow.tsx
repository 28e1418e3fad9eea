import type { LatLon } from "@toposcope/shared/geo";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListRow } from "../ui";

interface ViewFromRowProps {
  location: LatLon & { name?: string };
  timeZone?: string;
  isSummit?: boolean;
}

export function ViewFromRow({
  location: { lat, lon, name },
  timeZone,
  isSummit,
}: ViewFromRowProps) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="eye-outline"
      title={t(isSummit ? "finder.view.fromSummit" : "finder.view.fromHere")}
      subtitle={t("finder.view.hint")}
      onPress={() => router.push({ pathname: "/panorama", params: { lat, lon, name, timeZone } })}
      testID="detail-view-from"
    />
  );
}
