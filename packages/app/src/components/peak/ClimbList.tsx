import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ClimbedPeak } from "../../db/user/climbs";
import { useClimbActions } from "../../hooks/useClimbs";
import { formatDate } from "../details/detailText";
import { IconButton, ListRow, SectionHeading } from "../ui";

export function ClimbList({ climbs }: { climbs: ClimbedPeak[] }) {
  const { t } = useTranslation();
  const { removeClimb } = useClimbActions();
  if (climbs.length === 0) return null;

  return (
    <View>
      <SectionHeading title={t("peak.climbs.title")} />
      {climbs.map((climb) => (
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
      ))}
    </View>
  );
}
