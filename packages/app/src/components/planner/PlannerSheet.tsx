import {
  canReturnToStart,
  MIN_WAYPOINT_COUNT,
  type Draft,
  type DraftAction,
} from "@toposcope/shared/route";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraftName } from "../../hooks/routes/useDraftName";
import type { PlannedRouteState } from "../../hooks/routes/usePlannedRoute";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { MapPanel } from "../routes/MapPanel";
import { ProfileChip } from "../routes/ProfileChip";
import { RouteOverview, RouteOverviewSkeleton, SheetHeading } from "../routes/RouteOverview";
import { SectionSheet } from "../routes/SectionSheet";
import type { RouteView } from "../routes/useRouteView";
import { Button, ButtonRow, RenameDialog } from "../ui";
import { ProfileSheet } from "./ProfileSheet";
import { useSaveDraft } from "./useSaveDraft";

interface PlannerSheetProps {
  draft: Draft;
  planned: PlannedRouteState;
  view: RouteView;
  collapsedHeight: number | undefined;
  onEdit: (action: DraftAction) => void;
  onHeightChange: (height: number) => void;
}

export function PlannerSheet({
  draft,
  planned,
  view,
  collapsedHeight,
  onEdit,
  onHeightChange,
}: PlannerSheetProps) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const plan = planned.result?.plan ?? null;
  const name = useDraftName(draft);
  const { startSaving, nameDialogProps } = useSaveDraft(draft, plan);
  const hasOverview = draft.waypoints.length >= MIN_WAYPOINT_COUNT && !planned.error;

  const footer = (
    <ButtonRow>
      {canReturnToStart(draft) && (
        <Button
          variant="secondary"
          icon={isNarrowScreen ? undefined : "repeat"}
          label={t("planner.returnToStart")}
          onPress={() => onEdit({ type: "returnToStart" })}
          testID="planner-return"
        />
      )}
      <Button
        icon="bookmark"
        label={t("planner.save")}
        isLoading={planned.isPlanning}
        onPress={startSaving}
        testID="planner-save"
      />
    </ButtonRow>
  );

  return (
    <>
      <MapPanel
        collapsedHeight={hasOverview ? collapsedHeight : undefined}
        footer={hasOverview && footer}
        onHeightChange={onHeightChange}
        testID="planner-sheet"
      >
        <SheetHeading title={name}>
          <ProfileChip profile={draft.profile} onPress={() => setIsProfileOpen(true)} />
        </SheetHeading>
        {hasOverview &&
          (plan ? <RouteOverview plan={plan} view={view} /> : <RouteOverviewSkeleton />)}
      </MapPanel>
      {plan && <SectionSheet plan={plan} view={view} />}
      <ProfileSheet
        isOpen={isProfileOpen}
        onClose={() => setIsProfileOpen(false)}
        profile={draft.profile}
        onChange={(profile) => onEdit({ type: "setProfile", profile })}
      />
      <RenameDialog title={t("planner.save")} initialName={name} {...nameDialogProps} />
    </>
  );
}
