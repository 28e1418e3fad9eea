import { useTranslation } from "react-i18next";

import type { ClimbedPeak } from "../../db/user/climbs";
import { useFormat } from "../../hooks/useFormat";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { showOnMap } from "../../stores/selectionStore";
import { Chip, ListRow } from "../ui";

export function ClimbRow({ climb, timeText }: { climb: ClimbedPeak; timeText: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrowScreen = useIsNarrowScreen();
  const { peakId: id, peakName: name, lat, lon, elevationM, verified } = climb;

  return (
    <ListRow
      icon={isNarrowScreen ? undefined : "triangle"}
      title={name}
      subtitle={
        elevationM === null ? timeText : `${format.elevation(elevationM).text} · ${timeText}`
      }
      trailing={
        <Chip
          tone={verified ? "success" : "neutral"}
          icon={verified ? "checkmark-circle" : undefined}
          label={t(verified ? "activities.summits.verified" : "activities.summits.unverified")}
          testID={`climb-status-${id}`}
        />
      }
      onPress={() => showOnMap({ kind: "peak", id, name, lat, lon, elevationM })}
    />
  );
}
