import type { Direction } from "@toposcope/shared/finder";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SunControl, SunDay } from "../../hooks/finder/useSunPath";
import { useFormat } from "../../hooks/useFormat";
import { spacing } from "../../theme";
import { Card, Divider, IconButton, Slider, Text, Touchable } from "../ui";
import { StatusRow } from "./SummaryRows";

const MAX_DAY_OFFSET = 365;

interface SunCardProps {
  sunDay: SunDay;
  sunControl: SunControl;
  /** Turns the view to where the sun rises or sets. */
  onLookAt?: (direction: Direction) => void;
}

export function SunCard({ sunDay, sunControl, onLookAt }: SunCardProps) {
  const { t } = useTranslation();
  const dayOffset = sunControl.dayOffset ?? 0;
  const dateText = dayjs(sunDay.date).format("ddd D MMM YYYY");

  return (
    <Card variant="floating" style={styles.card} testID="finder-sun-card">
      <SunTimes sunDay={sunDay} onLookAt={onLookAt} />
      <Divider />
      <View style={styles.dateRow}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t("finder.sun.previousDay")}
          onPress={() => sunControl.setDayOffset(dayOffset - 1)}
        />
        <View style={styles.date}>
          <Text
            variant="label"
            align="center"
            numberOfLines={1}
            style={styles.dateText}
            testID="finder-sun-date"
          >
            {sunDay.currentPosition ? t("finder.sun.today", { date: dateText }) : dateText}
          </Text>
          <Slider
            value={dayOffset}
            min={0}
            max={MAX_DAY_OFFSET}
            step={1}
            onChange={sunControl.setDayOffset}
            accessibilityLabel={t("finder.sun.date")}
            valueText={dateText}
            testID="finder-sun-slider"
          />
        </View>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t("finder.sun.nextDay")}
          onPress={() => sunControl.setDayOffset(dayOffset + 1)}
        />
      </View>
    </Card>
  );
}

function SunTimes({ sunDay: { path, formatTime }, onLookAt }: Omit<SunCardProps, "sunControl">) {
  const { t } = useTranslation();
  const format = useFormat();

  if (path.crossings.length === 0) {
    const kind = path.sunshineDurationS > 0 ? "alwaysUp" : "neverUp";
    return (
      <StatusRow
        icon={kind === "alwaysUp" ? "sunny-outline" : "moon-outline"}
        title={t(`finder.sun.${kind}.title`)}
        message={t(`finder.sun.${kind}.message`)}
      />
    );
  }
  return (
    <View style={styles.timeRow}>
      {(["sunrise", "sunset"] as const).map((event) => {
        const position = path[event];
        if (!position) return null;
        return (
          <Touchable
            key={event}
            disabled={!onLookAt}
            onPress={() => onLookAt?.(position)}
            style={styles.time}
            testID={`finder-${event}`}
          >
            <Figure value={formatTime(position)} label={t(`finder.sun.${event}`)} />
          </Touchable>
        );
      })}
      <View style={styles.time}>
        <Figure
          value={format.duration(path.sunshineDurationS).text}
          label={t("finder.sun.sunshine")}
        />
      </View>
    </View>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <>
      <Text variant="heading" style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: 0 },
  timeRow: { minHeight: 62, flexDirection: "row" },
  time: { flex: 1, alignItems: "center", justifyContent: "center", paddingVertical: spacing.sm },
  value: { fontVariant: ["tabular-nums"] },
  dateRow: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
  date: { flex: 1 },
  dateText: { marginTop: spacing.sm, marginBottom: -3 },
});
