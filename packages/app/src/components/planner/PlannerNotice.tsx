import {
  MAX_LEG_DISTANCE_M,
  ROUTING_ERROR_NAMES,
  type Draft,
  type PlannedRoute,
  type RoutingProfile,
} from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import type { PlannedRouteState } from "../../hooks/routes/usePlannedRoute";
import { useFormat } from "../../hooks/useFormat";
import { dispatchDraftAction } from "../../stores/plannerStore";
import { InstructionBar } from "../routes/InstructionBar";
import { OffTrailBanner } from "../routes/RouteNotices";
import { SectionBar } from "../routes/SectionBar";
import type { RouteView } from "../routes/useRouteView";
import { Banner, ErrorBanner } from "../ui";
import type { WaypointEditing } from "./useWaypointEditing";

interface PlannerNoticeProps {
  draft: Draft;
  planned: PlannedRouteState;
  editing: WaypointEditing;
  view: RouteView;
}

/** The one message above the planner's map: a selection, else a problem, else the next step. */
export function PlannerNotice({ draft, planned, editing, view }: PlannerNoticeProps) {
  const { t } = useTranslation();
  const { result, error, retry } = planned;

  if (editing.selectedIndex !== null)
    return <SelectionBar index={editing.selectedIndex} editing={editing} />;
  if (result && view.section) {
    return (
      <SectionBar
        sections={result.plan.sections}
        section={view.section}
        onChange={view.showSection}
      />
    );
  }
  if (error) return <PlanningErrorBanner error={error} onRetry={retry} />;
  if (result?.harderTrail && !planned.isPlanning) {
    return <HarderTrailBanner harderTrail={result.harderTrail} currentProfile={draft.profile} />;
  }
  if (result && result.plan.offTrailIndexes.length > 0)
    return <OffTrailBanner plan={result.plan} />;
  if (result && !result.isOptimal) {
    return <Banner isFloating tone="info" icon="cloud-offline" message={t("planner.notOptimal")} />;
  }

  const step = getStep(draft);
  return (
    <InstructionBar
      title={t(`planner.instructions.${step}.title`)}
      hint={t(`planner.instructions.${step}.hint`)}
    />
  );
}

function getStep({ waypoints, needsStart }: Draft) {
  if (needsStart) return "chooseStart";
  if (waypoints.length === 0) return "start";
  return waypoints.length === 1 ? "destination" : "extend";
}

function SelectionBar({ index, editing }: { index: number; editing: WaypointEditing }) {
  const { t } = useTranslation();

  return (
    <InstructionBar
      title={t("planner.waypoint", { number: index + 1 })}
      hint={t("planner.instructions.selected")}
      actions={[
        {
          icon: "trash-outline",
          accessibilityLabel: t("planner.remove"),
          onPress: () => editing.editDraft({ type: "remove", index }),
          testID: "planner-remove",
        },
        {
          icon: "close",
          accessibilityLabel: t("common.cancel"),
          onPress: editing.clearSelection,
          testID: "planner-deselect",
        },
      ]}
    />
  );
}

function PlanningErrorBanner({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = ROUTING_ERROR_NAMES.find((candidate) => candidate === error.name);

  if (!name) return <ErrorBanner isFloating error={error} onRetry={onRetry} />;
  const action =
    name === "LegTooLongError"
      ? { label: t("common.undo"), onPress: () => dispatchDraftAction({ type: "undo" }) }
      : { label: t("common.retry"), onPress: onRetry };
  return (
    <Banner
      isFloating
      tone="danger"
      title={t(`planner.errors.${name}.title`)}
      message={t(`planner.errors.${name}.message`, {
        maxDistance: format.distance(MAX_LEG_DISTANCE_M).text,
      })}
      action={action}
      testID="planner-error"
    />
  );
}

interface HarderTrailBannerProps {
  harderTrail: NonNullable<PlannedRoute["harderTrail"]>;
  currentProfile: RoutingProfile;
}

function HarderTrailBanner({
  harderTrail: { legIndex, profile },
  currentProfile,
}: HarderTrailBannerProps) {
  const { t } = useTranslation();

  function getRequirement() {
    if (profile.allowsViaFerrata === currentProfile.allowsViaFerrata) return "grade";
    return profile.maxSacGrade === currentProfile.maxSacGrade ? "viaFerrata" : "both";
  }

  return (
    <Banner
      isFloating
      tone="warning"
      message={t(`planner.harderTrail.${getRequirement()}`, {
        grade: profile.maxSacGrade,
        from: legIndex + 1,
        to: legIndex + 2,
      })}
      action={{
        label: t("planner.harderTrail.allow"),
        onPress: () => dispatchDraftAction({ type: "setProfile", profile }),
        testID: "planner-allow-harder",
      }}
      testID="planner-harder-trail"
    />
  );
}
