import { formatNumber } from "@toposcope/shared/units";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { NO_CALIBRATION, useFinderStore } from "../../stores/finderStore";
import { sizes } from "../../theme";
import { Icon, Slider, Text, Touchable } from "../ui";

const MAX_SLIDER_DEG = 15;
const MIN_SHOWN_PITCH_DEG = 0.25;

function formatOffset(offsetDeg: number): string {
  return `${offsetDeg >= 0.05 ? "+" : ""}${formatNumber(offsetDeg, 1)}°`;
}

export function CalibrationControl() {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { azimuthDeg, pitchDeg, rollDeg } = useFinderStore((state) => state.calibration);
  const updateCalibration = useFinderStore((state) => state.updateCalibration);
  const isCalibrated = azimuthDeg !== 0 || pitchDeg !== 0 || rollDeg !== 0;
  const showsPitch = Math.abs(pitchDeg) >= MIN_SHOWN_PITCH_DEG;
  const valueProps = {
    variant: "label",
    allowFontScaling: false,
    style: styles.valueText,
  } as const;

  return (
    <View style={styles.control}>
      <View style={styles.labelRow}>
        <Text variant="caption" numberOfLines={1} style={styles.label}>
          {!(isNarrowScreen && showsPitch) && t("finder.calibration")}
        </Text>
        <Touchable
          aria-label={t("finder.resetCalibration")}
          disabled={!isCalibrated}
          onPress={() => updateCalibration(NO_CALIBRATION)}
          style={styles.value}
          testID="finder-calibration-value"
        >
          <Text {...valueProps}>{formatOffset(azimuthDeg)}</Text>
          {showsPitch && (
            <View style={styles.pitch}>
              <Icon name="swap-vertical" size={13} color="caption" />
              <Text {...valueProps}>{formatOffset(pitchDeg)}</Text>
            </View>
          )}
          {isCalibrated && <Icon name="close-circle" size={16} color="caption" />}
        </Touchable>
      </View>
      <Slider
        value={azimuthDeg}
        min={-MAX_SLIDER_DEG}
        max={MAX_SLIDER_DEG}
        step={0.1}
        origin={0}
        onChange={(value) => updateCalibration({ azimuthDeg: value })}
        accessibilityLabel={t("finder.calibration")}
        valueText={formatOffset(azimuthDeg)}
        testID="finder-calibration-slider"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1 },
  // The reset's touch target is taller than the row that it occupies.
  labelRow: { flexDirection: "row", alignItems: "center", marginTop: -5, marginBottom: -17 },
  label: { flex: 1 },
  value: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  pitch: { flexDirection: "row", alignItems: "center", gap: 2, marginLeft: 2 },
  valueText: { fontVariant: ["tabular-nums"] },
});
