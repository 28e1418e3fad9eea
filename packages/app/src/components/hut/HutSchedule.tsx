import type { Hut, HutStatus } from "@toposcope/shared/api";
import { getHutStatus } from "@toposcope/shared/schedule";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useNow } from "../../hooks/useNow";
import { spacing } from "../../theme";
import { ChipRow } from "../details/ChipRow";
import { formatSeason, formatUpdateTime } from "../details/detailText";
import { Chip, ListRow, Text, type ChipTone, type IconName } from "../ui";

const STATUS_CHIPS: Record<HutStatus, { tone: ChipTone; icon: IconName }> = {
  open: { tone: "success", icon: "checkmark-circle" },
  closed: { tone: "danger", icon: "lock-closed" },
  unknown: { tone: "neutral", icon: "help-circle" },
};

/** Surrounds the dash of "10:00–21:00" with word joiners, so that no line breaks at it. */
function joinRanges(text: string): string {
  return text.replace(/\b[–-]\b/g, "\u2060$&\u2060");
}

export function HutSchedule({ hut }: { hut: Hut }) {
  const { t } = useTranslation();
  const now = useNow();
  const status = getHutStatus(hut, now);

  return (
    <View style={styles.schedule}>
      <ChipRow style={styles.status}>
        <Chip {...STATUS_CHIPS[status]} label={t(`hut.status.${status}`)} testID="hut-status" />
        <Text variant="caption" testID="hut-updated">
          {formatUpdateTime(hut.updatedAt, hut.timeZone, now)}
        </Text>
      </ChipRow>
      {status === "closed" && (
        <Text>{t(hut.isClosedByOperator ? "hut.closedByOperator" : "hut.closedBySchedule")}</Text>
      )}
      {status === "unknown" && <Text>{t("hut.checkAhead")}</Text>}
      <View>
        <ListRow
          icon="bed-outline"
          title={hut.overnightSeasons.map(formatSeason).join("\n") || t("hut.notPublished")}
          truncatesTitle={false}
          subtitle={t("hut.overnightSeason")}
          testID="hut-season"
        />
        <ListRow
          icon="restaurant-outline"
          title={hut.diningHours ? joinRanges(hut.diningHours) : t("hut.notPublished")}
          truncatesTitle={false}
          subtitle={t("hut.diningHours")}
        />
        {hut.openingHours !== null && (
          <ListRow
            icon="time-outline"
            title={joinRanges(hut.openingHours)}
            truncatesTitle={false}
            subtitle={t("hut.openingHours")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: spacing.sm, marginBottom: -spacing.sm },
  status: { columnGap: 10 },
});
