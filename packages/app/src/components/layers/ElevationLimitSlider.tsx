import { METERS_PER_FOOT } from "@toposcope/shared/units";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/useFormat";
import { Slider, Text } from "../ui";

const STEP_COUNT = 48;
const STEP_SIZES_M = { metric: 100, imperial: 300 * METERS_PER_FOOT };

interface ElevationLimitSliderProps {
  limit: "above" | "below";
  /** Null is no limit, at the low end of "above" and the high end of "below". */
  elevationM: number | null;
  /** Called on release, because each change redraws the overlay. */
  onChange: (elevationM: number | null) => void;
}

export function ElevationLimitSlider({ limit, elevationM, onChange }: ElevationLimitSliderProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draggedStep, setDraggedStep] = useState<number | null>(null);

  const stepSizeM = STEP_SIZES_M[format.unitSystem];
  const unlimitedStep = limit === "above" ? 0 : STEP_COUNT;
  const step = draggedStep ?? (elevationM === null ? unlimitedStep : elevationM / stepSizeM);
  const valueText =
    step === unlimitedStep ? t("layers.filter.noLimit") : format.elevation(step * stepSizeM).text;

  function commitStep(releasedStep: number) {
    setDraggedStep(null);
    onChange(releasedStep === unlimitedStep ? null : releasedStep * stepSizeM);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="caption" color="caption">
          {t(`layers.filter.${limit}`)}
        </Text>
        <Text variant="control">{valueText}</Text>
      </View>
      <Slider
        accessibilityLabel={t(`layers.filter.${limit}`)}
        valueText={valueText}
        value={step}
        min={0}
        max={STEP_COUNT}
        step={1}
        origin={STEP_COUNT - unlimitedStep}
        onChange={setDraggedStep}
        onChangeEnd={commitStep}
        testID={`layers-filter-${limit}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
