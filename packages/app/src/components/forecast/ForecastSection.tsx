import type { LocalDate } from "@toposcope/shared/api";
import { isForecastOutdated, listUpcomingDays } from "@toposcope/shared/forecast";
import type { LatLon } from "@toposcope/shared/geo";
import { getLocalDate } from "@toposcope/shared/schedule";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useForecast } from "../../hooks/details/useForecast";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { fonts, spacing } from "../../theme";
import { formatAge } from "../details/detailText";
import { Card, Chip, SectionHeading, Text } from "../ui";
import { DaylightRow } from "./DaylightRow";
import { ForecastDays } from "./ForecastDays";
import { ForecastFallback } from "./ForecastFallback";

interface ForecastSectionProps {
  point: LatLon;
  elevationM: number | null;
  /** Lets sunrise and sunset show when there is no forecast. */
  timeZone?: string;
}

export function ForecastSection({
  point,
  elevationM,
  timeZone: knownTimeZone,
}: ForecastSectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const query = useForecast(point, elevationM);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const forecast = query.data;
  const days = forecast ? listUpcomingDays(forecast, now) : [];
  const selectedDay = days.find((day) => day.date === selectedDate) ?? days[0];
  const timeZone = knownTimeZone ?? forecast?.timeZone;
  const age = forecast ? formatAge(forecast.fetchedAt, now) : "";

  return (
    <View testID="forecast">
      <SectionHeading
        title={t("forecast.title")}
        trailing={
          forecast && (
            <Text variant="caption">
              {t("forecast.atElevation", { elevation: format.elevation(forecast.elevationM).text })}
            </Text>
          )
        }
      />
      <Card style={styles.card}>
        {forecast && isForecastOutdated(forecast, now) && (
          <Chip
            tone="warning"
            icon="warning"
            label={t("forecast.outdatedWithAge", { age })}
            testID="forecast-outdated"
          />
        )}
        {forecast && selectedDay ? (
          <ForecastDays
            days={days}
            today={getLocalDate(now, forecast.timeZone)}
            selectedDay={selectedDay}
            onSelect={setSelectedDate}
          />
        ) : (
          <ForecastFallback query={query} />
        )}
        {timeZone !== undefined && (
          <DaylightRow
            point={point}
            date={selectedDay?.date ?? getLocalDate(now, timeZone)}
            timeZone={timeZone}
          />
        )}
      </Card>
      {forecast && (
        <Text variant="smallLabel" color="caption" style={styles.source}>
          {t("forecast.source", { age })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md },
  source: { paddingTop: 6, fontFamily: fonts.medium },
});
