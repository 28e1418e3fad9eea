import { STEEPNESS_COLORS } from "@toposcope/map/mapProtocol";
import type { SlopeBand } from "@toposcope/shared/terrain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type TextStyle } from "react-native";

import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { createStyles, fonts, sizes, spacing, useTheme } from "../../theme";
import { Icon, Text, Touchable } from "../ui";
import { LegendScale } from "./LegendScale";

const BANDS: SlopeBand[] = ["below27", "27to30", "30to35", "35to40", "above40"];

/** A press shows or hides the caveat, which starts hidden where it would cover much of the map. */
export function SteepnessLegend({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(!useIsShortScreen());
  const steps = BANDS.map((band) => ({
    color: band === "below27" ? colors.border : STEEPNESS_COLORS[band],
    label: t(`layers.steepness.bands.${band}`),
  }));

  if (isCompact) return <LegendScale steps={steps} />;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.legend}
      testID="map-steepness-legend"
    >
      <LegendScale steps={steps} />
      <View style={styles.ranges}>
        <View style={styles.toggle}>
          <Icon
            name={isExpanded ? "information-circle" : "information-circle-outline"}
            size={16}
            color="caption"
          />
        </View>
        <Note text={t("layers.steepness.avalancheTerrain")} style={[styles.range, { flex: 3 }]} />
        <Note text={t("layers.steepness.extreme")} style={[styles.range, { flex: 1 }]} />
      </View>
      {isExpanded && <Note text={t("layers.steepness.caveat")} />}
    </Touchable>
  );
}

function Note({ text, style }: { text: string; style?: StyleProp<TextStyle> }) {
  const styles = useStyles();
  return (
    <Text variant="smallLabel" color="caption" align="center" style={[styles.note, style]}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { minHeight: sizes.touchTarget, gap: spacing.xs },
  ranges: { flexDirection: "row", gap: spacing.xs },
  toggle: { flex: 1, alignItems: "center" },
  range: { borderTopWidth: 1, borderTopColor: colors.track, color: colors.textSecondary },
  note: { fontFamily: fonts.medium },
}));
