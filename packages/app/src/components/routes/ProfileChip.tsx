import type { RoutingProfile, TravelMode } from "@toposcope/shared/route";
import { useTranslation } from "react-i18next";

import { Chip, type IconName } from "../ui";

export const MODE_ICONS: Record<TravelMode, IconName> = {
  hike: "walk",
  skiTour: "snow",
  bike: "bicycle",
};

interface ProfileChipProps {
  /** Null for an imported route. */
  profile: RoutingProfile | null;
  onPress?: () => void;
}

export function ProfileChip({ profile, onPress }: ProfileChipProps) {
  const { t } = useTranslation();

  if (!profile) return <Chip icon="document-outline" label={t("routes.imported")} />;

  const { mode, maxSacGrade, allowsViaFerrata } = profile;
  const hikeKey = allowsViaFerrata ? "viaFerrataSummary" : "hikeSummary";
  const label =
    mode === "hike"
      ? t(`planner.profile.${hikeKey}`, { grade: maxSacGrade })
      : t(`planner.profile.modes.${mode}`);
  return <Chip icon={MODE_ICONS[mode]} label={label} onPress={onPress} testID="route-profile" />;
}
