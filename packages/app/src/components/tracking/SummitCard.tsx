import { useTranslation } from "react-i18next";

import { useReachedSummit } from "../../hooks/tracking/useReachedSummit";
import { useFormat } from "../../hooks/useFormat";
import type { Recording } from "../../tracking/recording";
import { joinFacts } from "../details/detailText";
import { Icon } from "../ui";
import { TrackCard } from "./TrackCard";

export function SummitCard({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const format = useFormat();
  const climb = useReachedSummit(recording);
  if (!climb) return null;

  const facts = [
    t("tracking.summitReached"),
    climb.elevationM !== null && format.elevation(climb.elevationM).text,
    climb.verified && t("activities.summits.verified"),
  ];
  return (
    <TrackCard
      icon={<Icon name="trophy" size={26} color="onPrimary" />}
      lines={[climb.peakName, joinFacts(facts)]}
      color="onPrimary"
      backgroundColor="primary"
      testID="track-summit"
    />
  );
}
