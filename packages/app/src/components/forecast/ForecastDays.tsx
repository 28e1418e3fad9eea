import type { ForecastDay, LocalDate } from "@toposcope/shared/api";
import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { useFormat } from "../../hooks/useFormat";
import { createStyles, radii, sizes, spacing } from "../../theme";
import { Text, Touchable } from "../ui";
import { getWeatherCondition } from "./weatherCondition";
import { WeatherIcon } from "./WeatherIcon";

interface ForecastDaysProps {
  days: ForecastDay[];
  today: LocalDate;
  selectedDay: ForecastDay;
  onSelect: (date: LocalDate) => void;
}

export function ForecastDays({ days, today, selectedDay, onSelect }: ForecastDaysProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { windKmh, precipMm, freezingLevelM } = selectedDay;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            name={day.date === today ? t("forecast.today") : dayjs(day.date).format("ddd")}
            isSelected={day === selectedDay}
            onPress={() => onSelect(day.date)}
          />
        ))}
      </ScrollView>
      <View style={styles.measures}>
        {windKmh !== null && <Measure label={t("forecast.wind")} {...format.speed(windKmh)} />}
        {precipMm !== null && (
          <Measure label={t("forecast.precipitation")} {...format.precipitation(precipMm)} />
        )}
        {freezingLevelM !== null && (
          <Measure label={t("forecast.freezingLevel")} {...format.elevation(freezingLevelM)} />
        )}
      </View>
    </>
  );
}

interface DayColumnProps {
  day: ForecastDay;
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

function DayColumn({ day, name, isSelected, onPress }: DayColumnProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const condition = getWeatherCondition(day);
  const max = format.temperature(day.tMaxC);
  const min = format.temperature(day.tMinC);

  return (
    <Touchable
      aria-label={t("forecast.dayLabel", {
        day: name,
        condition: t(`forecast.conditions.${condition}`),
        min: min.text,
        max: max.text,
      })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
      testID="forecast-day"
    >
      <Text variant="label" color={isSelected ? "text" : "caption"}>
        {name}
      </Text>
      <View style={styles.symbol}>
        <WeatherIcon condition={condition} size={24} />
      </View>
      <Text variant="control">{`${max.value}°`}</Text>
      <Text
        variant="caption"
        color={isSelected ? "textSecondary" : "caption"}
      >{`${min.value}°`}</Text>
    </Touchable>
  );
}

function Measure({ label, text }: { label: string; text: string }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.measure}>
      <Text variant="control">{text}</Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  days: { flexGrow: 1 },
  day: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: "center",
    paddingHorizontal: 5,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selectedDay: { backgroundColor: colors.raised },
  symbol: { paddingVertical: spacing.xs },
  measures: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  measure: { flexGrow: 1 },
}));
