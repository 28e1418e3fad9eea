import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ClimbedPeak } from "../../db/user/climbs";
import { useClimbActions } from "../../hooks/useClimbs";
import { formatDate } from "../details/detailText";
import { IconButton, ListRow, PagedRows, SectionHeading } from "../ui";
import { ClimbDateDialog } from "./ClimbDateDialog";
import type { PeakSummary } from "./peakSummary";
import { createUnverifiedClimb } from "./unverifiedClimb";

export function ClimbList({ peak, climbs }: { peak: PeakSummary; climbs: ClimbedPeak[] }) {
  const { t } = useTranslation();
  const { addClimb, removeClimb } = useClimbActions();
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  function addEarlierClimb(climbedAt: Date) {
    setIsChoosingDate(false);
    addClimb(createUnverifiedClimb(peak, climbedAt));
  }

  return (
    <View>
      <SectionHeading title={t("peak.climbs.title")} />
      <PagedRows
        items={climbs}
        renderRow={(climb) => (
          <ListRow
            key={climb.id}
            icon={climb.verified ? "shield-checkmark-outline" : "flag-outline"}
            title={formatDate(climb.date)}
            subtitle={t(climb.verified ? "peak.climbs.verified" : "peak.climbs.unverified")}
            trailing={
              !climb.verified && (
                <IconButton
                  icon="trash-outline"
                  color="caption"
                  accessibilityLabel={t("peak.climbs.remove", { date: formatDate(climb.date) })}
                  onPress={() => removeClimb(climb)}
                />
              )
            }
            testID="peak-climb"
          />
        )}
      />
      <ListRow
        icon="calendar-outline"
        title={t("peak.climbs.addEarlier")}
        onPress={() => setIsChoosingDate(true)}
        testID="peak-add-earlier-climb"
      />
      {isChoosingDate && (
        <ClimbDateDialog
          climbedDates={climbs.map(({ date }) => date)}
          onSave={addEarlierClimb}
          onCancel={() => setIsChoosingDate(false)}
        />
      )}
    </View>
  );
}
