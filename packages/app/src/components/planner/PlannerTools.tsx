import type { DraftAction } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { usePlannerStore } from "../../stores/plannerStore";
import { LocateButton } from "../map";
import { MapButton } from "../ui";

export function PlannerTools({ onEdit }: { onEdit: (action: DraftAction) => void }) {
  const { t } = useTranslation();
  const hasRoute = usePlannerStore((state) => state.draft.waypoints.length > 1);
  const canUndo = usePlannerStore((state) => state.undoStack.length > 0);

  return (
    <>
      {hasRoute ? (
        <>
          <MapButton
            icon="trash-outline"
            accessibilityLabel={t("planner.clear")}
            onPress={() => onEdit({ type: "replace", draft: {} })}
            testID="planner-clear"
          />
          <MapButton
            icon="swap-vertical"
            accessibilityLabel={t("planner.reverse")}
            onPress={() => onEdit({ type: "reverse" })}
            testID="planner-reverse"
          />
        </>
      ) : (
        <LocateButton />
      )}
      <MapButton
        icon="arrow-undo-outline"
        accessibilityLabel={t("common.undo")}
        disabled={!canUndo}
        onPress={() => onEdit({ type: "undo" })}
        testID="planner-undo"
      />
    </>
  );
}
