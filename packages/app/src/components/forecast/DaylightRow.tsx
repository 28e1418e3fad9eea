import type { LocalDate } from "@toposcope/shared/api";
import { getDaylight } from "@toposcope/shared/forecast";
import type { LatLon } from "@toposcope/shared/geo";
import { getLocalDateTime } from "@toposcope/shared/schedule";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, spacing } from "../../theme";
import { IconNote } from "../details/IconNote";

interface DaylightRowProps {
  point: LatLon;
  date: LocalDate;
  timeZone: string;
}

export function DaylightRow({ point, date, timeZone }: DaylightRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, sunrise, sunset } = getDaylight(point, date, timeZone);

  return (
    <View style={styles.row} testID="daylight">
      {sunrise && (
        <IconNote
          icon="sunny-outline"
          iconColor="sun"
          text={t("forecast.sunrise", getLocalDateTime(sunrise, timeZone))}
        />
      )}
      {sunset && (
        <IconNote
          icon="moon-outline"
          text={t("forecast.sunset", getLocalDateTime(sunset, timeZone))}
        />
      )}
      {kind === "polarDay" && (
        <IconNote icon="sunny-outline" iconColor="sun" text={t("forecast.polarDay")} />
      )}
      {kind === "polarNight" && <IconNote icon="moon-outline" text={t("forecast.polarNight")} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    paddingTop: 10,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
}));
