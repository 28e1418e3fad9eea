import { isForecastOutdated, listUpcomingDays } from "@toposcope/shared/forecast";
import type { LatLon } from "@toposcope/shared/geo";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useForecast } from "../../hooks/details/useForecast";
import { useFormat } from "../../hooks/useFormat";
import { useNow } from "../../hooks/useNow";
import { useTerrainSample } from "../../hooks/useTerrainSample";
import { createStyles, radii, shadows, sizes, spacing } from "../../theme";
import { joinFacts } from "../details/detailText";
import { Text, Touchable } from "../ui";
import { getWeatherCondition } from "./weatherCondition";
import { WeatherIcon } from "./WeatherIcon";

/** Today's weather at `point`, floating above the map. Hidden while there is no forecast. */
export function WeatherChip({ point, onPress }: { point: LatLon; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const now = useNow();
  const { data: sample } = useTerrainSample(point, { keepsPreviousSample: true });
  const { data: forecast } = useForecast(point, sample?.elevationM ?? null);
  const today = forecast && listUpcomingDays(forecast, now)[0];
  if (!today) return null;

  const condition = getWeatherCondition(today);
  const label = joinFacts([
    `${format.temperature(today.tMaxC).value}°`,
    isForecastOutdated(forecast, now)
      ? t("forecast.outdated")
      : today.precipMm !== null && format.precipitation(today.precipMm).text,
  ]);
  const summary = joinFacts([t(`forecast.conditions.${condition}`), label]);

  return (
    <Touchable
      aria-label={t("forecast.chipLabel", { summary })}
      onPress={onPress}
      style={styles.touchTarget}
      testID="map-weather"
    >
      <View style={styles.pill}>
        <WeatherIcon condition={condition} size={18} />
        <Text variant="label">{label}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, alignSelf: "flex-start" },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.medium,
  },
}));
