import type { MapFeature } from "@toposcope/map/mapProtocol";
import type { LatLon } from "@toposcope/shared/geo";
import { MAX_WAYPOINT_COUNT, type DraftAction, type Waypoint } from "@toposcope/shared/route";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBackButton } from "../../hooks/useBackButton";
import { useServices } from "../../providers/ServicesContext";
import { dispatchDraftAction } from "../../stores/plannerStore";
import { showSnackbar } from "../../stores/snackbarStore";

export type WaypointEditing = ReturnType<typeof useWaypointEditing>;

/** Turns map gestures into draft actions, and holds the selected waypoint. */
export function useWaypointEditing(onMapTouch: () => void) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clearSelection = () => setSelectedIndex(null);

  useBackButton(selectedIndex !== null, clearSelection);

  function editDraft(action: DraftAction) {
    const isAccepted = dispatchDraftAction(action);
    haptics.playEffect(isAccepted ? "selection" : "warning");
    if (!isAccepted)
      showSnackbar({ message: t("planner.waypointLimit", { maxCount: MAX_WAYPOINT_COUNT }) });
    clearSelection();
    if ("waypoint" in action) onMapTouch();
  }

  const mapHandlers = {
    onTap(point: LatLon, feature: MapFeature | null) {
      const waypoint = toWaypoint(point, feature);
      if (selectedIndex === null) editDraft({ type: "append", waypoint });
      else editDraft({ type: "insert", waypoint, index: selectedIndex + 1 });
    },
    onLongPress: (waypoint: LatLon) => editDraft({ type: "insert", waypoint }),
    onMarkerDrag: (markerId: string, waypoint: LatLon) =>
      editDraft({ type: "move", waypoint, index: Number(markerId) }),
    onMarkerTap: (markerId: string) =>
      setSelectedIndex(Number(markerId) === selectedIndex ? null : Number(markerId)),
  };

  return { selectedIndex, clearSelection, editDraft, mapHandlers };
}

/** A tap on the label of a summit, hut or place means that feature, not the ground behind it. */
function toWaypoint(point: LatLon, feature: MapFeature | null): Waypoint {
  if (!feature || feature.kind === "lift") return point;
  const { lat, lon, name, kind } = feature;
  return { lat, lon, name, isExact: kind !== "place" };
}
