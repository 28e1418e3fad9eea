import { STEEPNESS_COLORS } from "@toposcope/map/mapProtocol";
import type { SlopeBand } from "@toposcope/shared/terrain";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type TextStyle } from "react-native";

import { createStyles, fonts, spacing, useTheme } from "../../theme";
import { Text } from "../ui";
import { LegendScale, MAX_LEGEND_FONT_SCALE } from "./LegendScale";

const BANDS: SlopeBand[] = ["below27", "27to30", "30to35", "35to40", "above40"];

export function SteepnessLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const steps = BANDS.map((band) => ({
    color: band === "below27" ? colors.border : STEEPNESS_COLORS[band],
    label: t(`layers.steepness.bands.${band}`),
  }));

  return (
    <View style={styles.legend} testID="map-steepness-legend">
      <LegendScale steps={steps} />
      <View style={styles.ranges}>
        <Note text={t("layers.steepness.avalancheTerrain")} style={[styles.range, { flex: 3 }]} />
        <Note text={t("layers.steepness.extreme")} style={[styles.range, { flex: 1 }]} />
      </View>
      <Note text={t("layers.steepness.caveat")} />
    </View>
  );
}

function Note({ text, style }: { text: string; style?: StyleProp<TextStyle> }) {
  const styles = useStyles();
  return (
    <Text
      variant="smallLabel"
      color="caption"
      align="center"
      maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}
      style={[styles.note, style]}
    >
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { gap: spacing.xs },
  ranges: { flexDirection: "row", gap: spacing.xs, marginLeft: "20%" },
  range: { borderTopWidth: 1, borderTopColor: colors.track, color: colors.textSecondary },
  note: { fontFamily: fonts.medium },
}));
