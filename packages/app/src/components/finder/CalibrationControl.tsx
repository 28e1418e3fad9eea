import { formatNumber } from "@toposcope/shared/units";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFinderStore } from "../../stores/finderStore";
import { sizes, spacing } from "../../theme";
import { Icon, Slider, Text, Touchable } from "../ui";

const MAX_CALIBRATION_DEG = 15;
const MAX_FONT_SCALE = 1.3;

export function CalibrationControl() {
  const { t } = useTranslation();
  const calibrationDeg = useFinderStore((state) => state.calibrationDeg);
  const setCalibrationDeg = useFinderStore((state) => state.setCalibrationDeg);
  const valueText = `${calibrationDeg > 0 ? "+" : ""}${formatNumber(calibrationDeg, 1)}°`;

  return (
    <View style={styles.row}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t("finder.calibration")}
      </Text>
      <Slider
        value={calibrationDeg}
        min={-MAX_CALIBRATION_DEG}
        max={MAX_CALIBRATION_DEG}
        step={0.1}
        origin={0}
        onChange={setCalibrationDeg}
        accessibilityLabel={t("finder.calibration")}
        valueText={valueText}
        style={styles.slider}
        testID="finder-calibration-slider"
      />
      <Touchable
        aria-label={t("finder.resetCalibration")}
        disabled={calibrationDeg === 0}
        onPress={() => setCalibrationDeg(0)}
        style={styles.value}
        testID="finder-calibration-value"
      >
        <Text variant="label" allowFontScaling={false} style={styles.valueText}>
          {valueText}
        </Text>
        {calibrationDeg !== 0 && <Icon name="close-circle" size={16} color="caption" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  slider: { flex: 1, marginLeft: spacing.md },
  // A fixed width keeps the slider's track still during a drag.
  value: {
    width: 68,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
  },
  valueText: { fontVariant: ["tabular-nums"] },
});
