import { STEEPNESS_COLORS } from "@toposcope/map/mapProtocol";
import { getSlopeBand, isAvalancheTerrain } from "@toposcope/shared/terrain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing, useTheme } from "../../theme";
import { Text } from "../ui";

function getWarningKey(slopeDeg: number) {
  if (isAvalancheTerrain(slopeDeg)) return "point.avalancheTerrain";
  return getSlopeBand(slopeDeg) === "above40" ? "point.extreme" : "point.belowAvalancheTerrain";
}

/** Marks a slope's band among the colours of the steepness overlay. */
export function SlopeBandScale({ slopeDeg }: { slopeDeg: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slopeBand = getSlopeBand(slopeDeg);
  const colorsByBand = { below27: colors.caption, ...STEEPNESS_COLORS };

  return (
    <View style={styles.scale}>
      <View style={styles.bands}>
        {Object.entries(colorsByBand).map(([band, backgroundColor]) => (
          <View
            key={band}
            style={[styles.band, band === slopeBand && styles.markedBand, { backgroundColor }]}
          />
        ))}
      </View>
      <Text testID="point-band">
        <Text variant="control">{t(`layers.steepness.bands.${slopeBand}`)}</Text>
        {` · ${t(getWarningKey(slopeDeg))}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 6 },
  bands: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  band: { flex: 1, height: 4, borderRadius: radii.pill, opacity: 0.4 },
  markedBand: { height: 10, opacity: 1 },
});
