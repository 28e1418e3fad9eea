import { useTranslation } from "react-i18next";

import { useActivityClimbs } from "../../hooks/activities/useClimbLog";
import { Chip } from "../ui";

export function SummitCountChip({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const climbs = useActivityClimbs(activityId);
  if (climbs.length === 0) return null;

  const isVerified = climbs.some(({ verified }) => verified);
  return (
    <Chip
      tone={isVerified ? "success" : "neutral"}
      icon={isVerified ? "checkmark-circle" : undefined}
      label={t("activities.summitCount", { count: climbs.length })}
    />
  );
}
