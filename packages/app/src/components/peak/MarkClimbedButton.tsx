import dayjs from "dayjs";
import { useTranslation } from "react-i18next";

import type { ClimbedPeak } from "../../db/user/climbs";
import { useClimbActions } from "../../hooks/useClimbs";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../providers/ServicesContext";
import { Button } from "../ui";
import type { PeakSummary } from "./peakSummary";
import { createUnverifiedClimb } from "./unverifiedClimb";

/** Marks the peak as climbed today, or removes that mark. A verified climb stays. */
export function MarkClimbedButton({ peak, climbs }: { peak: PeakSummary; climbs: ClimbedPeak[] }) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const now = useNow();
  const { addClimb, removeClimb, isPending } = useClimbActions();
  const todaysClimb = climbs.find((climb) => dayjs(now).isSame(climb.date, "day"));

  function toggleClimb() {
    if (todaysClimb) return removeClimb(todaysClimb);
    haptics.playEffect("success");
    addClimb(createUnverifiedClimb(peak, clock.now()));
  }

  return (
    <Button
      variant="secondary"
      icon={todaysClimb ? "checkmark-circle" : "checkmark-circle-outline"}
      label={t(todaysClimb ? "peak.climbs.climbedToday" : "peak.climbs.mark")}
      isLoading={isPending}
      disabled={todaysClimb?.verified}
      onPress={toggleClimb}
      testID="peak-mark-climbed"
    />
  );
}
