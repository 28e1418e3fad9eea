import type { OperatingDay, ScheduledTime } from "@toposcope/shared/schedule";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, radii, sizes, spacing, type ColorName } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Chip, Text } from "../ui";
import { formatCountdown } from "./departureText";

const CELL_INSET = 3;

const TEXT_COLORS = {
  past: "caption",
  next: "onPrimary",
  later: "text",
} satisfies Record<string, ColorName>;

/** A day's exact departures. Past ones are collapsed while there is a next one. */
export function DepartureGrid({ day, now }: { day: OperatingDay; now: Date }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { departures, nextDeparture } = day;
  const hiddenCount = nextDeparture && !isExpanded ? departures.indexOf(nextDeparture) : 0;

  function getState(departure: ScheduledTime): keyof typeof TEXT_COLORS {
    if (departure === nextDeparture) return "next";
    return departure.instant < now ? "past" : "later";
  }

  return (
    <>
      {nextDeparture && (
        <View style={styles.summary}>
          <View accessible style={styles.summaryText}>
            <Text variant="heading" testID="cable-car-next">
              {joinFacts([nextDeparture.time, formatCountdown(nextDeparture, now)])}
            </Text>
            <Text variant="caption">{t("cableCar.nextDeparture")}</Text>
          </View>
          {hiddenCount > 0 && (
            <Chip
              icon="time-outline"
              label={t("cableCar.showEarlier", { count: hiddenCount })}
              onPress={() => setIsExpanded(true)}
              testID="cable-car-earlier"
            />
          )}
        </View>
      )}
      <View style={styles.grid}>
        {departures.slice(hiddenCount).map((departure) => (
          <View key={departure.instant.getTime()} style={styles.cell}>
            <View style={[styles.departure, styles[getState(departure)]]}>
              <Text variant="control" color={TEXT_COLORS[getState(departure)]} style={styles.time}>
                {departure.time}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { minHeight: sizes.button, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  summaryText: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -CELL_INSET },
  cell: { minWidth: "20%", padding: CELL_INSET },
  departure: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  past: { backgroundColor: colors.surface },
  next: { backgroundColor: colors.primary },
  later: { backgroundColor: colors.card },
  time: { fontVariant: ["tabular-nums"] },
}));
