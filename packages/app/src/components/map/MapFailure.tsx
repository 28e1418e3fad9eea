import type { MapPadding } from "@toposcope/map/mapProtocol";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui";

export type MapFailureCause = "unsupported" | "crashed";

interface MapFailureProps {
  cause: MapFailureCause;
  padding: MapPadding;
  onRetry: () => void;
}

export function MapFailure({ cause, padding, onRetry }: MapFailureProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      isCompact
      icon="map-outline"
      title={t(`map.failures.${cause}.title`)}
      message={t(`map.failures.${cause}.message`)}
      action={{ label: t("common.retry"), onPress: onRetry }}
      style={{ position: "absolute", ...padding }}
      testID="map-failure"
    />
  );
}
